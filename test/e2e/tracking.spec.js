import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { getActiveWalkPath, getBookingPath, getLiveWalkPath } from '../../functions/domain/links.js';
import { getDocument, listDocuments } from '../../functions/middleware/documents.js';
import { auditScreen, expect, getButton, getShownText, test } from '../support/e2eFixtures.js';
import {
  advanceWalk,
  getNotification,
  setScreenLocked,
  startWalk,
  toggleSimulator,
  walkDistance,
} from '../support/simulatedWalker.js';

const METRIC_CONTEXT = { locale: 'en-CA' };
const SHARING_TITLE = 'Your location is being shared';

const getPointsReference = ({ db }, booking) => db.collection(`walkSessions/${booking.id}/points`);
const listPoints = (server, booking) => listDocuments(getPointsReference(server, booking));
const readSession = ({ db }, booking) => getDocument(db.doc(`walkSessions/${booking.id}`));
const getSummaryHeading = (page) => page.getByRole('heading', { name: 'Walk summary' });

/** `page` is the provider's, on Active walk; `ownerPage` shows Live walk. */
async function startWatchedWalk(openApp, server) {
  const { booking, owner, provider } = await seedBooking(server);
  const [ownerPage, page] = await Promise.all([
    openApp(owner, getLiveWalkPath(booking.id), METRIC_CONTEXT),
    openApp(provider, getBookingPath(booking.id), METRIC_CONTEXT),
  ]);
  await startWalk(page);
  return { booking, ownerPage, page };
}

async function readDistanceM(page) {
  const label = await page.getByRole('group', { name: /^Distance: \d+ m$/ }).getAttribute('aria-label');
  return Number(/\d+/.exec(label)[0]);
}

async function backdateReceipts(server, booking, minuteCount) {
  const batch = server.db.batch();
  for (const { id, receivedAt } of await listPoints(server, booking)) {
    batch.update(getPointsReference(server, booking).doc(id), {
      receivedAt: subMinutes(receivedAt, minuteCount),
    });
  }
  await batch.commit();
}

async function chooseSetting(page, name) {
  await getButton(page, 'Open Settings').click();
  await page.getByRole('radio', { name, exact: true }).click();
  await getButton(page, 'Back to Amblepaw').click();
}

test('acceptance 6: Start Walk is disabled 30 min before the start, and later needs every permission', async ({
  openApp,
  server,
}) => {
  const { booking, provider } = await seedBooking(server, { start: addMinutes(new Date(), 30) });
  const page = await openApp(provider, getBookingPath(booking.id));
  await expect(getButton(page, 'Start Walk')).toBeDisabled();
  await expect(page.getByText('Available 15 min before start', { exact: true })).toBeVisible();
  await auditScreen(page, 'start-walk-early');

  await server.db.doc(`bookings/${booking.id}`).update({ start: addMinutes(new Date(), 14) });
  await getButton(page, 'Start Walk').click();
  await expect(page.getByRole('dialog')).toContainText('Only you and Alex Morgan can see the route');
  await auditScreen(page, 'start-walk-disclosure');
  await getButton(page, 'Share and start').click();
  await getButton(page, 'Don’t allow').click();
  await expect(page.getByRole('dialog', { name: 'Allow location', exact: true })).toBeVisible();
  await auditScreen(page, 'start-walk-permission');
  for (const [settingName, dialogName] of [
    ['Never', 'Location is blocked'],
    ['Location off', 'Turn on location'],
    ['Approximate', 'Turn on precise location'],
    ['While in use', 'Allow location all the time'],
    ['Off', 'Allow location all the time'],
    ['All the time', 'Turn on notifications'],
  ]) {
    await chooseSetting(page, settingName);
    await expect(page.getByRole('dialog', { name: dialogName })).toBeVisible();
  }
  await chooseSetting(page, 'On');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getNotification(page, SHARING_TITLE)).toHaveCount(0);
  expect(await readSession(server, booking)).toBeNull();
});

