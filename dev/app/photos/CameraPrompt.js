import Dialog from '../../../src/components/common/Dialog.js';
import ListRow from '../../../src/components/common/ListRow.js';

const CHOICES = {
  sharp: { icon: 'camera', title: 'Sample photo', description: 'A drawing that passes the quality checks' },
  dark: { icon: 'weather-night', title: 'Dark sample' },
  blurred: { icon: 'blur', title: 'Blurry sample' },
  file: { icon: 'folder-image', title: 'Choose a file' },
  denied: { icon: 'camera-off', title: 'Deny camera access' },
};

/** Stands in for the camera. `onClose` receives a key of CHOICES, or null. */
function CameraPrompt({ onClose }) {
  return (
    <Dialog title="Simulated camera" onCancel={() => onClose(null)}>
      {Object.entries(CHOICES).map(([choice, rowProps]) => (
        <ListRow key={choice} {...rowProps} onPress={() => onClose(choice)} />
      ))}
    </Dialog>
  );
}

export default CameraPrompt;
