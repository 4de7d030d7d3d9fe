import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { Portal } from 'react-native-paper';
import AsyncContent from '../../components/common/AsyncContent.js';
import { CurrentUserContext } from '../../context/CurrentUserContext.js';
import { useSession } from '../../hooks/useSession.js';
import { useHasDeletionStarted } from '../../hooks/useHasDeletionStarted.js';
import { colors } from '../../styles/theme.js';
import FinishDeletionScreen from '../account/FinishDeletionScreen.js';
import SignInScreen from '../account/SignInScreen.js';
import WelcomeScreen from '../account/WelcomeScreen.js';
import ChatProvider from '../chat/ChatProvider.js';
import { STACK_ROUTES } from '../routes.js';
import { linking } from './linking.js';
import MainTabs from './MainTabs.js';
import ScreenFrame from './ScreenFrame.js';
import StartupScreen from './StartupScreen.js';

const Stack = createStackNavigator();
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE = { formatter: (options) => [options?.title, 'Amblepaw'].filter(Boolean).join(' · ') };

const renderFrame = (props) => <ScreenFrame {...props} />;

// A screen instance shows one document for its whole life.
const getScreenId = ({ params = {} }) => params.bookingId ?? params.providerId ?? params.petId;

function renderScreens(session, hasDeletionStarted) {
  const { authUser, user } = session.data ?? {};
  if (!authUser) {
    return (
      <Stack.Screen name="SignIn">
        {() => <AsyncContent result={session}>{() => <SignInScreen />}</AsyncContent>}
      </Stack.Screen>
    );
  }
  if (hasDeletionStarted) {
    return (
      <Stack.Screen
        name="FinishDeletion"
        component={FinishDeletionScreen}
        layout={renderFrame}
        options={{ title: 'Delete account' }}
      />
    );
  }
  if (!user) {
    return (
      <Stack.Screen
        name="Welcome"
        component={WelcomeScreen}
        layout={renderFrame}
        options={{ title: 'Welcome' }}
      />
    );
  }
  return (
    <>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {STACK_ROUTES.filter(({ isVerifierOnly }) => !isVerifierOnly || user.isVerifier).map(
        ({ name, component, title }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={getScreenId}
            layout={renderFrame}
            options={{ title }}
          />
        ),
      )}
    </>
  );
}

function RootNavigator() {
  const session = useSession();
  const hasDeletionStarted = useHasDeletionStarted(session.data);
  // The container mounts when the first session is known and then stays, to keep a link across sign-in.
  const [hasStarted, setHasStarted] = useState(false);
  if (session.data && !hasStarted) setHasStarted(true);
  if (!hasStarted) return <StartupScreen session={session} />;

  const user = session.data?.user;
  return (
    <CurrentUserContext value={user}>
      <ChatProvider userId={user?.id ?? null}>
        <Portal.Host>
          <NavigationContainer linking={linking} theme={NAVIGATION_THEME} documentTitle={DOCUMENT_TITLE}>
            <Stack.Navigator screenOptions={SCREEN_OPTIONS} UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
              {renderScreens(session, hasDeletionStarted)}
            </Stack.Navigator>
          </NavigationContainer>
        </Portal.Host>
      </ChatProvider>
    </CurrentUserContext>
  );
}

export default RootNavigator;
