import { useLayoutEffect } from 'react';
import { useActiveRole } from '../../hooks/useActiveRole.js';
import RoleHome from './RoleHome.js';
import SwitchRoleButton from './SwitchRoleButton.js';

function BookingsHomeScreen({ navigation }) {
  const role = useActiveRole().activeRole === 'provider' ? 'provider' : 'owner';
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <SwitchRoleButton /> });
  }, [navigation]);
  return <RoleHome key={role} role={role} />;
}

export default BookingsHomeScreen;
