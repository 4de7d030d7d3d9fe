import { useStore } from 'zustand';
import ChoiceField from '../../../src/components/common/ChoiceField.js';
import Dialog from '../../../src/components/common/Dialog.js';
import { simulatorStore } from './simulatorStore.js';

const LOCATION_OPTIONS = [
  { value: 'granted', label: 'All the time' },
  { value: 'background_denied', label: 'While in use' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'blocked', label: 'Never' },
  { value: 'services_off', label: 'Location off' },
];
const NOTIFICATION_OPTIONS = [
  { value: 'granted', label: 'On' },
  { value: 'denied', label: 'Off' },
];

/** Stands in for the app's page in the system settings. */
function SettingsPrompt({ onClose }) {
  const { locationAccess, notificationPermission } = useStore(simulatorStore);
  return (
    <Dialog title="Simulated phone settings" cancelLabel="Back to Amblepaw" onCancel={onClose}>
      <ChoiceField
        label="Location"
        options={LOCATION_OPTIONS}
        value={locationAccess}
        onChange={(value) => simulatorStore.setState({ locationAccess: value })}
      />
      <ChoiceField
        label="Notifications"
        options={NOTIFICATION_OPTIONS}
        value={notificationPermission}
        onChange={(value) => simulatorStore.setState({ notificationPermission: value })}
      />
    </Dialog>
  );
}

export default SettingsPrompt;
