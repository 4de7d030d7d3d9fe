import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listTransitions } from '../../../functions/domain/transitions.js';
import AppText from '../../components/common/AppText.js';
import Button from '../../components/common/Button.js';
import SharingDisclosureDialog from '../../components/walk/SharingDisclosureDialog.js';
import { useServices } from '../../context/ServicesContext.js';
import { useDeviceWalk } from '../../hooks/useDeviceWalk.js';
import { useServerNow } from '../../hooks/useServerNow.js';
import { useWrite } from '../../hooks/useWrite.js';
import { spacing } from '../../styles/theme.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import PermissionStepsDialog from './PermissionStepsDialog.js';

/** For the provider: Start Walk on an accepted walk, or the way back to a running one. */
function ProviderWalkActions({ booking }) {
  const { tracking } = useServices();
  const navigation = useNavigation();
  const now = useServerNow();
  const deviceWalk = useDeviceWalk(booking.id);
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const [problem, setProblem] = useState(null);
  const openScreen = (routeName) => navigation.navigate(routeName, { bookingId: booking.id }, { pop: true });

  const start = useWrite(async () => {
    setIsDisclosureOpen(false);
    const permissionProblem = await tracking.requestPermissions();
    setProblem(permissionProblem);
    if (permissionProblem) return;
    await tracking.startWalk(booking);
    openScreen('ActiveWalk');
  });

  if (deviceWalk?.phase === 'ended') {
    return <Button label="Walk summary" icon="map-marker-path" onPress={() => openScreen('WalkSummary')} />;
  }
  if (booking.status === 'in_progress' && !start.isPending) {
    return (
      <Button label="Open active walk" icon="map-marker-path" onPress={() => openScreen('ActiveWalk')} />
    );
  }
  const errorCode = listTransitions(booking, 'provider', now).find(
    ({ action }) => action === 'startWalk',
  )?.errorCode;
  return (
    <View style={styles.actions}>
      <Button
        label="Start Walk"
        icon="play"
        isDisabled={Boolean(errorCode)}
        isLoading={start.isPending}
        onPress={() => setIsDisclosureOpen(true)}
      />
      {errorCode && (
        <AppText variant="detail" color="textSecondary" isCentered>
          {getErrorMessage({ code: errorCode })}
        </AppText>
      )}
      {isDisclosureOpen && (
        <SharingDisclosureDialog
          ownerName={booking.ownerName}
          onCancel={() => setIsDisclosureOpen(false)}
          onConfirm={start.run}
        />
      )}
      {problem && <PermissionStepsDialog problem={problem} onChange={setProblem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.tiny },
});

export default ProviderWalkActions;
