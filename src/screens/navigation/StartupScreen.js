import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import AsyncContent from '../../components/common/AsyncContent.js';
import Notice from '../../components/common/Notice.js';
import EndWalkButton from '../../components/walk/EndWalkButton.js';
import { useServices } from '../../context/ServicesContext.js';
import { useWrite } from '../../hooks/useWrite.js';
import { spacing } from '../../styles/theme.js';

const selectActiveWalk = ({ walks }) => walks?.find(({ phase }) => phase === 'active');

/** Shown until `session` loads. Tracking resumes without a session, so a walk can also be ended without one. */
function StartupScreen({ session }) {
  const { tracking } = useServices();
  const walk = useStore(tracking.store, selectActiveWalk);
  const end = useWrite(tracking.endWalk);
  return (
    <SafeAreaView style={styles.screen}>
      <AsyncContent result={{ ...session, data: undefined }} />
      {walk && (
        <>
          <Notice
            tone="info"
            title={`Walking ${walk.petNames}`}
            message="You can end the walk while Amblepaw connects."
          />
          <EndWalkButton isLoading={end.isPending} onPress={() => end.run(walk.bookingId)} />
        </>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.compact, padding: spacing.medium },
});

export default StartupScreen;
