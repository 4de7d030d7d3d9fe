import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import * as z from 'zod';
import { normalizeCity } from '../city.js';
import { LIMITS } from '../limits.js';
import { SERVICE_KINDS, SERVICE_UNITS } from '../pricing.js';
import { contactDetailsSchema } from './account.js';
import { citySchema, createRequiredTextSchema } from './fields.js';
import { createPriceTextSchema } from './typedNumbers.js';

export const MAX_SLOTS_PER_DAY = LIMITS.availabilitySlots / 7;

const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z][\w+/-]{1,63}$/, { abort: true })
  .refine((timeZone) => !Number.isNaN(getTimezoneOffset(timeZone)), 'Choose a time zone.');

export const createProviderProfileInputSchema = z.strictObject({ timeZone: timeZoneSchema });

export const aboutFormSchema = z
  .object({
    bio: createRequiredTextSchema(LIMITS.bioLength, 'Tell owners a little about yourself.'),
    city: citySchema,
  })
  .transform((about) => ({ ...about, cityKey: normalizeCity(about.city) }));

export const includesStay = (serviceKinds) => serviceKinds.some((kind) => kind !== 'walk');

/** Validates only the prices of the selected `kinds`, and `homeDetails` only if a stay is among them. */
export function createServicesFormSchema(currency) {
  const priceSchema = createPriceTextSchema(currency);
  return z
    .looseObject({ kinds: z.array(z.enum(SERVICE_KINDS)) })
    .transform(({ kinds, prices, homeDetails }) => ({
      prices: Object.fromEntries(kinds.map((kind) => [kind, prices[kind]])),
      homeDetails: includesStay(kinds) ? homeDetails : null,
    }))
    .pipe(
      z.object({ prices: z.record(z.string(), priceSchema), homeDetails: contactDetailsSchema.nullable() }),
    )
    .transform(({ prices, homeDetails }) => {
      const serviceKinds = SERVICE_KINDS.filter((kind) => kind in prices);
      const services = serviceKinds.map((kind) => ({
        kind,
        priceMinor: prices[kind],
        unit: SERVICE_UNITS[kind],
      }));
      return { services, serviceKinds, homeDetails };
    });
}

const daySlotsSchema = z
  .array(z.object({ start: z.string(), end: z.string() }))
  .max(MAX_SLOTS_PER_DAY)
  .transform((slots) => [...slots].sort((left, right) => left.start.localeCompare(right.start)))
  .refine((slots) => slots.every(({ start, end }) => start < end), 'The end must be after the start.')
  .refine(
    (slots) => slots.every(({ start }, index) => index === 0 || start > slots[index - 1].end),
    'These hours overlap or touch. Join them into one.',
  );

/** `days` holds the slots of each weekday, from Sunday. */
export const scheduleFormSchema = z
  .object({ timeZone: timeZoneSchema, days: z.array(daySlotsSchema).length(7) })
  .transform(({ timeZone, days }) => ({
    timeZone,
    availability: days.flatMap((slots, weekday) => slots.map((slot) => ({ weekday, ...slot }))),
  }));
