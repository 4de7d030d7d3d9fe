import Button from '../common/Button.js';

const BUTTONS = {
  accept: { label: 'Accept', icon: 'check' },
  decline: { label: 'Decline', variant: 'outlined' },
  cancel: { label: 'Cancel booking', variant: 'dangerText' },
  checkIn: { label: 'Check in', icon: 'login' },
  checkOut: { label: 'Check out', icon: 'logout' },
};

/** The button for `action` if `transitions`, the result of `useBookingTransitions`, offers it. */
function TransitionButton({ action, transitions: { byAction, pendingAction, start } }) {
  if (!byAction[action]) return null;
  const isLoading = pendingAction === action;
  return (
    <Button
      isLoading={isLoading}
      isDisabled={!isLoading && Boolean(byAction[action].errorCode ?? pendingAction)}
      onPress={() => start(action)}
      {...BUTTONS[action]}
    />
  );
}

export default TransitionButton;
