// A viewport is `{ scale, x, y }`: the zoom, and the offset of the image's center from the center of its frame.
import { clampValue } from './clampValue.js';

export const MAX_SCALE = 8;
export const FITTED_VIEWPORT = { scale: 1, x: 0, y: 0 };

/** Moves by `offset`, no further than the zoomed frame's edges. */
export function panViewport({ scale, x, y }, frame, offset) {
  const clampOffset = (value, side) => clampValue(value, (side * (1 - scale)) / 2, (side * (scale - 1)) / 2);
  return { scale, x: clampOffset(x + offset.x, frame.width), y: clampOffset(y + offset.y, frame.height) };
}

/** Zooms by `factor` around `focus`, a point in the frame that defaults to its center. */
export function zoomViewport(viewport, frame, { factor, focus }) {
  const scale = clampValue(viewport.scale * factor, 1, MAX_SCALE);
  const growth = scale / viewport.scale - 1;
  const focusX = focus ? focus.x - frame.width / 2 : 0;
  const focusY = focus ? focus.y - frame.height / 2 : 0;
  return panViewport({ ...viewport, scale }, frame, {
    x: (viewport.x - focusX) * growth,
    y: (viewport.y - focusY) * growth,
  });
}
