import { FITTED_VIEWPORT, MAX_SCALE, panViewport, zoomViewport } from '../../src/utils/imageViewport.js';

const FRAME = { width: 400, height: 200 };

test('zooming keeps the point under the focus in position', () => {
  const viewport = zoomViewport(FITTED_VIEWPORT, FRAME, { factor: 2, focus: { x: 300, y: 50 } });
  expect(viewport).toEqual({ scale: 2, x: -100, y: 50 });
});

test('panning stops at the edges', () => {
  expect(panViewport({ scale: 2, x: 0, y: 0 }, FRAME, { x: 900, y: -900 })).toEqual({
    scale: 2,
    x: 200,
    y: -100,
  });
});

test('the scale is limited, and zooming out fully recenters', () => {
  expect(zoomViewport(FITTED_VIEWPORT, FRAME, { factor: 100 }).scale).toBe(MAX_SCALE);
  const { scale, x, y } = zoomViewport({ scale: 4, x: 300, y: -80 }, FRAME, { factor: 0.01 });
  expect([scale, Math.hypot(x, y)]).toEqual([1, 0]);
});
