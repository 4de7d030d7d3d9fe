import { TestEnvironment } from 'jest-environment-node';

const NODE_GLOBALS = { fetch, performance, structuredClone, TextDecoder, URL, URLSearchParams };

// React Query's cache timers would keep the process alive for 5 minutes.
const setUnreferencedTimeout = (...args) => setTimeout(...args).unref();

/** Restores the globals that jest-expo replaces with stubs, so that Firebase can reach the emulators. */
export default class NetworkEnvironment extends TestEnvironment {
  handleTestEvent({ name }) {
    // Again at run_start, because each load of `expo` replaces them.
    if (name !== 'setup' && name !== 'run_start') return;
    Object.assign(this.global, NODE_GLOBALS, { setTimeout: setUnreferencedTimeout });
  }
}
