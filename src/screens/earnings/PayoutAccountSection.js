import { Linking, StyleSheet } from 'react-native';
import { createPayoutLink, refreshPayoutAccount } from '../../api/earnings.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import ListRow from '../../components/common/ListRow.js';
import Notice from '../../components/common/Notice.js';
import Spinner from '../../components/common/Spinner.js';
import { useServices } from '../../context/ServicesContext.js';
import { useWrite } from '../../hooks/useWrite.js';
import { spacing } from '../../styles/theme.js';
import { showToast } from '../../utils/toasts.js';

const INACTIVE_NOTICES = {
  none: {
    tone: 'warning',
    title: 'Add your bank to get paid',
    message: 'Our payments partner, Stripe, asks for a few details. We keep your earnings safe until then.',
    actionLabel: 'Set up payouts',
  },
  incomplete: {
    tone: 'warning',
    title: 'Finish setting up payouts',
    message: 'Stripe needs more details before we can send your earnings.',
    actionLabel: 'Continue setup',
  },
  in_review: {
    tone: 'info',
    title: 'Stripe is checking your details',
    message: 'We’ll send your earnings once that’s done.',
    actionLabel: 'Check again',
  },
  rejected: {
    tone: 'error',
    title: 'Stripe can’t send payouts to you',
    message: 'Open your Stripe account to see why. We keep your earnings safe meanwhile.',
    actionLabel: 'Open Stripe',
  },
};

/** The state of the provider's Stripe account, with the next step. */
function PayoutAccountSection({ accountStatus }) {
  const { backend } = useServices();
  const openStripe = useWrite(async () => Linking.openURL((await createPayoutLink(backend)).url));
  const refreshStatus = useWrite(async () => {
    await refreshPayoutAccount(backend);
    showToast('Your payout status is up to date.');
  });

  if (accountStatus === 'active') {
    return (
      <Card>
        <ListRow
          icon="bank-check"
          title="Payouts are on"
          description="Manage your bank in Stripe"
          trailing={openStripe.isPending && <Spinner />}
          onPress={() => openStripe.run()}
        />
      </Card>
    );
  }

  const { actionLabel, ...noticeProps } = INACTIVE_NOTICES[accountStatus];
  const action = accountStatus === 'in_review' ? refreshStatus : openStripe;
  return (
    <Notice {...noticeProps}>
      <Button
        label={actionLabel}
        isLoading={action.isPending}
        onPress={() => action.run()}
        style={styles.action}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.small },
});

export default PayoutAccountSection;
