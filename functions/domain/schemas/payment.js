import * as z from 'zod';

/** The id of the Stripe PaymentMethod that the app's card entry created. */
export const paymentMethodIdSchema = z.string().regex(/^pm_\w{1,250}$/);
