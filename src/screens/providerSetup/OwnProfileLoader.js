import { useNavigation } from '@react-navigation/native';
import { createProviderProfile, subscribeToProviderProfile } from '../../api/providerProfiles.js';
import AsyncContent from '../../components/common/AsyncContent.js';
import ProviderIntro from '../../components/provider/ProviderIntro.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useActiveRole } from '../../hooks/useActiveRole.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { useWrite } from '../../hooks/useWrite.js';
import { getDeviceTimeZone } from '../../utils/dateFormat.js';

/** Renders `children(profile)` for the user's own provider profile, after offering to create it. */
function OwnProfileLoader({ children }) {
  const { backend } = useServices();
  const navigation = useNavigation();
  const { setActiveRole } = useActiveRole();
  const user = useCurrentUser();
  const profileResult = useSubscription(
    subscribeToProviderProfile,
    user.isProvider ? { providerId: user.id } : null,
  );
  const creation = useWrite(() => createProviderProfile(backend, { timeZone: getDeviceTimeZone() }));

  function openOwnerHome() {
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    setActiveRole('owner');
  }

  if (!user.isProvider) {
    return <ProviderIntro isPending={creation.isPending} onStart={creation.run} onDismiss={openOwnerHome} />;
  }
  return <AsyncContent result={profileResult}>{children}</AsyncContent>;
}

export default OwnProfileLoader;
