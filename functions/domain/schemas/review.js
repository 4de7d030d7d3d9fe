import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { STAR_VALUES } from '../reviews.js';
import { createOptionalTextSchema, documentIdSchema } from './fields.js';

export const reviewSchema = z.strictObject({
  stars: z.literal(STAR_VALUES, 'Choose from 1 to 5 stars.'),
  text: createOptionalTextSchema(LIMITS.reviewLength),
});

export const submitReviewInputSchema = reviewSchema.extend({ bookingId: documentIdSchema });
