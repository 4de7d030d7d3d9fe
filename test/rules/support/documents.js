// The stored state against which every rules case runs. User ids equal the actor names.
import { subHours } from 'date-fns/subHours';
import { serverTimestamp } from 'firebase/firestore/lite';
import { INITIAL_USER_FIELDS } from '../../../functions/domain/accounts.js';

const NOW = new Date();
const PARTIES = { ownerId: 'owner', providerId: 'provider' };

export const CONTACT_DETAILS = { address: '12 Alder Street', entryNotes: null, phone: null };

export const USER = {
  googleSub: 'sub',
  displayName: 'Alex',
  city: 'Oslo',
  ...INITIAL_USER_FIELDS,
};

export const PET = {
  ownerId: 'owner',
  name: 'Biscuit',
  species: 'dog',
  breed: null,
  weightKg: 12,
  notes: null,
  photoUrl: null,
};

const PROFILE = {
  bio: '',
  city: 'Oslo',
  cityKey: 'oslo',
  timeZone: 'UTC',
  services: [],
  serviceKinds: [],
  availability: [],
  verification: 'approved',
  ratingAvg: 0,
  ratingCount: 0,
};

export const READ_STATE = { role: 'owner', lastReadAt: NOW, unreadMessageIds: [] };

export const createMessage = (senderId, bookingId = 'active') => ({
  bookingId,
  senderId,
  text: 'On my way?',
  sentAt: serverTimestamp(),
});

const RECORD = {
  sessionId: 'active',
  seq: 1,
  lat: 59.9,
  lng: 10.7,
  recordedAt: NOW,
  receivedAt: serverTimestamp(),
};
export const POINT = { ...RECORD, accuracyM: 5 };
export const WALK_EVENT = { ...RECORD, type: 'pee' };

export const SERVER_ONLY_COLLECTIONS = [
  'payments',
  'paymentProfiles',
  'images',
  'imageContents',
  'verificationAuditLog',
  'users/owner/quotas',
  'users/owner/locks',
];

export const STORED_DOCUMENTS = {
  'users/stranger': USER,
  'users/owner': USER,
  'users/provider': { ...USER, isProvider: true },
  'users/applicant': { ...USER, isProvider: true },
  'users/verifier': { ...USER, isVerifier: true },
  'users/owner/notifications/stored': { title: 'Walk started', readAt: null },
  'users/owner/chatReadStates/active': { ...READ_STATE, unreadMessageIds: ['first', 'second'] },
  'pets/stored': PET,
  'providerProfiles/provider': PROFILE,
  'providerProfiles/applicant': { ...PROFILE, verification: 'pending' },
  'verificationSubmissions/stored': { providerId: 'provider', status: 'pending' },
  'verificationReviews/stored': { providerId: 'provider' },
  'verificationReviews/own': { providerId: 'verifier' },
  'bookings/active': { ...PARTIES, status: 'in_progress' },
  'bookings/requested': { ...PARTIES, status: 'requested' },
  'bookings/accepted': { ...PARTIES, status: 'accepted' },
  'bookings/cancelled': { ...PARTIES, status: 'cancelled' },
  'bookings/completed23h': { ...PARTIES, status: 'completed', completedAt: subHours(NOW, 23) },
  'bookings/completed25h': { ...PARTIES, status: 'completed', completedAt: subHours(NOW, 25) },
  'bookings/active/contactDetails/owner': CONTACT_DETAILS,
  'bookings/active/messages/stored': createMessage('owner'),
  'walkSessions/active': { ...PARTIES, state: 'active' },
  'walkSessions/active/points/00000000': { ...POINT, seq: 0 },
  'walkSessions/active/walkEvents/00000000': { ...WALK_EVENT, seq: 0 },
  'walkSessions/completed23h': { ...PARTIES, state: 'ended' },
  'reviews/stored': { ...PARTIES, stars: 4 },
  'earnings/provider': { paidMinor: 0 },
  'payouts/stored': { providerId: 'provider', amountMinor: 1700, state: 'pending' },
  ...Object.fromEntries(SERVER_ONLY_COLLECTIONS.map((path) => [`${path}/owner`, PARTIES])),
};
