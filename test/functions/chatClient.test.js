import { subHours } from 'date-fns/subHours';
import { setLogLevel } from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/environment.js';
import { seedUser } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { messageSchema } from '../../functions/domain/schemas/message.js';
import { markChatRead } from '../../src/api/chats.js';
import { sendMessage } from '../../src/api/messages.js';
import { createSignedInBackend } from '../support/signedInBackend.js';
import { createTestContext } from '../support/testContext.js';

// A client can sign in only to the emulators' default project.
const context = createTestContext({ projectId: PROJECT_ID });
let owner;
let backend;
let bookingId;

beforeAll(async () => {
  setLogLevel('error');
  owner = await seedUser(context);
  backend = await createSignedInBackend(owner);
});
beforeEach(async () => {
  bookingId = (await seedBooking(context, { owner, status: 'completed' })).booking.id;
});
afterAll(() => backend.close());

const sendText = (id, text = 'Thanks!') => sendMessage(backend, { id, bookingId, senderId: owner.id, text });
const readMessages = () => context.readCollection(`bookings/${bookingId}/messages`);

test('a retry of a stored message succeeds after the window has closed, and a new message is refused', async () => {
  await sendText('first');
  await context.db.doc(`bookings/${bookingId}`).update({ completedAt: subHours(new Date(), 25) });
  await sendText('first');
  await expect(sendText('second')).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await readMessages()).toMatchObject([{ id: 'first' }]);
});

test.each(['x', '犬', '🐕'])(
  'the rules accept the longest repetition of %s that the form accepts',
  async (character) => {
    const text = [2001, 2000, 1000]
      .map((count) => character.repeat(count))
      .find((candidate) => messageSchema.safeParse({ text: candidate }).success);
    await sendText('longest', text);
    expect(await readMessages()).toMatchObject([{ text }]);
  },
);

test('markChatRead creates the read state, and keeps a message that the client has not seen', async () => {
  const statePath = `users/${owner.id}/chatReadStates/${bookingId}`;
  const markRead = (messageIds) =>
    markChatRead(backend, { userId: owner.id, bookingId, role: 'owner', lastReadAt: new Date(), messageIds });
  await markRead(['a']);
  expect(await context.readDocument(statePath)).toMatchObject({ unreadMessageIds: [] });
  await context.db.doc(statePath).update({ unreadMessageIds: ['b', 'c'] });
  await markRead(['b']);
  expect(await context.readDocument(statePath)).toMatchObject({ unreadMessageIds: ['c'] });
});
