import { Platform } from 'react-native';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';

const STEPS = [
  'Tap Open Settings.',
  Platform.select({ ios: 'Turn on Camera.', default: 'Tap Permissions, then Camera, and allow it.' }),
  'Come back and take your photo.',
];

function CameraPermissionNotice({ onOpenSettings }) {
  return (
    <Notice tone="warning" title="Allow Amblepaw to use the camera">
      {STEPS.map((step, index) => (
        <AppText key={step} variant="detail">{`${index + 1}. ${step}`}</AppText>
      ))}
      <Button label="Open Settings" variant="outlined" onPress={onOpenSettings} />
    </Notice>
  );
}

export default CameraPermissionNotice;
