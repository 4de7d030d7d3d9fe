import { useEffect, useState } from 'react';
import { PHOTO_NAMES } from '../../functions/domain/verification.js';
import { useServices } from '../context/ServicesContext.js';

// A storage failure leaves the photo usable until the app closes.
const logStorageError = (error) => console.warn('draftPhotoStore failed', error.code ?? error.name);

/** The device's copies of an unsent submission's photos. `uris` holds their data URIs by photo name. */
export function useDraftPhotos(draftId) {
  const { draftPhotoStore } = useServices();
  const [uris, setUris] = useState({});

  useEffect(() => {
    for (const photoName of PHOTO_NAMES) {
      draftPhotoStore
        .loadPhoto(draftId, photoName)
        .then((dataUri) => setUris((current) => ({ [photoName]: dataUri, ...current })), logStorageError);
    }
  }, [draftId, draftPhotoStore]);

  return {
    uris,
    savePhoto(photoName, dataUri) {
      setUris((current) => ({ ...current, [photoName]: dataUri }));
      return draftPhotoStore.savePhoto(draftId, photoName, dataUri).catch(logStorageError);
    },
    deletePhotos() {
      setUris({});
      return draftPhotoStore.deletePhotos().catch(logStorageError);
    },
  };
}
