import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { citySchema, createOptionalTextSchema, createRequiredTextSchema } from './fields.js';

const MIN_PHONE_DIGIT_COUNT = 5;

export const userProfileSchema = z.strictObject({
  displayName: createRequiredTextSchema(LIMITS.nameLength, 'Enter your name.'),
  city: citySchema,
});

export const contactDetailsSchema = z.strictObject({
  address: createRequiredTextSchema(LIMITS.addressLength, 'Enter the address.'),
  entryNotes: createOptionalTextSchema(LIMITS.noteLength),
  phone: createOptionalTextSchema(LIMITS.phoneLength).refine(
    (phone) => !phone || (phone.match(/\p{Nd}/gu) ?? []).length >= MIN_PHONE_DIGIT_COUNT,
    'Enter a full phone number, or leave this empty.',
  ),
});
