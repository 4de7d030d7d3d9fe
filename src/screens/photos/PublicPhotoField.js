import { useState } from 'react';
import Icon from '../../components/common/Icon.js';
import UploadBox from '../../components/photos/UploadBox.js';
import { usePhotoUpload } from '../../hooks/usePhotoUpload.js';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';

/** Picks, resizes and uploads a photo. `value` is a `photoUrl` or null; it changes once the upload succeeds. */
function PublicPhotoField({ label, hint, error, value, onChange, onBusyChange }) {
  const [lastPick, setLastPick] = useState(null);
  const storedUri = usePhotoUri(value);
  const upload = usePhotoUpload({
    purpose: 'public',
    onBusyChange,
    onPicked: (dataUri) => setLastPick({ dataUri, imageUrl: null, qualityFlags: [] }),
    onUploaded(image) {
      setLastPick((pick) => ({ ...pick, ...image }));
      onChange(image.imageUrl);
    },
  });
  // A form reset replaces `value`, after which the last pick no longer applies.
  const pick = [null, value].includes(lastPick?.imageUrl) ? lastPick : null;

  function handleRemove() {
    setLastPick(null);
    onChange(null);
  }

  return (
    <UploadBox
      isCompact
      label={label}
      hint={hint}
      error={error}
      upload={upload}
      photo={pick ?? (value ? { imageUrl: value, qualityFlags: [] } : null)}
      uri={pick?.dataUri ?? storedUri}
      placeholder={<Icon name="camera-plus-outline" size={32} />}
      onRemove={handleRemove}
    />
  );
}

export default PublicPhotoField;
