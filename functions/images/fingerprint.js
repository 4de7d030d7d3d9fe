// A 256-bit perceptual hash: the signs of an image's lowest spatial frequencies. It survives resizing and
// re-encoding, and is far too coarse to show a face or text.

export const FINGERPRINT_SIDE_PX = 64;

const FREQUENCY_COUNT = 16;
const BAND_COUNT = 10;
const BAND_HEX_LENGTH = 6;
const MAX_MATCH_DISTANCE = 12;

const COSINES = Array.from({ length: FREQUENCY_COUNT }, (_, frequency) =>
  Array.from({ length: FINGERPRINT_SIDE_PX }, (__, index) =>
    Math.cos((Math.PI * (frequency + 1) * (index + 0.5)) / FINGERPRINT_SIDE_PX),
  ),
);

const calculateCosineTransform = (values) =>
  COSINES.map((cosines) => cosines.reduce((sum, cosine, index) => sum + cosine * values[index], 0));

/** Returns 64 hex digits for `luminance`, a square of FINGERPRINT_SIDE_PX. */
export function calculateFingerprint(luminance) {
  const rows = Array.from({ length: FINGERPRINT_SIDE_PX }, (_, rowIndex) =>
    calculateCosineTransform(luminance.subarray(rowIndex * FINGERPRINT_SIDE_PX)),
  );
  const bits = COSINES.flatMap((_, frequency) => calculateCosineTransform(rows.map((row) => row[frequency])))
    .map((coefficient) => (coefficient > 0 ? '1' : '0'))
    .join('');
  return BigInt(`0b${bits}`)
    .toString(16)
    .padStart(bits.length / 4, '0');
}

/** Returns index keys. Two fingerprints that differ in fewer than BAND_COUNT bits share at least one. */
export const listFingerprintBands = (fingerprint) =>
  Array.from(
    { length: BAND_COUNT },
    (_, index) => `${index}:${fingerprint.slice(index * BAND_HEX_LENGTH, (index + 1) * BAND_HEX_LENGTH)}`,
  );

export function isSameImage(leftFingerprint, rightFingerprint) {
  const differingBits = BigInt(`0x${leftFingerprint}`) ^ BigInt(`0x${rightFingerprint}`);
  return differingBits.toString(2).replaceAll('0', '').length <= MAX_MATCH_DISTANCE;
}
