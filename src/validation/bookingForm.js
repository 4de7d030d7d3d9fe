import * as z from 'zod';
import { quoteSelection } from '../../functions/domain/periodSelection.js';
import { bookingDetailsSchema } from '../../functions/domain/schemas/booking.js';

/** Returns the schema of the Booking form: a period `selection` plus the fields of `bookingDetailsSchema`. */
export const createBookingFormSchema = (provider, pets, now) =>
  z.preprocess(
    (values) => ({
      ...values,
      // A draft can name a deleted pet, and keeps the pickup address while a stay is selected.
      petIds: values.petIds.filter((petId) => pets.some(({ id }) => id === petId)),
      pickupDetails: values.selection.kind === 'walk' ? values.pickupDetails : null,
    }),
    bookingDetailsSchema.extend({
      selection: z.any().refine((selection) => !quoteSelection(provider, selection, now).errorCode),
    }),
  );
