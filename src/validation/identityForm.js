import * as z from 'zod';
import {
  createIdentityDatesSchema,
  declaredDetailsSchema,
} from '../../functions/domain/schemas/verification.js';
import {
  listRequiredParts,
  listReusablePhotos,
  PHOTO_NAMES,
  SUBMISSION_PHOTOS,
} from '../../functions/domain/verification.js';

/** The steps of the ID check in order, each with the fields that it edits. */
export const STEP_FIELDS = {
  consent: ['hasConsented'],
  details: ['legalName', 'birthDate', 'idExpiryDate'],
  idImage: ['idImage'],
  selfie: ['selfie'],
  publicPhoto: ['publicName', 'publicPhoto'],
  review: [],
};

// `imageUrl` is null while the photo is only on the device.
const createPhotoSchema = (missingMessage) =>
  z.object({ imageUrl: z.string().nullable(), qualityFlags: z.array(z.string()) }, missingMessage);

export const createIdentityFormSchema = (todayKey) =>
  z.object({
    ...declaredDetailsSchema.shape,
    ...createIdentityDatesSchema(todayKey).shape,
    idImage: createPhotoSchema('Add a photo of your ID.'),
    selfie: createPhotoSchema('Take a selfie.'),
    publicPhoto: createPhotoSchema().nullable(),
  });

/** Returns the steps to show and the initial values, given the `previous` submission or null. */
export function planIdentityForm({ previous, displayName, now }) {
  const stepNames = [...(previous ? [] : ['consent']), ...listRequiredParts(previous, now), 'review'];
  const reusablePhotos = listReusablePhotos(previous, now);
  const getKeptPhoto = (photoName) =>
    reusablePhotos.includes(photoName)
      ? {
          imageUrl: previous[SUBMISSION_PHOTOS[photoName].urlField],
          qualityFlags: previous.qualityFlags[photoName],
        }
      : null;
  return {
    stepNames,
    defaultValues: {
      stepName: stepNames[0],
      hasConsented: previous?.hasConsented ?? false,
      legalName: previous?.legalName ?? '',
      birthDate: previous?.birthDate ?? '',
      idExpiryDate: previous?.idExpiryDate ?? '',
      publicName: previous?.publicName ?? displayName,
      ...Object.fromEntries(PHOTO_NAMES.map((photoName) => [photoName, getKeptPhoto(photoName)])),
    },
  };
}
