import { useState } from 'react';
import { listTransitions } from '../../functions/domain/transitions.js';
import { requestTransition } from '../api/bookings.js';
import { useServices } from '../context/ServicesContext.js';
import { useWrite } from './useWrite.js';

/**
 * Offers the rows of the transition table that are open to `role`, as `byAction`.
 * `start(action)` applies one; a row that moves money first sets `confirmation`, the state of its dialog.
 */
export function useBookingTransitions(booking, role, now) {
  const { backend } = useServices();
  const [pendingAction, setPendingAction] = useState(null);
  const [unconfirmedAction, setUnconfirmedAction] = useState(null);
  const byAction = Object.fromEntries(listTransitions(booking, role, now).map((row) => [row.action, row]));

  const { run } = useWrite(async (action) => {
    setPendingAction(action);
    try {
      await requestTransition(backend, { bookingId: booking.id, action });
    } finally {
      setPendingAction(null);
      setUnconfirmedAction(null);
    }
  });

  return {
    byAction,
    pendingAction,
    start: (action) => (byAction[action].paymentOperation ? setUnconfirmedAction(action) : run(action)),
    confirmation: byAction[unconfirmedAction] && {
      action: unconfirmedAction,
      isPending: pendingAction !== null,
      onConfirm: () => run(unconfirmedAction),
      onCancel: () => setUnconfirmedAction(null),
    },
  };
}
