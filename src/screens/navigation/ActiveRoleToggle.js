import RoleToggle from '../../components/navigation/RoleToggle.js';
import { useActiveRole } from '../../hooks/useActiveRole.js';
import { useUnreadCounts } from '../../hooks/useUnreadMessages.js';

function ActiveRoleToggle() {
  const { roles, activeRole, setActiveRole } = useActiveRole();
  const unreadCounts = useUnreadCounts();
  return (
    <RoleToggle roles={roles} activeRole={activeRole} unreadCounts={unreadCounts} onChange={setActiveRole} />
  );
}

export default ActiveRoleToggle;
