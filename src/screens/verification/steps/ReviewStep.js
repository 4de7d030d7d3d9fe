import { Image } from 'expo-image';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IDENTITY_PHOTO_NAMES, IMAGE_RETENTION_DAYS } from '../../../../functions/domain/verification.js';
import Card from '../../../components/common/Card.js';
import Icon from '../../../components/common/Icon.js';
import IconText from '../../../components/common/IconText.js';
import ListRow from '../../../components/common/ListRow.js';
import { usePhotoUri } from '../../../hooks/usePhotoUri.js';
import { colors, radii } from '../../../styles/theme.js';
import { formatFullDateKey } from '../../../utils/dateFormat.js';
import { formatQualityFlags, PHOTO_LABELS } from '../../../utils/verificationLabels.js';

function describePhoto(photo) {
  if (!photo) return 'No photo';
  if (!photo.imageUrl) return 'Uploads when you submit';
  return photo.qualityFlags.length > 0
    ? `Looks ${formatQualityFlags(photo.qualityFlags)}. Retake it?`
    : 'Photo saved';
}

const renderThumbnail = (icon, uri) => (
  <View aria-hidden style={styles.thumbnail}>
    <Icon name={icon} size={24} color={colors.primary} />
    {uri ? (
      <Image source={{ uri }} accessibilityLabel="" cachePolicy="none" style={StyleSheet.absoluteFill} />
    ) : null}
  </View>
);

function ReviewStep({ form, photos, onEditStep }) {
  const values = useWatch({ control: form.control });
  const publicUri = usePhotoUri(values.publicPhoto?.imageUrl);
  const getEditProps = (stepName) => ({ isDisabled: form.isPending, onPress: () => onEditStep(stepName) });

  return (
    <>
      <Card title="Only our staff see">
        <ListRow
          leading={renderThumbnail('card-text-outline')}
          title={values.legalName}
          description={`Born ${formatFullDateKey(values.birthDate)}\nID expires ${formatFullDateKey(values.idExpiryDate)}`}
          {...getEditProps('details')}
        />
        {IDENTITY_PHOTO_NAMES.map((photoName) => (
          <ListRow
            key={photoName}
            leading={renderThumbnail('lock-outline', photos.uris[photoName])}
            title={PHOTO_LABELS[photoName]}
            description={describePhoto(values[photoName])}
            {...getEditProps(photoName)}
          />
        ))}
      </Card>
      <Card title="Owners see">
        <ListRow
          leading={renderThumbnail(
            'account-outline',
            values.publicPhoto && (photos.uris.publicPhoto || publicUri),
          )}
          title={values.publicName}
          description={describePhoto(values.publicPhoto)}
          {...getEditProps('publicPhoto')}
        />
      </Card>
      <IconText icon="delete-clock-outline">
        {`We delete your ID photo and selfie ${IMAGE_RETENTION_DAYS} days after our decision.`}
      </IconText>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.neutralContainer,
  },
});

export default ReviewStep;