test('acceptance 7: the route grows by 200 m while the walker’s screen is locked', async ({
  openApp,
  server,
}) => {
  const { ownerPage, page } = await startWatchedWalk(openApp, server);
  await setScreenLocked(page, true);
  await walkDistance(page, 100);
  await expect.poll(() => readDistanceM(ownerPage)).toBeGreaterThanOrEqual(90);
  const routeLine = ownerPage.getByTestId('route-line').first();
  const halfwayPath = await routeLine.getAttribute('d');
  await walkDistance(page, 100);
  await expect.poll(() => readDistanceM(ownerPage)).toBeGreaterThanOrEqual(180);
  expect(await readDistanceM(ownerPage)).toBeLessThanOrEqual(220);
  // The line is animated, so it lags behind the distance.
  await expect
    .poll(async () => (await routeLine.getAttribute('d')).length)
    .toBeGreaterThan(halfwayPath.length);
  await expect(
    getNotification(page, /location is being shared. Walking Biscuit · \d{2,} m · \d min/),
  ).toBeVisible();

  await setScreenLocked(page, false);
  await getButton(page, 'Poo, 0 marked').click();
  await expect(ownerPage.getByRole('group', { name: 'Poo: 1' })).toBeVisible();
  await expect(page.getByText('Owner’s map is up to date')).toBeVisible();
  await auditScreen(page, 'active-walk');

  await toggleSimulator(page, 'Deny permission');
  await expect(ownerPage.getByTestId('walk-status')).toContainText('Location access is off');
  await expect(getNotification(page, SHARING_TITLE)).toHaveCount(0);
  await auditScreen(page, 'active-walk-revoked');
  await getButton(page, 'Resume tracking').click();
  await chooseSetting(page, 'All the time');

  await getButton(page, 'Go back').click();
  await auditScreen(page, 'walk-banner');
  await page.getByRole('button', { name: /^Walking Biscuit. Sharing your location/ }).click();
  await expect(getButton(page, 'End Walk')).toBeVisible();
  await getButton(page, 'Go back').click();
  await getNotification(page, SHARING_TITLE).click();
  await expect(getButton(page, 'End Walk')).toBeVisible();
});

test('acceptance 8: End Walk stops sharing and completes the booking, also after a restart', async ({
  openApp,
  server,
}) => {
  const { booking, ownerPage, page } = await startWatchedWalk(openApp, server);
  await getButton(page, 'Pee, 0 marked').click();
  await getButton(page, 'Pee, 1 marked').click();
  await walkDistance(page, 60);
  await expect.poll(() => readDistanceM(ownerPage)).toBeGreaterThanOrEqual(50);
  await page.reload();
  await expect(getButton(page, 'Pee, 2 marked')).toBeVisible();
  await expect(getNotification(page, SHARING_TITLE)).toBeVisible();

  await getButton(page, 'End Walk').click();
  await expect(getNotification(page, SHARING_TITLE)).toHaveCount(0);
  await expect(getSummaryHeading(page)).toBeVisible();
  await expect
    .poll(async () => (await getDocument(server.db.doc(`bookings/${booking.id}`))).status)
    .toBe('completed');
  expect(await page.evaluate(() => window.simulatorStore.getState().isTaskRegistered)).toBe(false);
  const finalPoints = await listPoints(server, booking);
  await advanceWalk(page, 60_000);
  await ownerPage.getByRole('button', { name: /summary$/ }).click();
  await expect(getSummaryHeading(ownerPage)).toBeVisible();
  const distanceM = Math.round((await readSession(server, booking)).distanceM);
  expect([await readDistanceM(page), await readDistanceM(ownerPage)]).toEqual([distanceM, distanceM]);
  expect(await listPoints(server, booking)).toEqual(finalPoints);
});

