import AsyncContent from '../../components/common/AsyncContent.js';
import { useProvider } from '../../hooks/useProvider.js';
import ProviderProfile from './ProviderProfile.js';

/** Passes its params, which hold the search's booking criteria, on to the Booking form. */
function ProviderProfileScreen({ navigation, route }) {
  return (
    <AsyncContent result={useProvider(route.params.providerId)}>
      {(provider) => (
        <ProviderProfile
          provider={provider}
          onBook={() => navigation.navigate('BookingForm', route.params)}
        />
      )}
    </AsyncContent>
  );
}

export default ProviderProfileScreen;
