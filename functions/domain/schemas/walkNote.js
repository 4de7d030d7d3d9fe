import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { createOptionalTextSchema, documentIdSchema } from './fields.js';

export const walkNoteSchema = z.strictObject({ note: createOptionalTextSchema(LIMITS.noteLength) });

export const saveWalkNoteSchema = walkNoteSchema.extend({ bookingId: documentIdSchema });
