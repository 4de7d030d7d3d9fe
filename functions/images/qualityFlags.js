export const QUALITY_SAMPLE_SIDE_PX = 512;

const MIN_SHORT_SIDE_PX = 360;
// Measured on the brightest twentieth, so that a well-lit card on a dark table passes.
const HIGHLIGHT_FRACTION = 0.95;
const MIN_HIGHLIGHT_LUMINANCE = 80;
// Measured on the strongest edges, so that a sharp face before a soft background passes.
const EDGE_FRACTION = 0.9995;
const EDGE_WIDTH_PX = 8;
const MIN_SHARPNESS = 0.21;
// Luminance differences this small come from sensor noise and rounding.
const NOISE_LEVEL = 6;
const AXES = [
  { stepX: 1, stepY: 0 },
  { stepX: 0, stepY: 1 },
];

function getPercentile(byteValues, fraction) {
  const histogram = new Uint32Array(256);
  for (const value of byteValues) histogram[value] += 1;
  let remainingCount = byteValues.length * fraction;
  return histogram.findIndex((count) => (remainingCount -= count) <= 0);
}

function measureEdgeContrast(luminance, width, { stepX, stepY }, distancePx) {
  const offset = (stepY * width + stepX) * distancePx;
  const differences = new Uint8Array(luminance.length);
  for (let index = 0; index + offset < luminance.length; index += 1) {
    const isInsideRow = (index % width) + stepX * distancePx < width;
    if (isInsideRow) differences[index] = Math.abs(luminance[index + offset] - luminance[index]);
  }
  return getPercentile(differences, EDGE_FRACTION);
}

/** Returns the share of an edge's contrast that falls between adjacent pixels along `axis`; 0 without edges. */
const measureSharpness = (luminance, width, axis) =>
  measureEdgeContrast(luminance, width, axis, 1) /
  (measureEdgeContrast(luminance, width, axis, EDGE_WIDTH_PX) + NOISE_LEVEL);

/**
 * Returns any of 'dark', 'blurred' and 'tiny'.
 * @param {{ width: number, height: number }} size Of the stored image.
 * @param {{ data: Uint8Array, info: { width: number } }} sample Its luminance, at QUALITY_SAMPLE_SIDE_PX.
 */
export function listQualityFlags({ width, height }, { data, info }) {
  const isDark = getPercentile(data, HIGHLIGHT_FRACTION) < MIN_HIGHLIGHT_LUMINANCE;
  // Camera shake blurs one direction only. In a dark image, edges are too faint to judge.
  const isBlurred = !isDark && AXES.some((axis) => measureSharpness(data, info.width, axis) < MIN_SHARPNESS);
  const isTiny = Math.min(width, height) < MIN_SHORT_SIDE_PX;
  return [isDark && 'dark', isBlurred && 'blurred', isTiny && 'tiny'].filter(Boolean);
}
