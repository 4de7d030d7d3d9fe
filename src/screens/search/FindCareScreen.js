import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { normalizeCity } from '../../../functions/domain/city.js';
import { isAvailableOnDates } from '../../../functions/domain/periodSelection.js';
import { fetchProviders } from '../../api/providerSearch.js';
import SearchFilters from '../../components/booking/SearchFilters.js';
import AppText from '../../components/common/AppText.js';
import EmptyState from '../../components/common/EmptyState.js';
import IconText from '../../components/common/IconText.js';
import PagedList from '../../components/common/PagedList.js';
import ProviderRow from '../../components/provider/ProviderRow.js';
import { RESULTS_DISCLAIMER } from '../../components/provider/VerifiedBadge.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useNow } from '../../hooks/useNow.js';
import { useOwnPets } from '../../hooks/useOwnPets.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { createCriteriaParams, selectPetIds } from '../../validation/bookingCriteria.js';

const INITIAL_DATES = { kind: 'walk', startDate: null, endDate: null };

function getUnavailableLabel(provider, dates, now) {
  if (provider.availability.length === 0) return 'Not taking bookings';
  if (!dates.startDate || isAvailableOnDates(provider, dates, now)) return null;
  return dates.startDate === dates.endDate ? 'Unavailable on this date' : 'Unavailable on these dates';
}

function FindCareScreen({ navigation }) {
  const { config } = useServices();
  const user = useCurrentUser();
  const now = useNow(millisecondsInMinute);
  const { data: pets = [] } = useOwnPets();
  const [dates, setDates] = useState(INITIAL_DATES);
  const [chosenPetIds, setChosenPetIds] = useState(null);
  const { kind } = dates;
  const petIds = chosenPetIds ?? selectPetIds(pets, { kind });
  const result = usePagedQuery('providers', fetchProviders, { cityKey: normalizeCity(user.city), kind });
  const providers = result.data?.filter(({ id }) => id !== user.id);

  // The tab stays mounted, so it searches again when it regains focus, except on return from a profile.
  const { refresh } = result;
  const isProfileOpenRef = useRef(false);
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (!isProfileOpenRef.current) refresh({ cancelRefetch: false });
        isProfileOpenRef.current = false;
      }),
    [navigation, refresh],
  );

  function openProfile(providerId) {
    isProfileOpenRef.current = true;
    navigation.navigate('ProviderProfile', { providerId, ...createCriteriaParams({ ...dates, petIds }) });
  }

  return (
    <PagedList
      result={{ ...result, data: providers }}
      itemGap={0}
      header={
        <>
          <SearchFilters
            dates={dates}
            pets={pets}
            petIds={petIds}
            now={now}
            onDatesChange={setDates}
            onPetIdsChange={setChosenPetIds}
          />
          {providers?.length > 0 && (
            <View>
              <IconText icon="map-marker-outline" role="heading" aria-level={2} color="textPrimary" isBold>
                In {user.city}, best rated first
              </IconText>
              <AppText variant="caption" color="textSecondary">
                {RESULTS_DISCLAIMER}
              </AppText>
            </View>
          )}
        </>
      }
      renderItem={(provider) => (
        <ProviderRow
          provider={provider}
          kind={kind}
          currency={config.currency}
          unavailableLabel={getUnavailableLabel(provider, dates, now)}
          isFirst={provider === providers[0]}
          isLast={provider === providers.at(-1)}
          onPress={() => openProfile(provider.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon="account-search-outline"
          title="No providers yet"
          message={`Nobody in ${user.city} offers this service so far. Try another one, or check your city.`}
          actionLabel="Change city"
          onAction={() => navigation.navigate('EditProfile')}
        />
      }
    />
  );
}

export default FindCareScreen;
