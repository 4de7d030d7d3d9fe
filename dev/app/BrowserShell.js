import { ServicesContext } from '../../src/context/ServicesContext.js';
import PromptHost from './PromptHost.js';

/** Surrounds the app with the stand-ins for a phone's own interface. */
function BrowserShell({ services, children }) {
  return (
    <ServicesContext value={services}>
      {children}
      <PromptHost />
    </ServicesContext>
  );
}

export default BrowserShell;
