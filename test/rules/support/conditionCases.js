// Cases that differ from an allowed one by a single field or by the booking's state.
import { LIMITS } from '../../../functions/domain/limits.js';
import { SERVICE_KINDS, SERVICE_UNITS } from '../../../functions/domain/pricing.js';
import { CONTACT_DETAILS, createMessage, PET, POINT, WALK_EVENT } from './documents.js';

const PAST = new Date(0);
const SLOT = { weekday: 6, start: '09:00', end: '24:00' };
const CHAT_WINDOW = {
  accepted: true,
  completed23h: true,
  requested: false,
  cancelled: false,
  completed25h: false,
};

const createText = (length) => '🐕'.repeat(length);

/** `maxLengths` adds an allowed case at each field's limit and a denied one past it. */
function createWriteCases({ base = {}, allowed = [], denied = [], maxLengths = {}, ...request }) {
  const createTextVariants = (excess) =>
    Object.entries(maxLengths).map(([field, maxLength]) => ({ [field]: createText(maxLength + excess) }));
  const createCases = (variants, isAllowed) =>
    variants.map((variant) => ({ ...request, variant, data: { ...base, ...variant }, isAllowed }));
  return [
    ...createCases([...allowed, ...createTextVariants(0)], true),
    ...createCases([...denied, ...createTextVariants(1)], false),
  ];
}

const createServices = (serviceKinds, fields) => ({
  serviceKinds,
  services: serviceKinds.map((kind) => ({ kind, unit: SERVICE_UNITS[kind], priceMinor: 2000, ...fields })),
});

const createRecordCases = (collectionName, base, invalidFields) => [
  ...createWriteCases({
    actor: 'provider',
    operation: 'create',
    path: `walkSessions/active/${collectionName}/00000001`,
    base,
    allowed: [{ lat: -90, lng: 180 }],
    denied: [
      invalidFields,
      { seq: 2 },
      { sessionId: 'accepted' },
      { lat: 91 },
      { lng: null },
      { recordedAt: 0 },
      { receivedAt: PAST },
      { extra: 1 },
    ],
  }),
  {
    actor: 'provider',
    operation: 'create',
    path: `walkSessions/active/${collectionName}/1`,
    data: base,
    isAllowed: false,
  },
  {
    actor: 'provider',
    operation: 'update',
    path: `walkSessions/active/${collectionName}/00000000`,
    data: { ...base, seq: 0, lat: 1 },
    isAllowed: false,
  },
  ...['accepted', 'completed23h'].map((sessionId) => ({
    actor: 'provider',
    operation: 'create',
    path: `walkSessions/${sessionId}/${collectionName}/00000001`,
    data: { ...base, sessionId },
    isAllowed: false,
  })),
];

