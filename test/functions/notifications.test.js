import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { waitForPendingWrites } from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/environment.js';
import { seedUser } from '../../dev/seed/seedAccounts.js';
import { sendNotification } from '../../functions/notifications/sendNotification.js';
import { createInboxPushService } from '../../src/platform/inboxPushService.js';
import { createSignedInBackend } from '../support/signedInBackend.js';
import { createTestContext } from '../support/testContext.js';

// A client can sign in only to the emulators' default project.
const context = createTestContext({ projectId: PROJECT_ID });

const createNotification = (fields) => ({
  id: randomUUID(),
  type: 'message',
  title: 'Title',
  body: 'Body',
  link: '/earnings',
  ...fields,
});
const readInbox = (user) => context.readCollection(`users/${user.id}/notifications`);

describe('sendNotification', () => {
  test('stores a repeated notification once and keeps it read', async () => {
    const user = await seedUser(context);
    const notification = createNotification();
    const readAt = new Date();
    await sendNotification(context, user.id, notification);
    await context.db.doc(`users/${user.id}/notifications/${notification.id}`).update({ readAt });
    await sendNotification(context, user.id, notification);
    expect(await readInbox(user)).toMatchObject([{ ...notification, readAt, expiresAt: expect.any(Date) }]);
    expect(context.logEntries).toEqual([]);
  });

  test.each([{ notificationsEnabled: false }, { deletionStartedAt: new Date('2100-01-01') }])(
    'skips a recipient with %j',
    async (fields) => {
      const user = await seedUser(context, fields);
      await sendNotification(context, user.id, createNotification());
      expect(context.pushSender.listNotifications(user.id)).toEqual([]);
    },
  );

  test('logs a failed send without its text, and resolves', async () => {
    const user = await seedUser(context);
    const pushSender = { send: () => Promise.reject(new Error('UNAVAILABLE')) };
    await sendNotification({ ...context, pushSender }, user.id, createNotification({ id: 'failing' }));
    expect(context.logEntries).toEqual([
      {
        severity: 'error',
        message: 'pushSender.send failed',
        notificationId: 'failing',
        cause: 'UNAVAILABLE',
      },
    ]);
  });
});

describe('createInboxPushService', () => {
  let backend;
  afterEach(() => backend.close());

  test('shows the newest push per link, except suppressed ones, and marks all as read', async () => {
    const user = await seedUser(context);
    const backlog = [
      { body: 'Older', link: '/first' },
      { body: 'Suppressed', link: '/second' },
      { body: 'Newer', link: '/first' },
    ];
    for (const fields of backlog) await sendNotification(context, user.id, createNotification(fields));
    backend = await createSignedInBackend(user);
    const emitter = new EventEmitter();
    const localNotifications = { show: jest.fn(async () => emitter.emit('show')), cancel: jest.fn() };
    const push = createInboxPushService({ backend, localNotifications });
    const callback = jest.fn(({ link }) => link !== '/second');

    const unsubscribe = push.onMessage(callback);
    await once(emitter, 'show');
    await Promise.all([
      once(emitter, 'show'),
      sendNotification(context, user.id, createNotification({ body: 'Live', link: '/first' })),
    ]);
    await new Promise(setImmediate);
    await waitForPendingWrites(backend.firestore);
    unsubscribe();
    push.dismiss('/first');

    const [[id]] = localNotifications.cancel.mock.calls;
    expect(await push.register()).toBe(`inbox:${user.id}`);
    expect(callback.mock.calls.map(([{ body }]) => body)).toEqual(['Older', 'Suppressed', 'Newer', 'Live']);
    expect(localNotifications.show.mock.calls.flat()).toEqual(
      ['Newer', 'Live'].map((body) => ({ id, title: 'Title', body, link: '/first' })),
    );
    expect((await readInbox(user)).filter(({ readAt }) => !readAt)).toEqual([]);
  });
});
