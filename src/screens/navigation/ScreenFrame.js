import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import HeaderBar from '../../components/navigation/HeaderBar.js';
import OfflineBanner from '../../components/navigation/OfflineBanner.js';
import ScreenErrorBoundary from '../../components/navigation/ScreenErrorBoundary.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { colors } from '../../styles/theme.js';
import DeviceWalkBanner from './DeviceWalkBanner.js';

const TAB_EDGES = ['top', 'right'];

/**
 * Wraps every screen in its insets, keyboard avoidance, header and banners.
 * A screen changes its header with `navigation.setOptions({ title, headerRight })`.
 */
function ScreenFrame({ navigation, route, options, isTab, children }) {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  // Active walk keeps working offline, and says so itself.
  const hasOfflineBanner = !isOnline && route.name !== 'ActiveWalk';
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);
  return (
    <KeyboardAvoidingView behavior="padding" inert={!isFocused} style={styles.frame}>
      <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={styles.frame}>
        <HeaderBar title={options.title} onBack={isTab || isFirstRoute ? undefined : navigation.goBack}>
          {options.headerRight?.()}
        </HeaderBar>
        {isFocused && <DeviceWalkBanner navigation={navigation} route={route} />}
        {isFocused && hasOfflineBanner && <OfflineBanner />}
        <View style={styles.content}>
          <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface },
  content: { flex: 1, backgroundColor: colors.background },
});

export default ScreenFrame;
