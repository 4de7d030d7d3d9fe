import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { SERVICE_KINDS } from '../pricing.js';
import { contactDetailsSchema } from './account.js';
import { createOptionalTextSchema, documentIdSchema, epochMsSchema } from './fields.js';

/** What the owner enters besides the period. Only a walk has `pickupDetails`. */
export const bookingDetailsSchema = z.strictObject({
  petIds: z
    .array(documentIdSchema)
    .min(1, 'Choose at least one pet.')
    .max(LIMITS.petsPerBooking, `Choose up to ${LIMITS.petsPerBooking} pets.`)
    .refine((petIds) => new Set(petIds).size === petIds.length, 'Choose each pet once.'),
  note: createOptionalTextSchema(LIMITS.noteLength),
  pickupDetails: contactDetailsSchema.nullable(),
});

export const bookingRequestSchema = bookingDetailsSchema
  .extend({
    bookingId: documentIdSchema,
    providerId: documentIdSchema,
    kind: z.enum(SERVICE_KINDS),
    startMs: epochMsSchema,
    endMs: epochMsSchema,
    expectedPriceMinor: z.int().positive(),
  })
  .refine(({ kind, pickupDetails }) => kind !== 'walk' || pickupDetails !== null, {
    path: ['pickupDetails'],
    message: 'Enter the pickup address.',
  });
