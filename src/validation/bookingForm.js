import * as z from 'zod';
import { quoteSelection } from '../../functions/domain/periodSelection.js';
import { bookingDetailsSchema } from '../../functions/domain/schemas/booking.js';

/** Returns the schema of the Booking form: a period `selection` plus the fields of `bookingDetailsSchema`. */
export const createBookingFormSchema = (provider, pets, now) =>
  z.preprocess(
    ({ criteriaKey, ...values }) => ({
      ...values,
      // A draft can name a deleted pet, and keeps the pickup address while a stay is selected.
      petIds: values.petIds.filter((petId) => pets.some(({ id }) => id === petId)),
      pickupDetails: values.selection.kind === 'walk' ? values.pickupDetails : null,
    }),
    bookingDetailsSchema.extend({
      selection: z.any().refine((selection) => !quoteSelection(provider, selection, now).errorCode),
    }),
  );

/**
 * Converts the form's parsed `values` and their `quote` to fields of `bookingRequestSchema`. `bookingId`
 * includes the period: a retry names the same booking, and a draft that outlived its booking can make another.
 */
export function createRequestFields({ requestId, values: { selection, ...details }, quote }) {
  const period = { kind: quote.kind, startMs: quote.start.getTime(), endMs: quote.end.getTime() };
  const bookingId = [requestId, period.kind, period.startMs.toString(36), period.endMs.toString(36)].join(
    '-',
  );
  return { ...details, ...period, bookingId };
}