test('acceptance 9: after 2 min offline the owner sees the lost signal, then the route with no gap', async ({
  openApp,
  server,
}) => {
  const { booking, ownerPage, page } = await startWatchedWalk(openApp, server);
  await walkDistance(page, 30);
  await expect.poll(() => readDistanceM(ownerPage)).toBeGreaterThanOrEqual(20);

  await toggleSimulator(page, 'Go offline');
  await advanceWalk(page, 120_000);
  await expect(page.getByText(/^\d{2} points waiting/)).toBeVisible();
  await expect(page.getByText('Still recording the route')).toBeVisible();
  await getButton(page, 'Water, 0 marked').click();
  await auditScreen(page, 'active-walk-offline');
  await backdateReceipts(server, booking, 2);
  await expect(getShownText(ownerPage, /^Signal lost since/)).toBeVisible();
  expect(await readDistanceM(ownerPage)).toBeLessThan(50);

  await toggleSimulator(page, 'Go offline');
  await expect.poll(() => readDistanceM(ownerPage)).toBeGreaterThanOrEqual(180);
  await expect(getShownText(ownerPage, /^Signal lost since/)).toHaveCount(0);
  await expect(ownerPage.getByTestId('route-gap')).toHaveCount(0);
  await expect(ownerPage.getByRole('group', { name: 'Water: 1' })).toBeVisible();
  await expect(page.getByText('Owner’s map is up to date')).toBeVisible();
  const seqs = (await listPoints(server, booking)).map(({ seq }) => seq);
  expect(seqs).toEqual([...seqs.keys()]);

  await page.context().setOffline(true);
  await getButton(page, 'End Walk').click();
  await expect(getSummaryHeading(page)).toBeVisible();
  await expect(getNotification(page, SHARING_TITLE)).toHaveCount(0);
  expect(await readSession(server, booking)).toMatchObject({ state: 'active' });
  await getButton(page, 'Go back').click();
  const uploadBanner = page.getByRole('button', { name: /^Your last walk is still uploading/ });
  await expect(uploadBanner).toBeVisible();
  await expect(getShownText(page, 'You ended this walk')).toBeVisible();
  await auditScreen(page, 'walk-banner-unsent');
  await page.context().setOffline(false);
  await expect(uploadBanner).toHaveCount(0);
  await expect.poll(async () => (await readSession(server, booking)).state).toBe('ended');
});

test('a walk can be ended after a restart while Auth is stalled', async ({ openApp, server }) => {
  const { booking, provider } = await seedBooking(server);
  const page = await openApp(provider, getBookingPath(booking.id));
  await startWalk(page);
  await page.route('**/accounts:lookup*', () => {});
  await page.reload();
  await expect(page.getByText('while Amblepaw connects')).toBeVisible();
  await expect(getNotification(page, SHARING_TITLE)).toBeVisible();
  await getButton(page, 'End Walk').click();
  await expect(getNotification(page, SHARING_TITLE)).toHaveCount(0);
});

test('a walk is ended from another device, and the offline phone’s points still reach the route', async ({
  openApp,
  server,
}) => {
  const { booking, provider } = await seedBooking(server);
  const page = await openApp(provider, getBookingPath(booking.id));
  await startWalk(page);
  await toggleSimulator(page, 'Go offline');
  const otherPage = await openApp(provider, getActiveWalkPath(booking.id));
  await expect(otherPage.getByText('Started on another phone')).toBeVisible();
  await expect(getNotification(otherPage, SHARING_TITLE)).toHaveCount(0);
  await auditScreen(otherPage, 'active-walk-other-device');
  await expect(page.getByText(/^\d+ points? waiting/)).toBeVisible();
  await getButton(page, 'Pee, 0 marked').click();
  await getButton(otherPage, 'End Walk').click();
  await expect(getSummaryHeading(otherPage)).toBeVisible();
  const pointCount = (await listPoints(server, booking)).length;

  await toggleSimulator(page, 'Go offline');
  await expect(getSummaryHeading(page)).toBeVisible();
  await expect(getNotification(page, SHARING_TITLE)).toHaveCount(0);
  await expect
    .poll(async () => (await readSession(server, booking)).summary.events)
    .toMatchObject([{ type: 'pee' }]);
  expect((await listPoints(server, booking)).length).toBeGreaterThan(pointCount);
});
