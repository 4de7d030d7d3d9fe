import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useActiveRole } from '../../hooks/useActiveRole.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useNotificationTaps } from '../../hooks/useNotificationTaps.js';
import { usePushNotifications } from '../../hooks/usePushNotifications.js';
import { TAB_ROUTES } from '../routes.js';
import RoleTabBar from './RoleTabBar.js';
import ScreenFrame from './ScreenFrame.js';

const Tab = createBottomTabNavigator();
const renderTabBar = (props) => <RoleTabBar {...props} />;
const renderFrame = (props) => <ScreenFrame isTab {...props} />;

/** The bottom screen of the stack: it stays mounted for as long as a user is signed in. */
function MainTabs({ navigation }) {
  usePushNotifications(navigation);
  useNotificationTaps();
  const isWide = useIsWide();
  const { roles, activeRole } = useActiveRole();
  const tabs = TAB_ROUTES.filter((tab) => tab.roles.some((role) => roles.includes(role)));
  return (
    <Tab.Navigator
      initialRouteName={tabs.find((tab) => tab.roles.includes(activeRole)).name}
      backBehavior="history"
      tabBar={renderTabBar}
      screenLayout={renderFrame}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {tabs.map(({ name, component, title }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Tab.Navigator>
  );
}

export default MainTabs;
