import { createSamplePoint } from '../../dev/seed/sampleRoute.js';
import { seedWalkRecords } from '../../dev/seed/seedWalk.js';
import { getDistanceM } from '../../functions/domain/geo.js';
import { auditScreen, expect, getButton, test } from '../support/e2eFixtures.js';
import { getCenterPoint, getFigure, getShownElement, seedStartedWalk } from '../support/liveWalk.js';

// On Taveuni, 150 m west of the 180th meridian.
const ORIGIN = { lat: -16.8, lng: 179.9986 };

async function getMetersPerPixel(page) {
  const scaleBar = getShownElement(page, 'scale-bar');
  return scaleBar.evaluate((element) => Number.parseInt(element.textContent, 10) / element.offsetWidth);
}

async function pinchMap(page, { x, y }, spans) {
  const session = await page.context().newCDPSession(page);
  for (const [index, span] of spans.entries()) {
    const touchPoints = [
      { x: x - span / 2, y },
      { x: x + span / 2, y },
    ];
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the map follows a walk across the 180th meridian and yields to gestures', async ({
  server,
  openApp,
}) => {
  const { booking, owner, session, points } = await seedStartedWalk(server, {
    elapsedMinutes: 16,
    origin: ORIGIN,
  });
  const page = await openApp(owner, '/', { locale: 'en-NZ', hasTouch: true });
  const getPositionPoint = () => getCenterPoint(getShownElement(page, 'marker-position'));

  async function appendPoints(pointCount) {
    const distanceText = await getFigure(page, 'Distance').textContent();
    const records = Array.from({ length: pointCount }, (_, index) =>
      createSamplePoint(points.length + index, { startedAt: session.startedAt, origin: ORIGIN }),
    );
    points.push(...records);
    await seedWalkRecords(server, { bookingId: booking.id, collectionName: 'points', records });
    await expect(getFigure(page, 'Distance')).not.toHaveText(distanceText);
  }

  await test.step('Home leads to the running walk', async () => {
    const tile = page.getByRole('button', { name: /Biscuit is on a walk with Sam Rivera 8\d\d m/ });
    await expect(tile).toBeVisible();
    await auditScreen(page, 'home-live-walk');
    await tile.click();
    await expect(getShownElement(page, 'marker-water')).toBeAttached();
    await expect(getShownElement(page, 'accuracy-circle')).toBeVisible();
    await auditScreen(page, 'live-walk');
  });

  const center = await getPositionPoint();

  await test.step('a drag ends follow mode and Recenter resumes it', async () => {
    await page.mouse.move(100, 300);
    await page.mouse.down();
    await page.mouse.move(200, 360, { steps: 10 });
    await page.mouse.up();
    await expect.poll(async () => (await getPositionPoint()).x).toBeGreaterThan(center.x + 70);
    const startPoint = await getCenterPoint(getShownElement(page, 'marker-start'));
    await appendPoints(4);
    await expect(getButton(page, 'Recenter')).toHaveAttribute('aria-pressed', 'false');
    expect(await getCenterPoint(getShownElement(page, 'marker-start'))).toEqual(startPoint);

    await getButton(page, 'Recenter').click();
    await appendPoints(4);
    await expect.poll(getPositionPoint).toEqual(center);
  });

  await test.step('the wheel and a pinch change the scale', async () => {
    const initialScale = await getMetersPerPixel(page);
    await page.mouse.move(center.x, center.y);
    await page.mouse.wheel(0, 300);
    await expect.poll(async () => (await getMetersPerPixel(page)) / initialScale).toBeCloseTo(2, 1);
    await pinchMap(page, center, [40, 60, 80, 100, 140, 180, 240, 300]);
    await expect.poll(() => getMetersPerPixel(page)).toBeLessThan(initialScale);
  });

  await test.step('Show whole route fits the route at the scale that the bar states', async () => {
    await getButton(page, 'Show whole route').click();
    await expect(getShownElement(page, 'marker-start')).toBeInViewport({ ratio: 1 });
    await expect(async () => {
      const [start, position] = [
        await getCenterPoint(getShownElement(page, 'marker-start')),
        await getPositionPoint(),
      ];
      const drawnDistanceM =
        Math.hypot(position.x - start.x, position.y - start.y) * (await getMetersPerPixel(page));
      expect(drawnDistanceM / getDistanceM(points[0], points.at(-1))).toBeCloseTo(1, 1);
      expect(position.x).toBeGreaterThan(start.x + 200);
    }).toPass();
    await auditScreen(page, 'live-walk-overview');
  });

  await test.step('on a wide window the map also extends behind the card', async () => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await expect(async () => {
      const { x, width } = await getShownElement(page, 'route-map').locator('svg').first().boundingBox();
      expect(x).toBeLessThanOrEqual(0);
      expect(x + width).toBeGreaterThanOrEqual(1280);
    }).toPass();
  });
});
