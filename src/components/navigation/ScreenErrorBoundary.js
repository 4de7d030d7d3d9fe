import { ErrorBoundary } from 'react-error-boundary';
import AsyncContent from '../common/AsyncContent.js';

const renderFallback = ({ error, resetErrorBoundary }) => (
  <AsyncContent result={{ error, retry: resetErrorBoundary }} />
);

/** An uncaught render error would end the process, and with it the recording of a walk. */
function ScreenErrorBoundary({ children }) {
  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}

export default ScreenErrorBoundary;
