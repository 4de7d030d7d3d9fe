import { useKeepAwake } from 'expo-keep-awake';

// Without it, a lock that the system refused or has already released rejects on unmount.
const OPTIONS = { suppressDeactivateWarnings: true };

/** Keeps the screen on while it is rendered. */
function KeepAwake() {
  useKeepAwake(undefined, OPTIONS);
  return null;
}

export default KeepAwake;
