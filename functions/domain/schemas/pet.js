import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { createOptionalTextSchema, createRequiredTextSchema, documentIdSchema } from './fields.js';
import { weightTextSchema } from './typedNumbers.js';

export const petFormSchema = z.object({
  name: createRequiredTextSchema(LIMITS.nameLength, 'Enter your pet’s name.'),
  species: z.enum(['dog', 'cat', 'other']),
  breed: createOptionalTextSchema(LIMITS.nameLength),
  weightKg: weightTextSchema,
  notes: createOptionalTextSchema(LIMITS.noteLength),
  photoUrl: z.string().nullable(),
});

export const deletePetInputSchema = z.strictObject({ petId: documentIdSchema });
