import { addHours } from 'date-fns/addHours';
import { setLogLevel } from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/environment.js';
import { seedProvider, seedUser } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { resumeAccountDeletions } from '../../functions/accounts/definitions.js';
import { markChatRead } from '../../src/api/chats.js';
import { sendMessage } from '../../src/api/messages.js';
import { updateUser } from '../../src/api/users.js';
import { createSignedInBackend } from '../support/signedInBackend.js';
import { interceptStripe } from '../support/stripeFake.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();
const readUser = ({ id }) => context.readDocument(`users/${id}`);
const hasAuthUser = async ({ id }) => (await context.auth.getUsers([{ uid: id }])).users.length === 1;
const createStripeOutageContext = () =>
  interceptStripe(context, () => Promise.reject(new Error('Injected outage')));

async function seedInterruptedDeletion() {
  const { owner } = await seedBooking(context, { status: 'completed' });
  await expect(createStripeOutageContext().callAs(owner, 'deleteAccount')).rejects.toMatchObject({
    code: 'payment-unavailable',
  });
  return owner;
}

test('is refused for both parties of a booking in progress, and changes nothing', async () => {
  const { owner, provider } = await seedBooking(context, { status: 'in_progress' });
  const { booking } = await seedBooking(context, { owner, provider, status: 'requested' });
  for (const user of [owner, provider]) {
    expect(await context.callAs(user, 'previewAccountDeletion')).toEqual({
      hasBookingInProgress: true,
      openBookingCount: 1,
      unpaidEarningsMinor: 0,
    });
    await expect(context.callAs(user, 'deleteAccount')).rejects.toMatchObject({
      code: 'booking-in-progress',
    });
    expect(await readUser(user)).not.toHaveProperty('deletionStartedAt');
  }
  expect(await context.readDocument(`bookings/${booking.id}`)).toMatchObject({ status: 'requested' });
});

test('restores the account if a booking starts after the first check', async () => {
  const owner = await seedProvider(context);
  await seedBooking(context, { owner, status: 'in_progress' });
  await context.db.doc(`users/${owner.id}`).update({ deletionStartedAt: new Date() });
  await expect(context.callAs(owner, 'deleteAccount')).rejects.toMatchObject({ code: 'booking-in-progress' });
  expect(await readUser(owner)).not.toHaveProperty('deletionStartedAt');
  expect(await context.readDocument(`providerProfiles/${owner.id}`)).not.toBeNull();
});

test('names unpaid earnings until that amount is acknowledged', async () => {
  const { provider } = await seedBooking(context, { status: 'completed', payoutState: 'pending' });
  await expect(
    context.callAs(provider, 'deleteAccount', { acknowledgedEarningsMinor: 1699 }),
  ).rejects.toMatchObject({
    code: 'unpaid-earnings',
    details: { amountMinor: 1700, currency: 'USD' },
  });
  await context.callAs(provider, 'deleteAccount', { acknowledgedEarningsMinor: 1700 });
  expect(await readUser(provider)).toBeNull();
});

test('an interrupted deletion keeps the Auth user, refuses other calls, and can be repeated', async () => {
  const owner = await seedInterruptedDeletion();
  expect(await hasAuthUser(owner)).toBe(true);
  await expect(context.callAs(owner, 'createProviderProfile', { timeZone: 'UTC' })).rejects.toMatchObject({
    code: 'account-missing',
  });
  await context.callAs(owner, 'deleteAccount');
  await context.callAs(owner, 'deleteAccount');
  expect(await readUser(owner)).toBeNull();
  expect(await hasAuthUser(owner)).toBe(false);
});

test('resumeAccountDeletions completes stalled deletions, also after one that fails', async () => {
  const failingUser = await seedInterruptedDeletion();
  const stalledUser = await seedUser(context, { deletionStartedAt: new Date() });
  context.setNow(addHours(new Date(), 1));
  const deletingUser = await seedUser(context, { deletionStartedAt: context.getNow() });
  await resumeAccountDeletions.run(createStripeOutageContext());
  expect(context.logEntries).toContainEqual(
    expect.objectContaining({ severity: 'error', path: `users/${failingUser.id}` }),
  );
  expect(await Promise.all([failingUser, stalledUser, deletingUser].map(hasAuthUser))).toEqual([
    true,
    false,
    true,
  ]);
});

describe('the unexpired token of a deleted user', () => {
  // A client can sign in only to the emulators' default project.
  const appContext = createTestContext({ projectId: PROJECT_ID });
  let backend;
  beforeAll(() => setLogLevel('error'));
  afterAll(() => backend.close());

  test('can no longer make the writes that it could before', async () => {
    const { booking, owner } = await seedBooking(appContext, { status: 'completed' });
    const bookingId = booking.id;
    backend = await createSignedInBackend(owner);
    async function attemptWrites(messageId) {
      const results = await Promise.allSettled([
        updateUser(backend, owner.id, { city: 'Oslo' }),
        sendMessage(backend, { id: messageId, bookingId, senderId: owner.id, text: 'Hello' }),
        markChatRead(backend, {
          userId: owner.id,
          bookingId,
          role: 'owner',
          lastReadAt: new Date(),
          messageIds: [],
        }),
        appContext.callAs(owner, 'createProviderProfile', { timeZone: 'UTC' }),
        appContext.callAs(owner, 'createAccount', { displayName: 'Alex', city: 'Oslo' }),
      ]);
      return results.flatMap(({ reason }) => reason?.code ?? []);
    }

    expect(await attemptWrites('before')).toEqual([]);
    await appContext.callAs(owner, 'deleteAccount');
    expect(await attemptWrites('after')).toEqual([
      ...Array(3).fill('permission-denied'),
      'account-missing',
      'unauthenticated',
    ]);
  });
});
