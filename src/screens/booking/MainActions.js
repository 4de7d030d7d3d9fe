import { useNavigation } from '@react-navigation/native';
import { DELETED_USER_NAME } from '../../../functions/domain/accounts.js';
import { FINAL_STATUSES } from '../../../functions/domain/transitions.js';
import TransitionButton from '../../components/booking/TransitionButton.js';
import AppText from '../../components/common/AppText.js';
import Button from '../../components/common/Button.js';
import ButtonRow from '../../components/common/ButtonRow.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { createCriteriaParams, getRepeatCriteria } from '../../validation/bookingCriteria.js';
import ProviderWalkActions from '../walk/ProviderWalkActions.js';

const BUTTON_ACTIONS = ['decline', 'accept', 'checkIn', 'checkOut'];

const canBookAgain = ({ status, statusReason, providerName }) =>
  FINAL_STATUSES.includes(status) &&
  statusReason !== 'provider_revoked' &&
  providerName !== DELETED_USER_NAME;

/** Returns the buttons that open another screen; the last is the most important. */
function listLinks(booking, role) {
  const { id: bookingId, providerId, kind, status } = booking;
  const links = [];
  if (kind === 'walk' && role === 'owner' && (status === 'accepted' || status === 'in_progress')) {
    links.push({
      label: 'View live map',
      icon: 'map-marker-path',
      routeName: 'LiveWalk',
      params: { bookingId },
    });
  }
  if (kind === 'walk' && status === 'completed') {
    links.push({ label: 'Walk summary', routeName: 'WalkSummary', params: { bookingId } });
  }
  if (role === 'owner' && canBookAgain(booking)) {
    const params = { providerId, ...createCriteriaParams(getRepeatCriteria(booking)) };
    links.push({ label: 'Book again', routeName: 'BookingForm', params });
  }
  return links;
}

export const hasMainActions = ({ booking, role, transitions }) =>
  listLinks(booking, role).length > 0 ||
  Object.keys(transitions.byAction).some((action) => action !== 'cancel');

/** The footer of Booking detail. `transitions` is the result of `useBookingTransitions`. */
function MainActions({ booking, role, transitions }) {
  const navigation = useNavigation();
  const { byAction } = transitions;
  if (byAction.startWalk || byAction.endWalk) return <ProviderWalkActions booking={booking} />;

  const actions = BUTTON_ACTIONS.filter((action) => byAction[action]);
  const errorCode = actions.map((action) => byAction[action].errorCode).find(Boolean);
  return (
    <>
      <ButtonRow>
        {actions.map((action) => (
          <TransitionButton key={action} action={action} transitions={transitions} />
        ))}
        {listLinks(booking, role).map(({ routeName, params, ...buttonProps }, index, links) => (
          <Button
            key={routeName}
            variant={index === links.length - 1 ? 'filled' : 'outlined'}
            onPress={() => navigation.navigate(routeName, params, { pop: true })}
            {...buttonProps}
          />
        ))}
      </ButtonRow>
      {errorCode && (
        <AppText variant="detail" color="textSecondary" isCentered>
          {getErrorMessage({ code: errorCode })}
        </AppText>
      )}
    </>
  );
}

export default MainActions;
