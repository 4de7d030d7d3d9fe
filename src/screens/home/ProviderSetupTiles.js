import { useNavigation } from '@react-navigation/native';
import SetupTile from '../../components/home/SetupTile.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useProvider } from '../../hooks/useProvider.js';

const PROFILE_STEP = {
  routeName: 'ProviderSetup',
  tone: 'warning',
  icon: 'hand-heart-outline',
  title: 'Set up your listing',
  description: 'Verify your ID, then add your prices and hours.',
};
const IDENTITY_STEPS = {
  none: {
    routeName: 'IdentityCheck',
    tone: 'warning',
    icon: 'shield-account-outline',
    title: 'Verify your ID',
    description: 'Owners can find you once it’s approved.',
  },
  pending: {
    routeName: 'ProviderSetup',
    tone: 'info',
    icon: 'clock-outline',
    title: 'We’re checking your ID',
    description: 'We’ll tell you as soon as it’s done.',
  },
  rejected: {
    routeName: 'ProviderSetup',
    tone: 'error',
    icon: 'shield-alert-outline',
    title: 'Your ID needs another look',
    description: 'See why, and what to do next.',
  },
};
const SERVICES_STEP = {
  routeName: 'ProviderServices',
  tone: 'success',
  icon: 'tag-outline',
  title: 'Add your services',
  description: 'Choose what you offer, and at what price.',
};
const SCHEDULE_STEP = {
  routeName: 'ProviderSchedule',
  tone: 'info',
  icon: 'calendar-clock',
  title: 'Set your hours',
  description: 'Owners can book only inside them.',
};

/** `profile` is null for a user who has not started Provider setup. */
function listOpenSteps(profile) {
  if (!profile) return [PROFILE_STEP];
  return [
    IDENTITY_STEPS[profile.verification],
    profile.services.length === 0 && SERVICES_STEP,
    profile.availability.length === 0 && SCHEDULE_STEP,
  ].filter(Boolean);
}

/** The steps that are left before owners can book the user. */
function ProviderSetupTiles() {
  const navigation = useNavigation();
  const { data: profile } = useProvider(useCurrentUser().id);
  if (profile === undefined) return null;
  return listOpenSteps(profile).map(({ routeName, ...tileProps }) => (
    <SetupTile key={routeName} onPress={() => navigation.navigate(routeName)} {...tileProps} />
  ));
}

export default ProviderSetupTiles;
