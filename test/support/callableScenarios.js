// A valid call of every callable, for the callable matrix and the callable benchmark.
import { subMilliseconds } from 'date-fns/subMilliseconds';
import sharp from 'sharp';
import { POINT_INTERVAL_MS } from '../../dev/seed/sampleRoute.js';
import { seedPet, seedProvider, seedUser } from '../../dev/seed/seedAccounts.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { seedPayoutAccount } from '../../dev/seed/seedPayment.js';
import { seedSubmission, seedSubmissionInput } from '../../dev/seed/seedSubmission.js';
import { seedWalk } from '../../dev/seed/seedWalk.js';
import { createPaymentMethodId } from '../../dev/testCards.js';
import { CHECKLIST_ITEMS } from '../../functions/domain/verification.js';
import { seedBookingRequest } from './bookingRequests.js';

const seedRecords = (count, seed) => Promise.all(Array.from({ length: count }, seed));
const seedApplicant = (context) => seedProvider(context, { profile: { verification: 'none' } });

async function seedWalkBooking(context, { pointCount, ...options }) {
  const start = subMilliseconds(context.getNow(), pointCount * POINT_INTERVAL_MS);
  const seeded = await seedBooking(context, { start, end: context.getNow(), ...options });
  const walk = seeded.booking.startedAt && (await seedWalk(context, { booking: seeded.booking, pointCount }));
  return { ...seeded, ...walk };
}

const createUserScenario = (input = {}) => ({
  seed: async (context) => ({ caller: await seedUser(context), input }),
});

function createBookingScenario({ party, status, bookingFields, input, ...scenario }) {
  return {
    ...scenario,
    async seed(context, { size = 1, state = status }) {
      const owner = await seedProvider(context);
      const pets = await seedRecords(size, () => seedPet(context, { owner }));
      const { booking, provider } = await seedBooking(context, {
        owner,
        pets,
        status: state,
        ...(state === status && bookingFields),
      });
      const [caller, otherParty] = party === 'owner' ? [owner, provider] : [provider, owner];
      return {
        caller,
        otherParty: party !== 'either' && otherParty,
        input: { bookingId: booking.id, ...input },
      };
    },
  };
}

function createWalkScenario({ status, createInput, ...scenario }) {
  return {
    requiredRole: 'provider',
    ...scenario,
    async seed(context, { size = 3, state = status }) {
      const walk = await seedWalkBooking(context, {
        status: state,
        pointCount: size,
        owner: await seedProvider(context),
      });
      return {
        caller: walk.provider,
        otherParty: walk.owner,
        input: { bookingId: walk.booking.id, ...createInput?.(walk) },
      };
    },
  };
}

function createSubmissionScenario({ status, input, ...scenario }) {
  return {
    requiredRole: 'verifier',
    ...scenario,
    async seed(context, { size = 0, state = status }) {
      const caller = await seedUser(context, { isVerifier: true });
      const provider = await seedProvider(context, { isVerifier: true, profile: { verification: 'none' } });
      const { id: submissionId } = await seedSubmission(context, {
        provider,
        status: state,
        verifier: caller,
      });
      await seedRecords(size, () => seedBooking(context, { provider }));
      return { caller, otherParty: provider, input: { submissionId, ...input } };
    },
  };
}

const PAYOUT_SCENARIO = {
  requiredRole: 'provider',
  usualSize: [1, 'payouts'],
  async seed(context, { size = 1 }) {
    const provider = await seedProvider(context);
    await seedRecords(size, () => seedBooking(context, { provider, status: 'completed' }));
    await seedPayoutAccount(context, provider);
    return { caller: provider, input: {} };
  },
};

const PET_COUNT = [2, 'pets'];
const POINT_COUNT = [360, 'points'];
const PROVIDER_ACTION = { party: 'provider', requiredRole: 'provider', wrongState: 'cancelled' };
const STAY = {
  kind: 'boarding',
  get start() {
    return new Date();
  },
};

/**
 * `seed(context, { size, state })` returns `{ caller, input }` and, where the call concerns a second user who
 * holds the required role but may not make it, that `otherParty`. A `state` of `wrongState` makes the call
 * invalid. `usualSize` marks a callable that calls Stripe or whose work depends on a size, and names its unit.
 */
