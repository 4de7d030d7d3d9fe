import { useActiveRole } from '../../hooks/useActiveRole.js';
import RoleHome from './RoleHome.js';

function HomeScreen() {
  const role = useActiveRole().activeRole === 'provider' ? 'provider' : 'owner';
  return <RoleHome key={role} role={role} />;
}

export default HomeScreen;
