const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const MILE_REGION_PATTERN = /-(US|GB|LR|MM)\b/;

const DEVICE_LOCALE = Intl.NumberFormat().resolvedOptions().locale;

/** "200 m" and "1.25 km", or "480 ft" and "0.78 mi" in regions that measure roads in miles. */
export function formatDistance(distanceM, locale = DEVICE_LOCALE) {
  const formatDecimal = (value) =>
    value.toLocaleString(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  if (MILE_REGION_PATTERN.test(locale)) {
    const miles = distanceM / METERS_PER_MILE;
    return miles < 0.1 ? `${Math.round(distanceM / METERS_PER_FOOT)} ft` : `${formatDecimal(miles)} mi`;
  }
  const meters = Math.round(distanceM);
  return meters < 1000 ? `${meters} m` : `${formatDecimal(distanceM / 1000)} km`;
}

const IMPERIAL_UNITS = [
  { symbol: 'ft', meters: METERS_PER_FOOT },
  { symbol: 'mi', meters: METERS_PER_MILE },
];
const METRIC_UNITS = [
  { symbol: 'm', meters: 1 },
  { symbol: 'km', meters: 1000 },
];

/** Returns the longest round distance within `maxDistanceM`, for a scale bar: `{ distanceM, label }`. */
export function getRoundDistance(maxDistanceM, locale = DEVICE_LOCALE) {
  const [smallUnit, largeUnit] = MILE_REGION_PATTERN.test(locale) ? IMPERIAL_UNITS : METRIC_UNITS;
  const { symbol, meters } = maxDistanceM >= largeUnit.meters ? largeUnit : smallUnit;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM / meters));
  const unitCount = magnitude * ([5, 2].find((factor) => factor * magnitude * meters <= maxDistanceM) ?? 1);
  return { distanceM: unitCount * meters, label: `${unitCount.toLocaleString(locale)} ${symbol}` };
}
