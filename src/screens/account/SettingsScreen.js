import AppText from '../../components/common/AppText.js';
import Avatar from '../../components/common/Avatar.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import ListRow from '../../components/common/ListRow.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import { useCurrentUser } from '../../context/CurrentUserContext.js';
import { useActiveRole } from '../../hooks/useActiveRole.js';
import ActiveRoleToggle from '../navigation/ActiveRoleToggle.js';
import NotificationSettingsSection from './NotificationSettingsSection.js';
import SignOutButton from './SignOutButton.js';

const ROLE_DESCRIPTIONS = {
  owner: 'Book care for your pets and follow their walks.',
  provider: 'Offer walks, boarding and daycare on your own schedule.',
  verifier: 'Review the IDs that providers submit.',
};

function SettingsScreen({ navigation }) {
  const { displayName, city } = useCurrentUser();
  const { activeRole } = useActiveRole();
  return (
    <ScrollScreen>
      <Card>
        <ListRow
          aria-label={`Edit profile: ${displayName}, ${city}`}
          leading={<Avatar name={displayName} size={60} />}
          title={displayName}
          description={city}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <Card title="Use Amblepaw as">
        <ActiveRoleToggle />
        <AppText variant="detail" color="textSecondary">
          {ROLE_DESCRIPTIONS[activeRole]}
        </AppText>
      </Card>
      <NotificationSettingsSection />
      <SignOutButton />
      <Button
        label="Delete account"
        variant="dangerText"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ScrollScreen>
  );
}

export default SettingsScreen;
