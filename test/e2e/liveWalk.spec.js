import { addMinutes } from 'date-fns/addMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { createSamplePoints } from '../../dev/seed/sampleRoute.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { getBookingPath, getLiveWalkPath, getWalkSummaryPath } from '../../functions/domain/links.js';
import { formatTime } from '../../src/utils/dateFormat.js';
import { signInAs } from '../support/browser.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';
import { getFigure, getShownElement, seedStartedWalk, uploadWalkRecords } from '../support/liveWalk.js';
import { createSignedInBackend } from '../support/signedInBackend.js';
import { getNotification, startWalk, toggleSimulator, walkDistance } from '../support/simulatedWalker.js';

const getStatus = (page) => getShownElement(page, 'walk-status');

async function openWithClockError(openApp, { user, path, errorMinutes }) {
  const page = await openApp(null, 'about:blank');
  await page.clock.setSystemTime(addMinutes(new Date(), errorMinutes));
  await page.goto(path);
  await signInAs(page, user);
  return page;
}

test('the owner follows a walk from before its start to its summary', async ({ server, openApp }) => {
  const { booking, owner, provider } = await seedBooking(server);
  const [ownerPage, walkerPage] = await Promise.all([
    openApp(owner, getLiveWalkPath(booking.id)),
    openWithClockError(openApp, { user: provider, path: getBookingPath(booking.id), errorMinutes: -10 }),
  ]);

  await expect(getStatus(ownerPage)).toContainText('Waiting for walk to start');
  await expect(getShownText(ownerPage, 'ID checked')).toBeVisible();
  await auditScreen(ownerPage, 'live-walk-waiting');

  await test.step('the route and marks appear live, from a walker whose clock is 10 minutes slow', async () => {
    await startWalk(walkerPage);
    await expect(getStatus(ownerPage)).toContainText(/LiveUpdated (just now|\d+ s ago)/);
    await walkDistance(walkerPage, 120);
    await expect(getFigure(ownerPage, 'Distance')).toContainText(/\d{3} ft/);
    await walkerPage.getByRole('button', { name: /pee/i }).click();
    await expect(getShownElement(ownerPage, 'marker-pee')).toBeInViewport();
    await expect(getFigure(ownerPage, 'Pee')).toHaveAccessibleName('Pee: 1');
    await auditScreen(ownerPage, 'live-walk-marked');
  });

  await test.step('a walker who ends the walk offline sees its summary at once', async () => {
    await toggleSimulator(walkerPage, 'Go offline');
    await getButton(walkerPage, 'End Walk').click();
    await expect(getShownText(walkerPage, 'The walk is saved on this phone')).toBeVisible();
    await expect(getShownElement(walkerPage, 'marker-end')).toBeVisible();
    await expect(getButton(walkerPage, 'Add a note')).toBeDisabled();
    await auditScreen(walkerPage, 'walk-summary-unsent');
  });

  await test.step('the server and both phones agree on the distance', async () => {
    const distanceText = await getFigure(walkerPage, 'Distance').textContent();
    await toggleSimulator(walkerPage, 'Go offline');
    await expect(getButton(walkerPage, 'Add a note')).toBeEnabled();
    await expect(getStatus(ownerPage)).toContainText('Walk ended');
    await auditScreen(ownerPage, 'live-walk-ended');
    await getButton(ownerPage, 'View summary').click();
    await expect(ownerPage.getByRole('heading', { name: 'Timeline' })).toBeVisible();
    for (const page of [ownerPage, walkerPage])
      await expect(getFigure(page, 'Distance')).toHaveText(distanceText);
  });

  await test.step('the notifications of the start and the end open their screens', async () => {
    await getNotification(ownerPage, 'Walk started').click();
    await expect(ownerPage).toHaveURL(getLiveWalkPath(booking.id));
    await getNotification(ownerPage, 'Walk finished').click();
    await expect(ownerPage).toHaveURL(getWalkSummaryPath(booking.id));
  });
});

test('the owner is told why the position is not current, whatever the clock says', async ({
  server,
  openApp,
}) => {
  const { booking, owner, provider, session } = await seedStartedWalk(server, {
    elapsedMinutes: 5,
    pointCount: 0,
  });
  const sessionReference = server.db.doc(`walkSessions/${booking.id}`);
  const points = createSamplePoints(50, session);
  const walker = await createSignedInBackend(provider);
  const uploadRecords = (collectionName, records) =>
    uploadWalkRecords(walker, { bookingId: booking.id, collectionName, records });
  const page = await openWithClockError(openApp, {
    user: owner,
    path: getLiveWalkPath(booking.id),
    errorMinutes: -10,
  });

  await test.step('opened mid-outage, with no point ever and a clock 10 minutes slow', async () => {
    await expect(getStatus(page)).toContainText(`Signal lost since ${formatTime(session.startedAt, 'UTC')}`);
    await expect(getFigure(page, 'Time')).toContainText(/0[5-7]:\d\d/);
  });

  await test.step('waiting for the first point, with a clock 10 minutes fast', async () => {
    await page.clock.setSystemTime(addMinutes(new Date(), 10));
    await sessionReference.update({ startedAt: new Date() });
    await expect(getStatus(page)).toContainText('Waiting for the first location');
    await auditScreen(page, 'live-walk-first-point');
    await sessionReference.update({ startedAt: session.startedAt });
  });

  await test.step('a late upload fills the route without a gap', async () => {
    await uploadRecords('points', points.slice(0, 30));
    await expect(getStatus(page)).toContainText('Catching up');
    const intervalMs = (Date.now() - points[29].recordedAt) / 20;
    const getRecordedAt = (seq) => new Date(points[29].recordedAt.getTime() + (seq - 29) * intervalMs);
    await uploadRecords(
      'points',
      points.slice(30).map((point) => ({ ...point, recordedAt: getRecordedAt(point.seq) })),
    );
    await expect(getStatus(page)).toContainText('Signal is backNone of the route was missed');
    await expect(getShownElement(page, 'route-gap')).toHaveCount(0);
  });

  await test.step('a reported cause shows at once, and stays when the signal counts as lost', async () => {
    await uploadRecords('walkEvents', [
      { seq: 0, type: 'location_off', lat: null, lng: null, recordedAt: new Date() },
    ]);
    await expect(getStatus(page).getByRole('status')).toContainText('Location is turned off');
    const receivedAt = subSeconds(new Date(), 61);
    await sessionReference.collection('points').doc('00000049').update({ receivedAt });
    await expect(getStatus(page)).toContainText(
      `Signal lost since ${formatTime(receivedAt, 'UTC')}Location is turned off`,
    );
    await auditScreen(page, 'live-walk-signal-lost');
  });

  await test.step('the owner’s own loss of connection is shown as that', async () => {
    await page.context().setOffline(true);
    await expect(getStatus(page).getByRole('status')).toHaveText('Your phone is offline');
    await auditScreen(page, 'live-walk-offline');
    await uploadRecords('points', [{ ...points.at(-1), seq: 50, recordedAt: new Date() }]);
    await page.context().setOffline(false);
    await expect(getStatus(page).getByRole('status')).toHaveText(/Signal is back|Live/);
  });

  await walker.close();
});
