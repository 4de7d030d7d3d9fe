import { seedBooking } from '../../dev/seed/seedBooking.js';
import { createPreview } from '../../functions/chat/createPreview.js';
import { processMessage } from '../../functions/chat/processMessage.js';
import { MAX_UNREAD_COUNT } from '../../functions/domain/chat.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();

async function seedChat() {
  const { booking, owner, provider } = await seedBooking(context);
  const statePath = `users/${provider.id}/chatReadStates/${booking.id}`;
  return {
    booking,
    owner,
    provider,
    deliverEvent: (id, sentAtMs, sender = owner) =>
      processMessage.run(context, {
        params: { bookingId: booking.id },
        data: { id, senderId: sender.id, text: `Text ${id}`, sentAt: new Date(sentAtMs) },
      }),
    writeReadState: (state) =>
      context.db.doc(statePath).set({ role: 'provider', lastReadAt: null, ...state }),
    readUnreadIds: async () => (await context.readDocument(statePath))?.unreadMessageIds,
    readLastMessage: async () => (await context.readDocument(`bookings/${booking.id}`)).lastMessage,
    readInbox: () => context.readCollection(`users/${provider.id}/notifications`),
  };
}

describe('processMessage', () => {
  test('counts the message for the other party and pushes it to them', async () => {
    const { booking, owner, provider, deliverEvent, readUnreadIds } = await seedChat();
    await deliverEvent('a', 1000, provider);
    expect(await context.readDocument(`users/${owner.id}/chatReadStates/${booking.id}`)).toMatchObject({
      role: 'owner',
      unreadMessageIds: ['a'],
    });
    expect(context.pushSender.listNotifications(owner.id)).toMatchObject([
      { type: 'message', title: booking.providerName, body: 'Text a', link: `/bookings/${booking.id}/chat` },
    ]);
    expect(await readUnreadIds()).toBeUndefined();
    expect(context.pushSender.listNotifications(provider.id)).toEqual([]);
  });

  test('gives the same result for repeated and reordered events', async () => {
    const chat = await seedChat();
    await Promise.all([chat.deliverEvent('b', 2000), chat.deliverEvent('b', 2000)]);
    await chat.deliverEvent('a', 1000);
    await chat.deliverEvent('a', 1000);
    expect(await chat.readUnreadIds()).toEqual(['b', 'a']);
    expect(await chat.readLastMessage()).toMatchObject({ text: 'Text b' });
    expect(await chat.readInbox()).toHaveLength(2);
  });

  test('neither counts nor pushes a message that was read before its event arrived', async () => {
    const chat = await seedChat();
    await chat.writeReadState({ lastReadAt: new Date(1000), unreadMessageIds: [] });
    await chat.deliverEvent('a', 1000);
    await chat.deliverEvent('b', 1001);
    expect(await chat.readUnreadIds()).toEqual(['b']);
    expect(await chat.readInbox()).toMatchObject([{ body: 'Text b' }]);
  });

  test('bounds unreadMessageIds and still pushes', async () => {
    const chat = await seedChat();
    await chat.writeReadState({
      unreadMessageIds: Array.from({ length: MAX_UNREAD_COUNT }, (_, index) => `m${index}`),
    });
    await chat.deliverEvent('a', 1000);
    expect(await chat.readUnreadIds()).toHaveLength(MAX_UNREAD_COUNT);
    expect(await chat.readInbox()).toHaveLength(1);
  });

  test('writes nothing for a sender who is being deleted', async () => {
    const chat = await seedChat();
    await context.db.doc(`users/${chat.owner.id}`).update({ deletionStartedAt: new Date() });
    await chat.deliverEvent('a', 1000);
    expect(await chat.readLastMessage()).toBeNull();
    expect(await chat.readInbox()).toEqual([]);
  });

  test('writes nothing under a deleted recipient', async () => {
    const chat = await seedChat();
    await context.db.doc(`users/${chat.provider.id}`).delete();
    await chat.deliverEvent('a', 1000);
    expect(await context.db.doc(`users/${chat.provider.id}`).listCollections()).toEqual([]);
  });
});

test('createPreview joins lines and never splits an emoji', () => {
  expect(createPreview(' On my\n\nway ')).toBe('On my way');
  expect(createPreview('x'.repeat(140))).toBe('x'.repeat(140));
  expect(createPreview(`${'x'.repeat(139)}👨‍👩‍👧 more`)).toBe(`${'x'.repeat(139)}👨‍👩‍👧…`);
});
