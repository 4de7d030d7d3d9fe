import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme.js';
import { getErrorMessage, isRetryableError } from '../../utils/errorMessages.js';
import EmptyState from './EmptyState.js';
import Spinner from './Spinner.js';

const NOT_FOUND_ERROR = { code: 'not-found' };

/** Renders `children(result.data)`, or the loading, error or not-found state of a data hook's `result`. */
function AsyncContent({ result, children }) {
  if (result.data) return children(result.data);
  const error = result.data === null ? NOT_FOUND_ERROR : result.error;
  if (!error) return <Spinner size="large" style={styles.spinner} />;
  if (!isRetryableError(error)) {
    return <EmptyState icon="magnify-close" title="Not available" message={getErrorMessage(error)} />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      title="This didn’t load"
      message={getErrorMessage(error)}
      actionLabel="Try again"
      onAction={result.retry}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.large },
});

export default AsyncContent;
