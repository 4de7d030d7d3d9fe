import { createPhone } from '../support/native/phone.js';

const CONTENT = { title: 'New message', body: 'On my way?', link: '/bookings/b1/chat' };
const NOTIFICATION = { id: 'message', ...CONTENT };

let system, localNotifications;

beforeEach(() => {
  jest.useFakeTimers();
  const phone = createPhone();
  phone.startProcess();
  system = phone.notifications;
  localNotifications = require('../../src/platform/localNotifications.js').createLocalNotifications();
});

test.each(['granted', 'denied'])(
  'the permission is undetermined until the user answers %s',
  async (answer) => {
    system.state.answer = answer;
    expect(await localNotifications.checkPermission()).toBe('undetermined');
    expect(await localNotifications.requestPermission()).toBe(answer);
    expect(await localNotifications.checkPermission()).toBe(answer);
  },
);

describe('with permission', () => {
  beforeEach(() => localNotifications.requestPermission());

  test('show presents a banner in the foreground and replaces a scheduled notification', async () => {
    await localNotifications.schedule({ ...NOTIFICATION, title: 'Outdated', delayMs: 1000 });
    await localNotifications.show(NOTIFICATION);
    jest.advanceTimersByTime(1000);
    expect(system.listVisible()).toEqual([{ ...CONTENT, hasBanner: true }]);
  });

  test('schedule removes a visible notification and postpones a scheduled one', async () => {
    await localNotifications.show(NOTIFICATION);
    for (let count = 0; count < 2; count += 1) {
      await localNotifications.schedule({ ...NOTIFICATION, delayMs: 60_000 });
      jest.advanceTimersByTime(59_000);
      expect(system.listVisible()).toEqual([]);
    }
    jest.advanceTimersByTime(1000);
    expect(system.listVisible()).toMatchObject([CONTENT]);
  });

  test('schedule accepts a delay of 0', async () => {
    await localNotifications.schedule({ ...NOTIFICATION, delayMs: 0 });
    jest.advanceTimersByTime(1000);
    expect(system.listVisible()).toMatchObject([CONTENT]);
  });

  test.each([
    ['cancel', () => Promise.all(['visible', 'scheduled'].map((id) => localNotifications.cancel(id)))],
    ['cancelAll', () => localNotifications.cancelAll()],
  ])('%s removes visible and scheduled notifications', async (_, cancelNotifications) => {
    await localNotifications.show({ ...CONTENT, id: 'visible' });
    await localNotifications.schedule({ ...CONTENT, id: 'scheduled', delayMs: 1000 });
    await cancelNotifications();
    jest.advanceTimersByTime(1000);
    expect(system.listVisible()).toEqual([]);
  });

  test('each tap is reported once, including the one that launched the app', () => {
    const listener = jest.fn();
    system.tapNotification({ link: '/launch' });
    const unsubscribe = localNotifications.subscribeToTaps(listener);
    system.tapNotification({ link: '/running' });
    unsubscribe();
    localNotifications.subscribeToTaps(listener)();
    system.tapNotification({ link: '/unsubscribed' });
    expect(listener.mock.calls).toEqual([['/launch'], ['/running']]);
  });
});
