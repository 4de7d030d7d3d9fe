import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { hideToast } from '../../utils/toasts.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import ButtonRow from '../common/ButtonRow.js';
import Field from '../common/Field.js';
import IconButton from '../common/IconButton.js';
import Notice from '../common/Notice.js';
import Spinner from '../common/Spinner.js';
import CameraPermissionNotice from './CameraPermissionNotice.js';
import QualityNotice from './QualityNotice.js';

const COMPACT_SIDE = 104;
// Leaves room for a notice above the box and the buttons below it, on a small phone too.
const WINDOW_HEIGHT_FRACTION = 0.26;

/**
 * A dashed box around `placeholder` that becomes the thumbnail at `uri`, with its buttons and notices.
 * `upload` comes from `usePhotoUpload`. `photo` is null or `{ imageUrl, qualityFlags }`, whose `imageUrl` is
 * null until the upload succeeds. A compact box is a square beside its buttons.
 */
function UploadBox({
  label,
  hint,
  error,
  upload,
  photo,
  uri,
  placeholder,
  isCompact,
  isCameraOnly,
  onRemove,
}) {
  const { isBusy, pickError } = upload;
  const [failedUri, setFailedUri] = useState(null);
  const isCameraDenied = pickError?.code === 'camera-denied';
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const Actions = isCompact ? View : ButtonRow;

  function getErrorText() {
    if (pickError && !isCameraDenied) return getErrorMessage(pickError);
    // A draft can outlive its upload.
    return uri && uri === failedUri ? 'We can’t show this photo. If you’re online, add it again.' : error;
  }

  function handleRemove() {
    // The toast of a failed upload would offer to send the removed photo again.
    hideToast();
    onRemove();
  }

  return (
    <View style={styles.container}>
      {isCameraDenied && <CameraPermissionNotice onOpenSettings={upload.openSettings} />}
      {photo && !isBusy && <QualityNotice qualityFlags={photo.qualityFlags} />}
      {photo && uri && !photo.imageUrl && !isBusy && (
        <Notice tone="warning" title="This photo hasn’t uploaded yet">
          <Button label="Upload again" variant="outlined" onPress={() => upload.uploadPhoto(uri)} />
        </Notice>
      )}
      <Field label={label} hint={hint} error={getErrorText()}>
        <View style={[styles.container, isCompact && styles.row]}>
          <View style={[styles.box, { height }, isCompact && styles.compactBox, photo && styles.filledBox]}>
            {(isCompact || !uri) && placeholder}
            {uri && (
              <Image
                source={{ uri }}
                accessibilityLabel={label}
                cachePolicy="none"
                contentFit={isCompact ? 'cover' : 'contain'}
                style={StyleSheet.absoluteFill}
                onError={() => setFailedUri(uri)}
              />
            )}
            {isBusy && (
              <View style={[StyleSheet.absoluteFill, styles.progress]}>
                <Spinner />
                <AppText variant="detail">{upload.isUploading ? 'Uploading…' : 'Preparing…'}</AppText>
              </View>
            )}
          </View>
          <Actions style={styles.compactActions}>
            <View style={styles.row}>
              <Button
                label={photo ? 'Retake' : 'Take photo'}
                icon="camera"
                variant={photo || isCompact ? 'outlined' : 'filled'}
                isDisabled={isBusy}
                style={styles.cameraButton}
                onPress={() => upload.pickPhoto('camera')}
              />
              {photo && onRemove && (
                <IconButton
                  icon="delete-outline"
                  label="Remove photo"
                  isDisabled={isBusy}
                  onPress={handleRemove}
                />
              )}
            </View>
            {!isCameraOnly && (
              <Button
                label="Choose photo"
                icon="image-outline"
                variant="outlined"
                isDisabled={isBusy}
                onPress={() => upload.pickPhoto('library')}
              />
            )}
          </Actions>
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small },
  row: { flexDirection: 'row', alignItems: 'center' },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compactBox: { width: COMPACT_SIDE, height: COMPACT_SIDE },
  filledBox: { borderWidth: 0, backgroundColor: colors.neutralContainer },
  compactActions: { flex: 1, maxWidth: 260, gap: spacing.small },
  progress: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    opacity: 0.92,
    backgroundColor: colors.surface,
  },
  cameraButton: { flexGrow: 1, flexShrink: 1 },
});

export default UploadBox;
