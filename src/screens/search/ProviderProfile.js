import { useState } from 'react';
import { checkBookable } from '../../../functions/domain/bookableProvider.js';
import { fetchReviews } from '../../api/reviews.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import Notice from '../../components/common/Notice.js';
import PagedList from '../../components/common/PagedList.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import ProviderHeader from '../../components/provider/ProviderHeader.js';
import ProviderListing from '../../components/provider/ProviderListing.js';
import ReviewRow from '../../components/reviews/ReviewRow.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { getErrorMessage } from '../../utils/errorMessages.js';

const TABS = [
  { value: 'services', label: 'Services' },
  { value: 'reviews', label: 'Reviews' },
];
// Both tabs share one list, so that a switch keeps the scroll position; Services is all header.
const EMPTY_RESULT = { data: [] };

const renderReview = (review) => (
  <Card>
    <ReviewRow review={review} />
  </Card>
);

function ProviderProfile({ provider, onBook }) {
  const { config } = useServices();
  const errorCode = checkBookable(provider, useCurrentUser().id);
  const [tab, setTab] = useState('services');
  const showsReviews = tab === 'reviews';
  const reviewsResult = usePagedQuery(
    'reviews',
    fetchReviews,
    showsReviews ? { providerId: provider.id } : null,
  );

  return (
    <PagedList
      result={showsReviews ? reviewsResult : EMPTY_RESULT}
      renderItem={renderReview}
      header={
        <>
          <Card>
            <ProviderHeader provider={provider} />
            {errorCode ? (
              <Notice message={getErrorMessage({ code: errorCode })} />
            ) : (
              <Button label="Book" onPress={onBook} />
            )}
          </Card>
          <SegmentedControl label="Profile sections" options={TABS} value={tab} onChange={setTab} />
          {!showsReviews && <ProviderListing provider={provider} currency={config.currency} />}
        </>
      }
      emptyState={
        showsReviews && (
          <EmptyState
            icon="star-outline"
            title="Be the first"
            message="Owners can write a review after a completed booking."
          />
        )
      }
    />
  );
}

export default ProviderProfile;
