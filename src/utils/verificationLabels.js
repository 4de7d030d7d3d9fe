import { millisecondsInMinute } from 'date-fns/constants';
import { formatDuration } from './dateFormat.js';

export const PHOTO_LABELS = { idImage: 'Front of ID', selfie: 'Selfie', publicPhoto: 'Public photo' };

export const QUALITY_FLAG_LABELS = {
  dark: { adjective: 'dark', advice: 'Move near a window or turn on a light.' },
  blurred: { adjective: 'blurry', advice: 'Hold the phone still and tap to focus.' },
  tiny: { adjective: 'very small', advice: 'Use the camera or the full-size original.' },
};

/** "dark and very small" */
export const formatQualityFlags = (qualityFlags) =>
  qualityFlags.map((flag) => QUALITY_FLAG_LABELS[flag].adjective).join(' and ');

export const formatAttempt = ({ attemptNumber }) =>
  attemptNumber === 1 ? 'First attempt' : `Attempt ${attemptNumber}`;

export const formatWaitingTime = ({ submittedAt }, now) =>
  now - submittedAt < millisecondsInMinute ? 'Just arrived' : `Waiting ${formatDuration(now - submittedAt)}`;

export const CHECKLIST_LABELS = {
  idGenuine: 'ID is genuine and unexpired',
  faceMatches: 'Selfie matches the ID',
  detailsMatch: 'Name and dates match the ID',
  publicProfileMatches: 'Public name and photo are theirs',
};

/** Verifiers choose by `name`; the provider reads `explanation` and `advice`. */
export const REASON_LABELS = {
  id_unreadable: {
    name: 'ID is hard to read',
    explanation: 'We couldn’t read your ID.',
    advice: 'Retake it in good light, with all four corners showing.',
  },
  id_not_accepted: {
    name: 'Not an accepted ID',
    explanation: 'We can’t accept this kind of ID.',
    advice: 'Use a driver’s license, passport or government ID card.',
  },
  id_expired: {
    name: 'ID has expired',
    explanation: 'Your ID has expired.',
    advice: 'Send one that is still valid.',
  },
  selfie_unclear: {
    name: 'Selfie is unclear',
    explanation: 'We couldn’t see your face clearly.',
    advice: 'Retake your selfie facing the light, without a hat or sunglasses.',
  },
  face_mismatch: {
    name: 'Selfie doesn’t match the ID',
    explanation: 'We couldn’t match your selfie to your ID.',
    advice: 'Retake both photos, using your own ID.',
  },
  details_mismatch: {
    name: 'Details don’t match the ID',
    explanation: 'Your details don’t match your ID.',
    advice: 'Enter your name and dates exactly as they are printed.',
  },
  public_profile_unsuitable: {
    name: 'Unsuitable public name or photo',
    explanation: 'We can’t show this name or photo to owners.',
    advice: 'Use a name you go by and a photo that clearly shows you.',
  },
  identity_unconfirmed: {
    name: 'Suspected false identity',
    explanation: 'We couldn’t confirm that this ID is yours.',
    advice: 'Start again with your own, original ID.',
  },
  safety_report: {
    name: 'Safety report',
    explanation: 'We received a safety report about your account.',
    advice: 'You can submit your ID again, and our staff will review your account.',
  },
  approved_in_error: {
    name: 'Approved by mistake',
    explanation: 'We made a mistake when we checked your ID.',
    advice: 'Please submit it again.',
  },
};
