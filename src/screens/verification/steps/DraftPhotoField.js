import { useController } from 'react-hook-form';
import { SUBMISSION_PHOTOS } from '../../../../functions/domain/verification.js';
import UploadBox from '../../../components/photos/UploadBox.js';
import { usePhotoUpload } from '../../../hooks/usePhotoUpload.js';
import { usePhotoUri } from '../../../hooks/usePhotoUri.js';

/** One photo of the ID check. It is saved on the device before it is uploaded. */
function DraftPhotoField({ form, photos, photoName, cameraType, onBusyChange, ...boxProps }) {
  const { purpose } = SUBMISSION_PHOTOS[photoName];
  const { field, fieldState } = useController({ control: form.control, name: photoName });
  const photo = field.value;
  const publicUri = usePhotoUri(purpose === 'public' ? photo?.imageUrl : null);
  const upload = usePhotoUpload({
    purpose,
    cameraType,
    onBusyChange,
    onUploaded: field.onChange,
    onPicked(dataUri) {
      field.onChange({ imageUrl: null, qualityFlags: [] });
      return photos.savePhoto(photoName, dataUri);
    },
  });

  return (
    <UploadBox
      upload={upload}
      photo={photo}
      uri={photo && (photos.uris[photoName] || publicUri)}
      error={fieldState.error?.message}
      onRemove={purpose === 'public' ? () => field.onChange(null) : undefined}
      {...boxProps}
    />
  );
}

export default DraftPhotoField;
