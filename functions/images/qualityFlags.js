export const QUALITY_SAMPLE_SIDE_PX = 512;

const MIN_SHORT_SIDE_PX = 360;
// Measured on the brightest twentieth, so that a well-lit card on a dark table passes.
const HIGHLIGHT_FRACTION = 0.95;
const MIN_HIGHLIGHT_LUMINANCE = 80;
// Measured on the strongest edges, so that a sharp face before a soft background passes.
const EDGE_FRACTION = 0.998;
const MIN_SHARPNESS = 0.4;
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

/**
 * Returns the ratio of the second to the first difference of luminance along one axis.
 * It falls as edges widen, whatever their contrast, and is 0 for an image without edges.
 */
function measureSharpness(luminance, width, { stepX, stepY }) {
  const stride = stepY * width + stepX;
  const slopes = new Uint8ClampedArray(luminance.length);
  const curvatures = new Uint8ClampedArray(luminance.length);
  for (let index = stride; index < luminance.length - stride; index += 1) {
    const columnIndex = index % width;
    if (columnIndex < stepX || columnIndex >= width - stepX) continue;
    const slope = luminance[index + stride] - luminance[index];
    slopes[index] = Math.abs(slope);
    curvatures[index] = Math.abs(slope - (luminance[index] - luminance[index - stride]));
  }
  const edgeSlope = getPercentile(slopes, EDGE_FRACTION);
  return getPercentile(curvatures, EDGE_FRACTION) / (edgeSlope + NOISE_LEVEL);
}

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
