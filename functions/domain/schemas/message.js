import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { createRequiredTextSchema } from './fields.js';

export const messageSchema = z.strictObject({
  text: createRequiredTextSchema(LIMITS.messageLength, 'Type a message.'),
});
