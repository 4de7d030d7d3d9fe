import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { formatMoney } from '../../../functions/domain/money.js';
import { previewAccountDeletion } from '../../api/users.js';
import DeletionConsequences from '../../components/account/DeletionConsequences.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import Button from '../../components/common/Button.js';
import Dialog from '../../components/common/Dialog.js';
import Notice from '../../components/common/Notice.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useDeleteAccount } from '../../hooks/useDeleteAccount.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { formatCount } from '../../utils/bookingLabels.js';

function DeleteAccountScreen({ navigation }) {
  const { backend, config } = useServices();
  const { isProvider } = useCurrentUser();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data, error, refetch } = useQuery({
    queryKey: ['accountDeletionPreview'],
    queryFn: () => previewAccountDeletion(backend),
    gcTime: 0,
  });

  async function handleConfirm() {
    await deletion.run(data.unpaidEarningsMinor, { onError: () => refetch() });
    setIsConfirming(false);
  }

  const renderPreview = ({ hasBookingInProgress, openBookingCount, unpaidEarningsMinor }) => {
    const unpaidAmount = unpaidEarningsMinor > 0 && formatMoney(unpaidEarningsMinor, config.currency);
    const deleteButton = (
      <Button
        label="Delete my account"
        variant="danger"
        isDisabled={hasBookingInProgress}
        onPress={() => setIsConfirming(true)}
      />
    );
    return (
      <ScrollScreen footer={deleteButton}>
        {hasBookingInProgress && (
          <Notice
            tone="error"
            title={getErrorMessage({ code: 'booking-in-progress' })}
            message="Come back once the walk or stay has ended."
          />
        )}
        {unpaidAmount && (
          <Notice
            tone="warning"
            title={`${unpaidAmount} of your earnings hasn’t been paid out`}
            message="If you delete your account first, we may not be able to pay it to you."
          >
            <Button
              label="View earnings"
              variant="outlined"
              onPress={() => navigation.popTo('Tabs', { screen: 'Earnings' })}
            />
          </Notice>
        )}
        {openBookingCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(openBookingCount, 'upcoming booking')} will be canceled`}
            message="Nobody is charged, and we let the other side know."
          />
        )}
        <DeletionConsequences isProvider={isProvider} />
        {isConfirming && (
          <Dialog
            title="Delete your account?"
            message={`${unpaidAmount ? `You may lose ${unpaidAmount} in unpaid earnings. ` : ''}This can’t be undone.`}
            confirmLabel="Delete"
            isDestructive
            isPending={deletion.isPending}
            onCancel={() => setIsConfirming(false)}
            onConfirm={handleConfirm}
          />
        )}
      </ScrollScreen>
    );
  };

  return <AsyncContent result={{ data, error, retry: refetch }}>{renderPreview}</AsyncContent>;
}

export default DeleteAccountScreen;
