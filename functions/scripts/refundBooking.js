// Runs with Application Default Credentials and the environment variable STRIPE_SECRET_KEY.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { createContext } from '../createContext.js';
import { documentIdSchema } from '../domain/schemas/fields.js';
import { requireSetting } from '../domain/settings.js';
import { refundBooking } from '../payments/refundBooking.js';
import { createStripeGateway } from '../payments/stripeGateway.js';

const USAGE = 'Usage: node functions/scripts/refundBooking.js <booking id> --project <project id>';

try {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const { data: bookingId } = documentIdSchema.safeParse(positionals[0]);
  if (positionals.length !== 1 || !bookingId || !values.project) throw new Error(USAGE);
  const secretKey = requireSetting('STRIPE_SECRET_KEY', process.env.STRIPE_SECRET_KEY);
  const context = createContext(initializeApp({ projectId: values.project }), {
    paymentGateway: createStripeGateway({ secretKey }),
  });
  if (!(await refundBooking(context, bookingId))) {
    throw new Error('The refund is recorded but incomplete; processDueBookings retries it');
  }
  console.log(`bookingId=${bookingId} is refunded`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
