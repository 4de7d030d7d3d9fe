import { useEffect } from 'react';
import { getChatPath } from '../../functions/domain/links.js';
import { updateUser } from '../api/users.js';
import { useCurrentUser } from '../context/CurrentUserContext.js';
import { useServices } from '../context/ServicesContext.js';
import { createErrorLogger } from '../utils/createErrorLogger.js';

// The next launch registers again.
const logRegistrationError = createErrorLogger('Push registration');

function isFocusedChatLink(stackNavigation, link) {
  const { routes, index } = stackNavigation.getState();
  return routes[index].name === 'Chat' && link === getChatPath(routes[index].params.bookingId);
}

/** While the user is opted in, registers for pushes and shows each unless its chat is on screen. */
export function usePushNotifications(stackNavigation) {
  const { appState, backend, push } = useServices();
  const { id: userId, notificationsEnabled, pushToken } = useCurrentUser();

  useEffect(() => {
    if (!notificationsEnabled) return undefined;
    return push.onMessage(({ link }) => !(appState.isActive() && isFocusedChatLink(stackNavigation, link)));
  }, [appState, notificationsEnabled, push, stackNavigation]);

  useEffect(() => {
    if (!notificationsEnabled || pushToken) return;
    push
      .register()
      .then((token) => updateUser(backend, userId, { pushToken: token }))
      .catch(logRegistrationError);
  }, [backend, notificationsEnabled, push, pushToken, userId]);
}