export const CONDITION_CASES = [
  ...createWriteCases({
    actor: 'owner',
    operation: 'update',
    path: 'users/owner',
    maxLengths: { displayName: LIMITS.nameLength, city: LIMITS.cityLength },
    allowed: [{ notificationsEnabled: false, pushToken: 'token', homeDetails: CONTACT_DETAILS }],
    denied: [
      { isProvider: true },
      { isVerifier: true },
      { googleSub: 'other' },
      { deletionStartedAt: PAST },
      { displayName: ' ' },
      { notificationsEnabled: 'yes' },
      { homeDetails: { ...CONTACT_DETAILS, extra: 1 } },
      { pickupDetails: { ...CONTACT_DETAILS, address: createText(LIMITS.addressLength + 1) } },
    ],
  }),
  ...createWriteCases({
    actor: 'owner',
    operation: 'update',
    path: 'users/owner/notifications/stored',
    denied: [{ readAt: PAST }, { title: 'Edited' }],
  }),
  ...createWriteCases({
    actor: 'owner',
    operation: 'update',
    path: 'users/owner/chatReadStates/active',
    allowed: [{ unreadMessageIds: ['second'] }],
    denied: [{ unreadMessageIds: ['third'] }, { role: 'provider' }, { extra: 1 }],
  }),
  ...['create', 'update'].flatMap((operation) =>
    createWriteCases({
      actor: 'owner',
      operation,
      path: operation === 'create' ? 'pets/new' : 'pets/stored',
      base: PET,
      maxLengths: { name: LIMITS.nameLength, breed: LIMITS.nameLength, notes: LIMITS.noteLength },
      allowed: [{ weightKg: LIMITS.petWeightKg, photoUrl: `photos/${'a'.repeat(32)}` }],
      denied: [
        { ownerId: 'stranger' },
        { species: 'horse' },
        { weightKg: 0 },
        { weightKg: LIMITS.petWeightKg + 1 },
        { weightKg: '12' },
        { photoUrl: 'https://example.com/a.jpg' },
        { extra: 1 },
      ],
    }),
  ),
  ...createWriteCases({
    actor: 'applicant',
    operation: 'update',
    path: 'providerProfiles/applicant',
    maxLengths: { bio: LIMITS.bioLength, city: LIMITS.cityLength },
    allowed: [
      createServices(SERVICE_KINDS, { priceMinor: LIMITS.maxPriceMinor }),
      createServices(['walk'], { priceMinor: LIMITS.minPriceMinor }),
      { timeZone: 'America/Sao_Paulo', availability: Array(LIMITS.availabilitySlots).fill(SLOT) },
    ],
    denied: [
      { verification: 'approved' },
      { verifiedAt: PAST },
      { ratingAvg: 5 },
      { ratingCount: 9 },
      { displayName: 'Other' },
      { photoUrl: 'photos/other' },
      { serviceKinds: ['walk'] },
      createServices(['walk', 'walk']),
      ...[
        { priceMinor: LIMITS.minPriceMinor - 1 },
        { priceMinor: LIMITS.maxPriceMinor + 1 },
        { priceMinor: 2000.5 },
        { unit: 'per_day' },
        { extra: 1 },
      ].map((fields) => createServices(['walk'], fields)),
      { availability: Array(LIMITS.availabilitySlots + 1).fill(SLOT) },
      ...[{ weekday: 7 }, { weekday: '' }, { start: '9:00' }, { end: '08:00' }, { extra: 1 }].map(
        (fields) => ({
          availability: [...Array(LIMITS.availabilitySlots - 1).fill(SLOT), { ...SLOT, ...fields }],
        }),
      ),
    ],
  }),
  ...['applicant', 'owner', 'verifier'].map((actor) => ({
    actor,
    operation: 'get',
    path: 'providerProfiles/applicant',
    isAllowed: actor === 'applicant',
  })),
  ...['pets', 'providerProfiles', 'verificationSubmissions', 'bookings', 'payouts'].map((path) => ({
    actor: 'provider',
    operation: 'list',
    path,
    isAllowed: false,
  })),
  ...createWriteCases({
    actor: 'owner',
    operation: 'create',
    path: 'bookings/active/messages/new',
    base: createMessage('owner'),
    maxLengths: { text: LIMITS.messageLength },
    denied: [
      { senderId: 'provider' },
      { bookingId: 'accepted' },
      { text: '' },
      { sentAt: PAST },
      { extra: 1 },
    ],
  }),
  ...Object.entries(CHAT_WINDOW).flatMap(([bookingId, isAllowed]) => [
    {
      actor: 'owner',
      operation: 'create',
      path: `bookings/${bookingId}/messages/new`,
      data: createMessage('owner', bookingId),
      isAllowed,
    },
    { actor: 'owner', operation: 'list', path: `bookings/${bookingId}/messages`, isAllowed: true },
    { actor: 'provider', operation: 'get', path: `bookings/${bookingId}/contactDetails/owner`, isAllowed },
    { actor: 'owner', operation: 'get', path: `bookings/${bookingId}/contactDetails/owner`, isAllowed: true },
  ]),
  ...['owner', 'stranger'].map((actor) => ({
    actor,
    operation: 'get',
    path: 'walkSessions/accepted',
    isAllowed: actor === 'owner',
  })),
  { actor: 'verifier', operation: 'get', path: 'verificationReviews/own', isAllowed: false },
  ...createRecordCases('points', POINT, { accuracyM: 51 }),
  ...createRecordCases('walkEvents', WALK_EVENT, { type: 'nap' }),
];
