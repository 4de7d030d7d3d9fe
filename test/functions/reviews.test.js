import { addHours } from 'date-fns/addHours';
import { seedProvider, seedUser } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { addRating } from '../../functions/domain/reviews.js';
import { createTestContext } from '../support/testContext.js';

const context = createTestContext();
const seedCompletedBooking = (fields) => seedBooking(context, { status: 'completed', ...fields });
const submitReview = (user, booking, review) =>
  context.callAs(user, 'submitReview', { bookingId: booking.id, stars: 4, ...review });
const readProfile = (provider) => context.readDocument(`providerProfiles/${provider.id}`);

test('stores the review and updates the rating', async () => {
  const { booking, owner, provider } = await seedCompletedBooking();
  await submitReview(owner, booking, { text: ` ${'x'.repeat(1000)}\n` });
  expect(await context.readDocument(`reviews/${booking.id}`)).toMatchObject({
    ownerId: owner.id,
    ownerName: owner.displayName,
    providerId: provider.id,
    stars: 4,
    text: 'x'.repeat(1000),
  });
  expect(await readProfile(provider)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('counts each booking once under concurrent and duplicate submissions', async () => {
  const provider = await seedProvider(context);
  const starValues = [5, 1, 4, 4, 2, 5, 5];
  const seeded = await Promise.all(starValues.map(() => seedCompletedBooking({ provider })));
  const submitReviews = () =>
    seeded.map(({ booking, owner }, index) => submitReview(owner, booking, { stars: starValues[index] }));
  const results = await Promise.allSettled([...submitReviews(), ...submitReviews()]);
  const errorCodes = results.flatMap(({ reason }) => reason?.code ?? []);
  expect(errorCodes).toEqual(starValues.map(() => 'already-reviewed'));
  expect(await readProfile(provider)).toMatchObject({ ratingAvg: 26 / 7, ratingCount: 7 });
});

test('addRating accumulates no rounding error over 100,000 reviews', () => {
  const starValues = Array.from({ length: 100_000 }, (_, index) => (index % 7 === 0 ? 2 : 5));
  const starSum = starValues.reduce((sum, stars) => sum + stars);
  expect(starValues.reduce(addRating, { ratingAvg: 0, ratingCount: 0 }).ratingAvg).toBe(starSum / 100_000);
});

test('closes the window 14 days after completion', async () => {
  const { booking, owner } = await seedCompletedBooking();
  const deadline = addHours(booking.completedAt, 14 * 24);
  context.setNow(deadline);
  await expect(submitReview(owner, booking)).rejects.toMatchObject({ code: 'review-window-closed' });
  context.setNow(new Date(deadline - 1));
  await expect(submitReview(owner, booking)).resolves.toEqual({});
});

test.each(['accepted', 'in_progress', 'cancelled'])('refuses a booking with status=%s', async (status) => {
  const { booking, owner } = await seedBooking(context, { status });
  await expect(submitReview(owner, booking)).rejects.toMatchObject({ code: 'review-window-closed' });
});

test('refuses the provider, a stranger and invalid input, and stores nothing', async () => {
  const { booking, owner, provider } = await seedCompletedBooking();
  await expect(submitReview(provider, booking)).rejects.toMatchObject({ code: 'role-required' });
  await expect(submitReview(await seedUser(context), booking)).rejects.toMatchObject({ code: 'not-found' });
  for (const review of [
    { stars: 0 },
    { stars: 6 },
    { stars: 4.5 },
    { stars: '4' },
    { text: 'x'.repeat(1001) },
  ]) {
    await expect(submitReview(owner, booking, review)).rejects.toMatchObject({ code: 'invalid-input' });
  }
  expect(await context.readDocument(`reviews/${booking.id}`)).toBeNull();
});

test('does not recreate the profile of a deleted provider', async () => {
  const { booking, owner, provider } = await seedCompletedBooking();
  await context.db.doc(`providerProfiles/${provider.id}`).delete();
  await submitReview(owner, booking);
  expect(await readProfile(provider)).toBeNull();
});
