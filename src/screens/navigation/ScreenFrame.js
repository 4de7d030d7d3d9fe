import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import HeaderBar from '../../components/navigation/HeaderBar.js';
import OfflineBanner from '../../components/navigation/OfflineBanner.js';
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
  const hasBackButton = !isTab && route.name !== 'Welcome';
  // A link that was opened across sign-in has no screen below it.
  const handleBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={styles.frame}>
        <HeaderBar title={options.title} onBack={hasBackButton ? handleBack : undefined}>
          {options.headerRight?.()}
        </HeaderBar>
        {isFocused && <DeviceWalkBanner navigation={navigation} route={route} />}
        {isFocused && hasOfflineBanner && <OfflineBanner />}
        <View style={styles.content}>{children}</View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface },
  content: { flex: 1, backgroundColor: colors.background },
});

export default ScreenFrame;