export const CALLABLE_SCENARIOS = {
  getServerTime: createUserScenario(),
  previewAccountDeletion: createUserScenario(),
  createProviderProfile: createUserScenario({ timeZone: 'Europe/Oslo' }),
  createAccount: {
    async seed(context) {
      const caller = await seedUser(context);
      await context.db.doc(`users/${caller.id}`).delete();
      return { caller, input: { displayName: 'Alex', city: 'Oslo' } };
    },
  },
  deleteAccount: {
    wrongState: 'in_progress',
    usualSize: [2, 'walks'],
    async seed(context, { size = 1, state = 'completed' }) {
      const owner = await seedUser(context);
      await seedRecords(size, () => seedWalkBooking(context, { owner, status: state, pointCount: 120 }));
      return { caller: owner, input: { acknowledgedEarningsMinor: 0 } };
    },
  },
  deletePet: {
    wrongState: 'accepted',
    async seed(context, { state = 'cancelled' }) {
      const { owner, provider, pets } = await seedBooking(context, { status: state });
      return { caller: owner, otherParty: provider, input: { petId: pets[0].id } };
    },
  },
  requestBooking: {
    wrongState: 'pending',
    usualSize: PET_COUNT,
    async seed(context, { size = 1, state = 'approved' }) {
      const { owner, provider, input } = await seedBookingRequest(context, {
        profile: { verification: state },
      });
      const pets = await seedRecords(size, () => seedPet(context, { owner }));
      return { caller: owner, otherParty: provider, input: { ...input, petIds: pets.map(({ id }) => id) } };
    },
  },
  acceptBooking: createBookingScenario({ ...PROVIDER_ACTION, status: 'requested' }),
  declineBooking: createBookingScenario({ ...PROVIDER_ACTION, status: 'requested', usualSize: PET_COUNT }),
  cancelBooking: createBookingScenario({
    party: 'either',
    status: 'accepted',
    wrongState: 'in_progress',
    usualSize: PET_COUNT,
  }),
  checkInBooking: createBookingScenario({ ...PROVIDER_ACTION, status: 'accepted', bookingFields: STAY }),
  checkOutBooking: createBookingScenario({
    ...PROVIDER_ACTION,
    status: 'in_progress',
    bookingFields: STAY,
    usualSize: PET_COUNT,
  }),
  startWalk: createBookingScenario({ ...PROVIDER_ACTION, status: 'accepted', input: { deviceId: 'device' } }),
  submitReview: createBookingScenario({
    party: 'owner',
    status: 'completed',
    wrongState: 'accepted',
    input: { stars: 4, text: 'Good' },
  }),
  updatePayment: createBookingScenario({
    party: 'owner',
    status: 'completed',
    wrongState: 'cancelled',
    usualSize: PET_COUNT,
    bookingFields: { paymentState: 'failed' },
    input: {
      get paymentMethodId() {
        return createPaymentMethodId('succeeds');
      },
    },
  }),
  createPayoutLink: PAYOUT_SCENARIO,
  refreshPayoutAccount: PAYOUT_SCENARIO,
  endWalk: createWalkScenario({
    status: 'in_progress',
    wrongState: 'accepted',
    usualSize: POINT_COUNT,
    createInput: () => ({ endedAtMs: Date.now() }),
  }),
  saveWalkNote: createWalkScenario({
    status: 'completed',
    wrongState: 'in_progress',
    createInput: () => ({ note: 'Good dog' }),
  }),
  uploadLatePoints: createWalkScenario({
    status: 'completed',
    wrongState: 'in_progress',
    usualSize: POINT_COUNT,
    createInput({ session, points }) {
      const { seq, lat, lng, accuracyM, recordedAt } = points.at(-1);
      return {
        deviceId: session.deviceId,
        points: [{ seq: seq + 1, lat, lng, accuracyM, recordedAtMs: recordedAt.getTime() + 1 }],
      };
    },
  }),
  uploadImage: {
    usualSize: [2, 'megapixels'],
    async seed(context, { size = 0.1 }) {
      const width = Math.round(Math.sqrt(size * 1e6));
      const noise = { type: 'gaussian', mean: 128, sigma: 30 };
      const bytes = await sharp({ create: { width: 400, height: 400, channels: 3, noise } })
        .resize(width)
        .jpeg()
        .toBuffer();
      return {
        caller: await seedUser(context),
        input: { purpose: 'public', base64: bytes.toString('base64') },
      };
    },
  },
  submitIdentity: {
    requiredRole: 'provider',
    wrongState: 'pending',
    async seed(context, { state }) {
      const provider = await seedApplicant(context);
      if (state) await seedSubmission(context, { provider, status: state });
      return { caller: provider, input: await seedSubmissionInput(context, provider) };
    },
  },
  listPrivacyHistory: {
    async seed(context) {
      const provider = await seedApplicant(context);
      await seedSubmission(context, { provider, status: 'approved' });
      return { caller: provider, input: {} };
    },
  },
  openSubmission: createSubmissionScenario({ status: 'pending' }),
  decideSubmission: createSubmissionScenario({
    status: 'pending',
    wrongState: 'rejected',
    input: { status: 'approved', checklist: CHECKLIST_ITEMS },
  }),
  revokeApproval: createSubmissionScenario({
    status: 'approved',
    wrongState: 'pending',
    usualSize: [2, 'open bookings'],
    input: { reason: 'safety_report' },
  }),
};
