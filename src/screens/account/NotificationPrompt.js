import Button from '../../components/common/Button.js';
import Notice from '../../components/common/Notice.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';

/** Offers the system's permission prompt where `message` gives a reason. Renders nothing once it is answered. */
function NotificationPrompt({ message }) {
  const { notificationsEnabled } = useCurrentUser();
  const { permission, requestPermission } = useNotificationPermission();
  if (!notificationsEnabled || permission !== 'undetermined') return null;
  return (
    <Notice message={message}>
      <Button label="Turn on notifications" icon="bell" variant="outlined" onPress={requestPermission} />
    </Notice>
  );
}

export default NotificationPrompt;
