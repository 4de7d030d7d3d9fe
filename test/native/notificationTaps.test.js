import 'react-native-gesture-handler/jestSetup.js';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { ServicesContext } from '../../src/context/ServicesContext.js';
import { useNotificationTaps } from '../../src/hooks/useNotificationTaps.js';

jest.useFakeTimers();

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();
const LINKING = {
  prefixes: [],
  getInitialURL: () => null,
  subscribe: () => () => {},
  config: { screens: { Tabs: { screens: { Earnings: 'earnings' } }, Chat: 'bookings/:bookingId/chat' } },
};

const EmptyScreen = () => null;

function Tabs() {
  useNotificationTaps();
  return (
    <Tab.Navigator>
      <Tab.Screen name="Home" component={EmptyScreen} />
      <Tab.Screen name="Earnings" component={EmptyScreen} />
    </Tab.Navigator>
  );
}

test.each([
  ['/bookings/b1/chat', { name: 'Chat', params: { bookingId: 'b1' } }],
  ['/earnings', { name: 'Earnings' }],
])('the tap that launched the app opens %s', async (link, expectedRoute) => {
  const navigationRef = createNavigationContainerRef();
  const localNotifications = {
    // As the adapter does, this reports the launch tap synchronously, and only to the first subscriber.
    subscribeToTaps: jest.fn().mockImplementationOnce((listener) => listener(link)),
  };
  render(
    <ServicesContext value={{ localNotifications }}>
      <NavigationContainer ref={navigationRef} linking={LINKING}>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Chat" component={EmptyScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
});
