// Booking criteria prefill the Booking form. They travel as route params, so that they survive a reload.
import { millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod';
import { LIMITS } from '../../functions/domain/limits.js';
import { SERVICE_KINDS } from '../../functions/domain/pricing.js';
import { getTimeOfDay } from '../../functions/domain/zonedTime.js';

// A link can hold anything; an invalid param is ignored.
const createParamSchema = (schema) => schema.optional().catch(undefined);

const paramsSchema = z.object({
  kind: createParamSchema(z.enum(SERVICE_KINDS)),
  startDate: createParamSchema(z.iso.date().startsWith('2')),
  endDate: createParamSchema(z.iso.date().startsWith('2')),
  startTime: createParamSchema(z.iso.time({ precision: -1 })),
  endTime: createParamSchema(z.iso.time({ precision: -1 })),
  durationMinutes: createParamSchema(
    z.coerce
      .number()
      .int()
      .positive()
      .max(LIMITS.walkHours * 60),
  ),
  petIds: createParamSchema(z.string().transform((text) => text.split(','))),
});

const listPresentEntries = (object) => Object.entries(object).filter(([, value]) => value && String(value));

export const createCriteriaParams = (criteria) =>
  Object.fromEntries(listPresentEntries(criteria).map(([name, value]) => [name, String(value)]));

/** Returns the valid criteria in `params`; a missing one has no key. */
export function parseCriteriaParams(params) {
  const criteria = paramsSchema.parse(params);
  return Object.fromEntries(
    listPresentEntries({ ...criteria, endDate: criteria.startDate && criteria.endDate }),
  );
}

/** Returns the criteria that repeat `booking` on another date. */
export function getRepeatCriteria({ kind, start, end, timeZone, petIds }) {
  const criteria = { kind, petIds, startTime: getTimeOfDay(start, timeZone) };
  return kind === 'walk'
    ? { ...criteria, durationMinutes: (end - start) / millisecondsInMinute }
    : { ...criteria, endTime: getTimeOfDay(end, timeZone) };
}

/** Returns the ids in `petIds` that are among `pets`. Without any: the dogs for a walk, else all pets. */
export function selectPetIds(pets, { kind, petIds }) {
  const candidateLists = [
    pets.filter(({ id }) => petIds?.includes(id)),
    pets.filter(({ species }) => kind === 'walk' && species === 'dog'),
  ];
  const selectedPets = candidateLists.find((list) => list.length > 0) ?? pets;
  return selectedPets.slice(0, LIMITS.petsPerBooking).map(({ id }) => id);
}
