import { subHours } from 'date-fns/subHours';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { submitReview } from '../../src/api/reviews.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';
import { createSignedInBackend } from '../support/signedInBackend.js';

const REVIEW_TEXT = '<i>Biscuit</i> came home happy 🐶 תודה רבה';

test('acceptance 11: a review updates the rating, and a second one is refused', async ({
  openApp,
  server,
}) => {
  const { booking, owner, provider } = await seedBooking(server, {
    status: 'completed',
    start: subHours(new Date(), 2),
  });
  const page = await openApp(owner, `/bookings/${booking.id}`);
  await getButton(page, 'Write a review').click();
  await getButton(page, 'Submit review').click();
  await expect(page.getByText('Choose from 1 to 5 stars.')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Your review (optional)').fill(REVIEW_TEXT);
  await auditScreen(page, 'review-form');
  await getButton(page, 'Submit review').click();
  await expect(page.getByRole('heading', { name: 'Your review' })).toBeVisible();
  await expect(getButton(page, 'Write a review')).toBeHidden();

  await page.goto(`/bookings/${booking.id}/review`);
  await expect(page.getByText('Each booking can be reviewed only once.')).toBeVisible();
  await auditScreen(page, 'review-published');
  const backend = await createSignedInBackend(owner);
  await expect(
    submitReview(backend, { bookingId: booking.id, stars: 1 }).finally(backend.close),
  ).rejects.toMatchObject({ code: 'already-reviewed' });

  await page.goto(`/providers/${provider.id}`);
  await expect(getShownText(page, '4.0 (1 review)')).toBeVisible();
  await page.getByRole('tab', { name: 'Reviews' }).click();
  await expect(getShownText(page, REVIEW_TEXT, { exact: true })).toBeVisible();
});
