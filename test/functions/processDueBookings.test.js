import { addHours } from 'date-fns/addHours';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { listNotificationTypes, readBooking, runSchedulerAt } from '../support/bookingRequests.js';
import { listIntentStatuses } from '../support/stripeFake.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();
const getTime = (hourCount) => addHours(new Date('2027-03-01T00:00Z'), hourCount);

beforeEach(() => {
  context.setNow(getTime(0));
});

test.each([
  [
    'an unanswered request',
    24,
    { status: 'requested', start: getTime(72) },
    { status: 'declined', statusReason: 'request_expired' },
  ],
  [
    'a request past its end',
    2,
    { status: 'requested', end: getTime(2) },
    { status: 'declined', statusReason: 'request_expired' },
  ],
  [
    'a booking that never starts',
    26,
    { status: 'accepted', end: getTime(2) },
    { status: 'cancelled', statusReason: 'never_started' },
  ],
])('%s expires uncharged at hour %i', async (_, expiryHour, options, expected) => {
  const { booking, owner, provider } = await seedBooking(context, options);
  await runSchedulerAt(context, new Date(getTime(expiryHour) - 1));
  expect(await readBooking(context, booking)).toMatchObject({ status: options.status });
  await runSchedulerAt(context, getTime(expiryHour));
  expect(await readBooking(context, booking)).toMatchObject({ ...expected, paymentState: 'refunded' });
  expect(await listIntentStatuses(context, booking.id)).toEqual(['canceled']);
  for (const user of [owner, provider])
    expect(await listNotificationTypes(context, user)).toEqual(['booking_expired']);
});

test('a missed check-in and a missed check-out each remind the provider once', async () => {
  const { booking, provider } = await seedBooking(context, {
    kind: 'daycare',
    start: getTime(8),
    end: getTime(18),
  });
  await runSchedulerAt(context, getTime(8.5));
  expect(await listNotificationTypes(context, provider)).toEqual([]);
  for (const hourCount of [9, 10]) await runSchedulerAt(context, getTime(hourCount));
  await context.callAs(provider, 'checkInBooking', { bookingId: booking.id });
  for (const hourCount of [19, 20, 60]) await runSchedulerAt(context, getTime(hourCount));
  expect(await listNotificationTypes(context, provider)).toEqual(['check_in_reminder', 'check_out_reminder']);
  expect(await readBooking(context, booking)).toMatchObject({ status: 'in_progress' });
});

test('one run covers several pages and survives a corrupt item', async () => {
  const { booking: corruptBooking, ...parties } = await seedBooking(context, {
    status: 'requested',
    end: getTime(0.25),
  });
  await context.db.doc(`payments/${corruptBooking.id}`).update({ cleanupAt: 'not a date' });
  const seeds = await Promise.all(
    Array.from({ length: 21 }, () => seedBooking(context, { ...parties, status: 'requested' })),
  );
  await runSchedulerAt(context, getTime(1));
  const bookings = await Promise.all(seeds.map(({ booking }) => readBooking(context, booking)));
  expect(new Set(bookings.map(({ status }) => status))).toEqual(new Set(['declined']));
  expect(context.logEntries).toMatchObject([{ severity: 'error', path: `bookings/${corruptBooking.id}` }]);
});
