import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../src/components/common/AppText.js';
import Icon from '../../../src/components/common/Icon.js';
import Touchable from '../../../src/components/common/Touchable.js';
import { useServices } from '../../../src/context/ServicesContext.js';
import { colors, sizes, spacing } from '../../../src/styles/theme.js';
import { shellColors } from './shellColors.js';
import { simulatorStore } from './simulatorStore.js';

const CONTROLS = [
  { label: 'Stand still', icon: 'human-male', field: 'isStandingStill' },
  { label: 'Lose GPS', icon: 'crosshairs-off', field: 'isGpsLost' },
  { label: 'Go offline', icon: 'airplane', field: 'isOffline' },
  {
    label: 'Deny permission',
    icon: 'cancel',
    field: 'locationAccess',
    offValue: 'granted',
    onValue: 'blocked',
  },
];

/** The simulated walker's switches, below the app while this tab holds a walk. */
function SimulatorControls() {
  const { tracking } = useServices();
  const state = useStore(simulatorStore);
  const hasWalk = useStore(tracking.store, ({ walks }) => walks?.length > 0);
  if (!hasWalk && !state.isOffline) return null;

  function handleChange(changes) {
    simulatorStore.setState(changes);
    tracking.reconcileTracking();
  }

  return (
    <View role="group" aria-label="Simulated walker" style={styles.bar}>
      {CONTROLS.map(({ label, icon, field, offValue = false, onValue = true }) => {
        const isOn = state[field] !== offValue;
        return (
          <Touchable
            key={field}
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            style={[styles.control, isOn && styles.activeControl]}
            onPress={() => handleChange({ [field]: isOn ? offValue : onValue })}
          >
            <Icon name={icon} size={16} color={colors.onPrimary} />
            <AppText variant="caption" color="onPrimary">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', backgroundColor: shellColors.background },
  control: {
    flexGrow: 1,
    maxWidth: 140,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
  },
  activeControl: { backgroundColor: colors.warning },
});

export default SimulatorControls;
