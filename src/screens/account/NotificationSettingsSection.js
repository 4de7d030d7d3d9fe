import { updateUser } from '../../api/users.js';
import SwitchRow from '../../components/account/SwitchRow.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import Notice from '../../components/common/Notice.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { useWrite } from '../../hooks/useWrite.js';
import NotificationPrompt from './NotificationPrompt.js';

function NotificationSettingsSection() {
  const { backend, localNotifications } = useServices();
  const user = useCurrentUser();
  const { permission } = useNotificationPermission();
  const saveOptIn = useWrite((notificationsEnabled) =>
    updateUser(backend, user.id, { notificationsEnabled, pushToken: null }),
  );

  return (
    <Card>
      <SwitchRow
        icon="bell"
        title="Notifications"
        description="Bookings, walks and messages"
        value={user.notificationsEnabled}
        isDisabled={saveOptIn.isPending}
        onChange={saveOptIn.run}
      />
      <NotificationPrompt message="This phone needs your permission to show them." />
      {user.notificationsEnabled && permission === 'denied' && (
        <Notice
          tone="warning"
          message="This phone is blocking Amblepaw’s notifications. Allow them in its settings."
        >
          <Button label="Open Settings" variant="outlined" onPress={localNotifications.openSettings} />
        </Notice>
      )}
    </Card>
  );
}

export default NotificationSettingsSection;
