import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IDENTITY_PHOTO_NAMES, IMAGE_RETENTION_DAYS } from '../../../functions/domain/verification.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { sizes, spacing } from '../../styles/theme.js';
import { PHOTO_LABELS } from '../../utils/verificationLabels.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import ZoomableImage from './ZoomableImage.js';

const IMAGE_HEIGHTS = { wide: 400, narrow: 170, stacked: 270 };

/** The ID and the selfie side by side. On a phone they can be stacked, at full width. */
function ImageComparison({ imageUris }) {
  const isWide = useIsWide();
  const [narrowLayout, setNarrowLayout] = useState('narrow');
  const layout = isWide ? 'wide' : narrowLayout;
  const isStacked = layout === 'stacked';

  if (!imageUris) {
    return (
      <Notice
        title="Photos deleted"
        message={`The ID and selfie are kept for ${IMAGE_RETENTION_DAYS} days after the decision.`}
      />
    );
  }
  return (
    <View>
      <View style={[styles.images, !isStacked && styles.row]}>
        {IDENTITY_PHOTO_NAMES.map((photoName) => (
          <ZoomableImage
            key={photoName}
            label={PHOTO_LABELS[photoName]}
            uri={imageUris[photoName]}
            height={IMAGE_HEIGHTS[layout]}
            style={!isStacked && styles[photoName]}
          />
        ))}
      </View>
      {!isWide && (
        <Button
          label={isStacked ? 'Show side by side' : 'Show larger'}
          icon={isStacked ? 'arrow-collapse' : 'arrow-expand'}
          variant="text"
          style={styles.toggle}
          onPress={() => setNarrowLayout(isStacked ? 'narrow' : 'stacked')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  images: { gap: spacing.small },
  row: { flexDirection: 'row' },
  idImage: { flex: 7 },
  selfie: { flex: 4, minWidth: 3 * sizes.touchTarget },
  toggle: { marginBottom: -spacing.compact },
});

export default ImageComparison;
