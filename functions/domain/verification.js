import { normalizeCity } from './city.js';

export const MINIMUM_AGE_YEARS = 18;
export const IMAGE_RETENTION_DAYS = 30;
export const UPLOAD_RETENTION_HOURS = 24;

/** The photos of a submission, by name, each with the field that holds its URL. */
export const SUBMISSION_PHOTOS = {
  idImage: { urlField: 'idImageUrl', purpose: 'identity' },
  selfie: { urlField: 'selfieUrl', purpose: 'identity' },
  publicPhoto: { urlField: 'photoUrl', purpose: 'public' },
};
export const PHOTO_NAMES = Object.keys(SUBMISSION_PHOTOS);
export const IDENTITY_PHOTO_NAMES = ['idImage', 'selfie'];

/** What a provider supplies, in order. `publicPhoto` includes the public name. */
const SUBMISSION_PARTS = ['details', ...PHOTO_NAMES];

/** What a verifier confirms before approving. */
export const CHECKLIST_ITEMS = ['idGenuine', 'faceMatches', 'detailsMatch', 'publicProfileMatches'];

const REJECTED_PARTS = {
  id_unreadable: ['idImage'],
  id_not_accepted: ['details', 'idImage'],
  id_expired: ['details', 'idImage'],
  selfie_unclear: ['selfie'],
  face_mismatch: IDENTITY_PHOTO_NAMES,
  details_mismatch: ['details'],
  public_profile_unsuitable: ['publicPhoto'],
  identity_unconfirmed: SUBMISSION_PARTS,
};
export const REJECT_REASONS = Object.keys(REJECTED_PARTS);
export const REVOKE_REASONS = ['identity_unconfirmed', 'safety_report', 'approved_in_error'];

function listRejectedParts({ rejectReason }) {
  return rejectReason ? (REJECTED_PARTS[rejectReason] ?? SUBMISSION_PARTS) : [];
}

/** False from the retention deadline on, even if the scheduled deletion has not run yet. */
export const hasRetainedImages = ({ status, imagesExpireAt }, now) =>
  status === 'pending' || (imagesExpireAt !== null && now < imagesExpireAt);

/** Returns the names of the photos that the submission after `previous`, which may be null, can keep. */
export function listReusablePhotos(previous, now) {
  if (!previous) return [];
  const rejectedParts = listRejectedParts(previous);
  // An approved public photo is on the profile, so it outlives the identity images.
  const isStored = (photoName) =>
    hasRetainedImages(previous, now) || (photoName === 'publicPhoto' && previous.status === 'approved');
  return PHOTO_NAMES.filter(isStored).filter(
    (photoName) => previous[SUBMISSION_PHOTOS[photoName].urlField] && !rejectedParts.includes(photoName),
  );
}

/** Returns the parts to ask for after `previous`. After an approval, the aim is a new public name or photo. */
export function listRequiredParts(previous, now) {
  if (!previous || !hasRetainedImages(previous, now)) return SUBMISSION_PARTS;
  return previous.rejectReason ? listRejectedParts(previous) : ['publicPhoto'];
}

/** Returns completed years. Both arguments are date keys; a February 29 birthday counts from March 1. */
export function calculateAge(birthDate, todayKey) {
  const yearCount = Number(todayKey.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return todayKey.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

/** Verifiers find a decision by public name, ignoring the same differences as a city search. */
export const createSearchKey = (publicName) => normalizeCity(publicName);
