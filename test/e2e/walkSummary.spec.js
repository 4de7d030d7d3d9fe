import { subMinutes } from 'date-fns/subMinutes';
import { createSamplePoints } from '../../dev/seed/sampleRoute.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { seedWalk } from '../../dev/seed/seedWalk.js';
import { getWalkSummaryPath } from '../../functions/domain/links.js';
import { formatDistance } from '../../src/utils/distanceFormat.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';
import { getFigure, getShownElement } from '../support/liveWalk.js';

const NOTE = 'Biscuit met <b>two</b> friends 🐕 and drank well.';

// A 30-minute walk whose GPS was missing for 3 minutes.
async function seedWalkWithGap(server) {
  const startedAt = subMinutes(new Date(), 40);
  const seeded = await seedBooking(server, { status: 'completed', start: startedAt });
  const allPoints = createSamplePoints(361, { startedAt });
  const events = Object.entries({ 55: 'pee', 116: 'poo', 176: 'water', 203: 'weak_gps' }).map(
    ([pointIndex, type], seq) => {
      const { lat, lng, recordedAt } = allPoints[pointIndex];
      return { seq, type, lat, lng, recordedAt };
    },
  );
  const points = allPoints.filter(({ seq }) => seq <= 200 || seq >= 236);
  return { ...seeded, ...(await seedWalk(server, { booking: seeded.booking, points, events })) };
}

test('both parties see the same summary, which needs no point documents', async ({ server, openApp }) => {
  const { booking, owner, provider, session } = await seedWalkWithGap(server);
  const sessionReference = server.db.doc(`walkSessions/${booking.id}`);
  await server.db.recursiveDelete(sessionReference.collection('points'));
  const [ownerPage, walkerPage] = await Promise.all(
    [owner, provider].map((user) => openApp(user, getWalkSummaryPath(booking.id))),
  );

  await test.step('figures, coverage and timeline', async () => {
    for (const page of [ownerPage, walkerPage]) {
      await expect(getFigure(page, 'Distance')).toContainText(formatDistance(session.distanceM, 'en-US'));
      await expect(getFigure(page, 'Duration')).toContainText('30 min');
      await expect(getFigure(page, 'Moving time')).toContainText('26 min');
      await expect(getShownText(page, '90% of the walk recorded')).toBeVisible();
      await expect(getShownElement(page, 'route-gap')).toHaveCount(1);
      await expect(getShownElement(page, 'walk-timeline').getByRole('button')).toContainText([
        'Walk started',
        'Pee',
        'Poo',
        'Water',
        /No GPS for 3 min.*GPS was weak/,
        'Walk ended',
      ]);
    }
    await auditScreen(ownerPage, 'walk-summary');
  });

  await test.step('the timeline, the slider and Play move the replay', async () => {
    const slider = ownerPage.getByRole('slider', { name: 'Replay position' });
    await ownerPage.getByRole('button', { name: /^Poo/ }).click();
    await expect(slider).toHaveAttribute('aria-valuenow', '32');
    await expect(getShownElement(ownerPage, 'marker-water')).toHaveCount(0);
    await auditScreen(ownerPage, 'walk-summary-replay');
    await slider.click();
    await expect(slider).toHaveAttribute('aria-valuenow', '50');
    await expect(getShownElement(ownerPage, 'marker-water')).toBeVisible();
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width - 18, y: height / 2 } });
    await getButton(ownerPage, 'Play replay').click();
    await expect(getShownElement(ownerPage, 'marker-end')).toBeVisible();
  });

  await test.step('only the walker writes the note, and the owner sees it at once', async () => {
    await expect(getButton(ownerPage, 'Add a note')).toHaveCount(0);
    await getButton(walkerPage, 'Add a note').click();
    const noteField = walkerPage.getByLabel('Note for Alex Morgan');
    await noteField.fill('a'.repeat(1001));
    await getButton(walkerPage, 'Save note').click();
    await expect(walkerPage.getByText('Use 1,000 characters or fewer.')).toBeVisible();
    await noteField.fill(NOTE);
    await getButton(walkerPage, 'Cancel').click();
    await getButton(walkerPage, 'Add a note').click();
    await expect(noteField).toHaveValue(NOTE);
    await auditScreen(walkerPage, 'walk-note');
    await getButton(walkerPage, 'Save note').click();
    await expect(getShownText(ownerPage, NOTE)).toBeVisible();
    await expect(getButton(walkerPage, 'Edit note')).toBeVisible();
  });

  await test.step('a deleted route leaves the figures and says why', async () => {
    await sessionReference.update({ summary: null, note: null });
    await expect(getShownText(ownerPage, 'The route was removed')).toBeVisible();
    await expect(getFigure(ownerPage, 'Duration')).toContainText('30 min');
    await expect(getShownElement(ownerPage, 'route-map')).toHaveCount(0);
    await auditScreen(ownerPage, 'walk-summary-removed');
  });
});
