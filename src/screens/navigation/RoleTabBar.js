import { useEffect, useRef } from 'react';
import BottomBar from '../../components/navigation/BottomBar.js';
import Sidebar from '../../components/navigation/Sidebar.js';
import { useActiveRole } from '../../hooks/useActiveRole.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useUnreadCounts } from '../../hooks/useUnreadMessages.js';
import { TAB_ROUTES } from '../routes.js';
import ActiveRoleToggle from './ActiveRoleToggle.js';

const listRoleTabs = (role) => TAB_ROUTES.filter(({ roles }) => roles.includes(role));

/** Shows the tabs of the active role, and keeps that role and the focused tab consistent. */
function RoleTabBar({ state, navigation }) {
  const isWide = useIsWide();
  const { activeRole, setActiveRole } = useActiveRole();
  const unreadCounts = useUnreadCounts();
  const focusedTab = TAB_ROUTES.find(({ name }) => name === state.routes[state.index].name);
  const previousTabRef = useRef(null);

  // A link to another role's tab switches the role; a role switch leaves another role's tab.
  useEffect(() => {
    const hasTabChanged = previousTabRef.current !== focusedTab;
    previousTabRef.current = focusedTab;
    if (focusedTab.roles.includes(activeRole)) return;
    if (hasTabChanged) setActiveRole(focusedTab.roles[0]);
    else navigation.navigate(listRoleTabs(activeRole)[0].name);
  }, [activeRole, focusedTab, navigation, setActiveRole]);

  const items = listRoleTabs(activeRole).map(({ name, title, label = title, icon }) => {
    const isSelected = name === focusedTab.name;
    const count = name === 'Inbox' ? unreadCounts.owner + unreadCounts.provider : 0;
    const touchableProps = {
      role: 'tab',
      'aria-label': count > 0 ? `${label}, ${count} unread` : label,
      'aria-selected': isSelected,
      onPress: () => navigation.navigate(name),
    };
    return { key: name, label, icon, count, isSelected, touchableProps };
  });

  return isWide ? <Sidebar items={items} roleToggle={<ActiveRoleToggle />} /> : <BottomBar items={items} />;
}

export default RoleTabBar;
