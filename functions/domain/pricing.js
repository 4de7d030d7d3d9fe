import { millisecondsInMinute } from 'date-fns/constants';
import { countNights } from './zonedTime.js';

export const FEE_PERCENT = 15;
export const WALK_BLOCK_MINUTES = 30;
export const SERVICE_UNITS = { walk: 'per_walk_30min', boarding: 'per_night', daycare: 'per_day' };
export const SERVICE_KINDS = Object.keys(SERVICE_UNITS);
export const STAY_KINDS = ['boarding', 'daycare'];

const UNIT_COUNTERS = {
  walk: ({ start, end }) => Math.ceil((end - start) / (WALK_BLOCK_MINUTES * millisecondsInMinute)),
  boarding: countNights,
  daycare: (period) => countNights(period) + 1,
};

export const countUnits = (period) => UNIT_COUNTERS[period.kind](period);

/** Returns the fee, rounded half up, and the provider's net amount for `priceMinor`. */
export function splitPrice(priceMinor) {
  const feeMinor = Math.floor((priceMinor * FEE_PERCENT + 50) / 100);
  return { feeMinor, netMinor: priceMinor - feeMinor };
}

/** Prices one booking. `start` and `end` are Dates; `timeZone` is the provider's IANA zone. */
export function calculatePrice({ kind, unitPriceMinor, start, end, timeZone }) {
  if (!SERVICE_KINDS.includes(kind)) {
    throw new RangeError(`kind must be one of ${SERVICE_KINDS.join(', ')}; received ${kind}`);
  }
  if (!Number.isSafeInteger(unitPriceMinor) || unitPriceMinor <= 0) {
    throw new RangeError(`unitPriceMinor must be a positive integer; received ${unitPriceMinor}`);
  }
  if (!(end > start)) throw new RangeError(`end must be after start; received start=${start}, end=${end}`);
  const unitCount = countUnits({ kind, start, end, timeZone });
  if (unitCount === 0) {
    throw new RangeError(`boarding must span a night in ${timeZone}; received start=${start}, end=${end}`);
  }
  const priceMinor = unitPriceMinor * unitCount;
  return { unitCount, priceMinor, ...splitPrice(priceMinor) };
}
