import { subMinutes } from 'date-fns/subMinutes';
import { seedPet, seedProvider } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { seedMessage } from '../../dev/seed/seedMessage.js';
import { seedPetPhoto } from '../../dev/seed/seedPhotos.js';
import { seedReview } from '../../dev/seed/seedReview.js';
import { seedSubmission } from '../../dev/seed/seedSubmission.js';
import { seedWalk } from '../../dev/seed/seedWalk.js';
import { processMessage } from '../../functions/chat/processMessage.js';
import { interceptStripe, listIntentStatuses } from '../support/stripeFake.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();

// Every personal value of the deleted user contains this marker.
const MARKER = 'Zzyzx';
const CONTACT_DETAILS = {
  address: `1 ${MARKER} Road`,
  entryNotes: `${MARKER} gate`,
  phone: `55501 ${MARKER}`,
};
const RECORD_COLLECTIONS = [
  'bookings',
  'earnings',
  'paymentProfiles',
  'payments',
  'payouts',
  'reviews',
  'verificationAuditLog',
  'walkSessions',
];

/** Returns every document under `parent`, also in subcollections of documents that no longer exist. */
async function dumpDocuments(parent) {
  const references = (
    await Promise.all((await parent.listCollections()).map((collection) => collection.listDocuments()))
  ).flat();
  const dumps = references.map(async (reference) => {
    const [snapshot, descendants] = await Promise.all([reference.get(), dumpDocuments(reference)]);
    const json = JSON.stringify([reference.path, snapshot.data()]);
    return [...(snapshot.exists ? [{ collectionId: reference.parent.id, json }] : []), ...descendants];
  });
  return (await Promise.all(dumps)).flat();
}

function listCollectionsMatching(documents, pattern) {
  const matches = documents.filter(({ json }) => new RegExp(pattern, 'i').test(json));
  return [...new Set(matches.map(({ collectionId }) => collectionId))].sort();
}

/** Seeds a completed walk with its route, chat and review, and an accepted stay. */
async function seedHistory({ owner, provider, ...fields }) {
  const start = subMinutes(context.getNow(), 60);
  const { booking: walk } = await seedBooking(context, {
    owner,
    provider,
    status: 'completed',
    start,
    ...fields,
  });
  const { booking: stay } = await seedBooking(context, { owner, provider, kind: 'boarding', ...fields });
  await seedWalk(context, { booking: walk, pointCount: 12, note: `${MARKER} park` });
  await seedReview(context, { booking: walk, text: 'On time' });
  for (const sender of [provider, owner]) {
    const data = await seedMessage(context, { booking: walk, sender, text: 'Hello' });
    await processMessage.run(context, { params: { bookingId: walk.id }, data });
  }
  return { walk, stay };
}

const stripeRequests = [];
let user, otherUser, asOwner, asProvider, photoIds, documentsBefore, documentsAfter;

beforeAll(async () => {
  const prices = { walk: 2000, boarding: 5000 };
  otherUser = await seedProvider(context, { prices });
  user = await seedProvider(context, {
    prices,
    displayName: `Nora ${MARKER}`,
    city: `${MARKER} Springs`,
    googleSub: MARKER,
    pushToken: MARKER,
    pickupDetails: CONTACT_DETAILS,
    homeDetails: CONTACT_DETAILS,
    profile: { bio: `I am ${MARKER}`, verification: 'none' },
  });
  await seedSubmission(context, { provider: user, status: 'approved' });
  const photoUrl = await seedPetPhoto(context, { owner: user, name: MARKER });
  const pet = await seedPet(context, { owner: user, name: MARKER, breed: MARKER, notes: MARKER, photoUrl });
  photoIds = [photoUrl, user.profile.photoUrl].map((url) => url.split('/').pop());
  asOwner = await seedHistory({ owner: user, provider: otherUser, pets: [pet], note: MARKER });
  asProvider = await seedHistory({ owner: otherUser, provider: user });

  documentsBefore = await dumpDocuments(context.db);
  await interceptStripe(context, (url, init) => {
    stripeRequests.push(`${init.method} ${new URL(url).pathname}`);
    return fetch(url, init);
  }).callAs(user, 'deleteAccount', { acknowledgedEarningsMinor: 1700 });
  documentsAfter = await dumpDocuments(context.db);
});

test('no collection holds personal text, a photo, an identity record or a position', () => {
  const pattern = [MARKER, user.email, ...photoIds, 'birthDate', '"lat"', '"summary":{'].join('|');
  expect(listCollectionsMatching(documentsBefore, pattern)).toEqual(
    expect.arrayContaining([
      'bookings',
      'contactDetails',
      'images',
      'notifications',
      'pets',
      'points',
      'providerProfiles',
      'reviews',
      'users',
      'verificationSubmissions',
      'walkSessions',
    ]),
  );
  expect(listCollectionsMatching(documentsAfter, pattern)).toEqual([]);
});

test('the user id remains only in booking, financial and audit records, and has no Auth user', async () => {
  expect(listCollectionsMatching(documentsAfter, user.id)).toEqual(RECORD_COLLECTIONS);
  await expect(context.auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('open bookings in both roles are canceled, their holds released and the saved cards deleted', async () => {
  for (const { id } of [asOwner.stay, asProvider.stay]) {
    expect(await context.readDocument(`bookings/${id}`)).toMatchObject({
      status: 'cancelled',
      statusReason: 'account_deleted',
    });
    expect(await listIntentStatuses(context, id)).toEqual(['canceled']);
    expect(context.pushSender.listNotifications(otherUser.id)).toContainEqual(
      expect.objectContaining({ bookingId: id }),
    );
  }
  expect(stripeRequests).toContainEqual(expect.stringMatching('^DELETE /v1/customers/'));
});

test('the other party keeps their own data, the conversation and their rating', async () => {
  const messages = await context.readCollection(`bookings/${asOwner.walk.id}/messages`);
  expect(new Set(messages.map(({ senderId, text }) => `${senderId}: ${text}`))).toEqual(
    new Set(['null: Hello', `${otherUser.id}: Hello`]),
  );
  expect(await context.readDocument(`reviews/${asOwner.walk.id}`)).toMatchObject({
    ownerId: null,
    ownerName: 'Deleted user',
    text: 'On time',
  });
  expect(await context.readDocument(`providerProfiles/${otherUser.id}`)).toMatchObject({ ratingCount: 1 });
  expect(await context.readDocument(`bookings/${asProvider.walk.id}`)).toMatchObject({
    ownerName: otherUser.displayName,
    providerName: 'Deleted user',
    pets: asProvider.walk.pets,
  });
  expect(await context.readCollection(`bookings/${asProvider.walk.id}/contactDetails`)).toHaveLength(1);
});
