import { FEE_PERCENT } from '../../../functions/domain/pricing.js';
import { subscribeToEarnings, subscribeToPayouts } from '../../api/earnings.js';
import AppText from '../../components/common/AppText.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import EmptyState from '../../components/common/EmptyState.js';
import PagedList from '../../components/common/PagedList.js';
import EarningsTotals from '../../components/earnings/EarningsTotals.js';
import PayoutRow from '../../components/earnings/PayoutRow.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { usePagedSubscription } from '../../hooks/usePagedSubscription.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import PayoutAccountSection from './PayoutAccountSection.js';

function EarningsScreen({ navigation }) {
  const { config } = useServices();
  const params = { providerId: useCurrentUser().id };
  const earningsResult = useSubscription(subscribeToEarnings, params);
  const payoutsResult = usePagedSubscription(subscribeToPayouts, params);

  const renderHeader = (earnings) => (
    <>
      <EarningsTotals earnings={earnings} currency={config.currency} />
      <PayoutAccountSection accountStatus={earnings.accountStatus} />
      {payoutsResult.data?.length > 0 && (
        <AppText role="heading" aria-level={2} variant="subheading">
          Completed bookings
        </AppText>
      )}
    </>
  );

  const renderPayout = (payout) => (
    <PayoutRow
      payout={payout}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: payout.bookingId })}
    />
  );

  return (
    <AsyncContent result={earningsResult}>
      {(earnings) => (
        <PagedList
          result={payoutsResult}
          header={renderHeader(earnings)}
          renderItem={renderPayout}
          emptyState={
            <EmptyState
              icon="wallet-outline"
              title="No earnings yet"
              message={`You keep ${100 - FEE_PERCENT}% of every booking you complete.`}
            />
          }
        />
      )}
    </AsyncContent>
  );
}

export default EarningsScreen;
