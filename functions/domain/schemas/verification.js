import * as z from 'zod';
import { IMAGE_PURPOSES } from '../images.js';
import { LIMITS } from '../limits.js';
import {
  calculateAge,
  CHECKLIST_ITEMS,
  MINIMUM_AGE_YEARS,
  REJECT_REASONS,
  REVOKE_REASONS,
} from '../verification.js';
import { createOptionalTextSchema, createRequiredTextSchema, documentIdSchema } from './fields.js';

// A legal name lists every given name, so it can be longer than a display name.
const LEGAL_NAME_LENGTH = 2 * LIMITS.nameLength;

const dateKeySchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d$/, 'Choose a month, day and year.')
  .pipe(z.iso.date({ error: 'That month doesn’t have that day.', abort: true }));

const createImageUrlSchema = (purpose) =>
  z.string().regex(new RegExp(`^${IMAGE_PURPOSES[purpose].directory}/[0-9a-f]{32}$`));

const createReasonSchema = (reasons) =>
  z.strictObject({
    reason: z.enum(reasons, 'Choose a reason.'),
    staffNote: createOptionalTextSchema(LIMITS.noteLength),
  });

/** The date rules that depend on the current date, `todayKey`. An ID is valid through its expiry date. */
export const createIdentityDatesSchema = (todayKey) =>
  z.object({
    birthDate: dateKeySchema.refine(
      (birthDate) => calculateAge(birthDate, todayKey) >= MINIMUM_AGE_YEARS,
      `You must be ${MINIMUM_AGE_YEARS} or over to offer pet care.`,
    ),
    idExpiryDate: dateKeySchema.refine(
      (idExpiryDate) => idExpiryDate >= todayKey,
      'This ID has expired. Use one that is still valid.',
    ),
  });

export const declaredDetailsSchema = z.strictObject({
  hasConsented: z.literal(true, 'We need your consent to check your ID.'),
  legalName: createRequiredTextSchema(LEGAL_NAME_LENGTH, 'Enter your name as it appears on your ID.'),
  birthDate: dateKeySchema,
  idExpiryDate: dateKeySchema,
  publicName: createRequiredTextSchema(LIMITS.nameLength, 'Enter the name that owners will see.'),
});

export const submissionIdInputSchema = z.strictObject({ submissionId: documentIdSchema });

export const submissionInputSchema = submissionIdInputSchema
  .extend({
    ...declaredDetailsSchema.shape,
    idImageUrl: createImageUrlSchema('identity'),
    selfieUrl: createImageUrlSchema('identity'),
    photoUrl: createImageUrlSchema('public').nullable(),
  })
  .refine(({ idImageUrl, selfieUrl }) => idImageUrl !== selfieUrl, { path: ['selfieUrl'] });

export const rejectionSchema = createReasonSchema(REJECT_REASONS);
export const revocationSchema = createReasonSchema(REVOKE_REASONS);

export const decisionInputSchema = z.discriminatedUnion('status', [
  submissionIdInputSchema.extend({
    status: z.literal('approved'),
    checklist: z
      .array(z.enum(CHECKLIST_ITEMS))
      .length(CHECKLIST_ITEMS.length)
      .refine((items) => new Set(items).size === items.length),
  }),
  submissionIdInputSchema.extend({ status: z.literal('rejected'), ...rejectionSchema.shape }),
]);

export const revocationInputSchema = submissionIdInputSchema.extend(revocationSchema.shape);
