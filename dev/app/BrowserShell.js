import { StyleSheet, View } from 'react-native';
import { ServicesContext } from '../../src/context/ServicesContext.js';
import PromptHost from './PromptHost.js';
import NotificationStrip from './tracking/NotificationStrip.js';
import SimulatorControls from './tracking/SimulatorControls.js';

/** Surrounds the app with the stand-ins for a phone's own interface. */
function BrowserShell({ services, children }) {
  return (
    <ServicesContext value={services}>
      <View style={styles.column}>
        <NotificationStrip />
        {children}
        <SimulatorControls />
      </View>
      <PromptHost />
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});

export default BrowserShell;
