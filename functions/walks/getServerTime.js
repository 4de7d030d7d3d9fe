import { emptyInputSchema } from '../domain/schemas/fields.js';
import { defineCallable } from '../middleware/definitions.js';

export const getServerTime = defineCallable({
  role: 'authenticated',
  schema: emptyInputSchema,
  handler: async ({ getNow }) => ({ nowMs: getNow().getTime() }),
});
