import { useEffect, useState } from 'react';
import { uploadImage } from '../api/images.js';
import { useServices } from '../context/ServicesContext.js';
import { useWrite } from './useWrite.js';

/**
 * Picks, resizes and uploads one photo. The result is the `upload` prop of UploadBox.
 * @param {object} options
 * @param {'identity' | 'public'} options.purpose
 * @param {'front' | 'back'} [options.cameraType]
 * @param {(dataUri: string) => unknown} options.onPicked Awaited before the upload starts.
 * @param {(image: { imageUrl: string, qualityFlags: string[] }) => void} options.onUploaded
 * @param {(isBusy: boolean) => void} [options.onBusyChange]
 */
export function usePhotoUpload({ purpose, cameraType = 'back', onPicked, onUploaded, onBusyChange }) {
  const { backend, photoPicker } = useServices();
  const [pickError, setPickError] = useState(null);

  const transfer = useWrite(async (dataUri) => onUploaded(await uploadImage(backend, { purpose, dataUri })));

  const selection = useWrite(async (source) => {
    setPickError(null);
    const dataUri = await photoPicker.pickPhoto({ source, cameraType, purpose }).catch(setPickError);
    if (!dataUri) return;
    await onPicked(dataUri);
    await transfer.run(dataUri);
  });

  const isBusy = selection.isPending || transfer.isPending;
  useEffect(() => {
    onBusyChange?.(isBusy);
  }, [isBusy, onBusyChange]);

  return {
    isBusy,
    isUploading: transfer.isPending,
    pickError,
    pickPhoto: selection.run,
    uploadPhoto: transfer.run,
    openSettings: photoPicker.openSettings,
  };
}
