import { TestEnvironment } from 'jest-environment-node';

const GLOBALS = {
  performance,
  structuredClone,
  TextDecoder,
  URL,
  URLSearchParams,
  // Unlike a phone's HTTP client, Node's does not retry when the emulator has closed a reused connection.
  fetch(input, init) {
    const request = new Request(input, init);
    request.headers.set('Connection', 'close');
    return fetch(request);
  },
  // React Query's cache timers would keep the process alive for 5 minutes.
  setTimeout: (...args) => setTimeout(...args).unref(),
};

/** Restores the globals that jest-expo replaces with stubs, so that Firebase can reach the emulators. */
export default class NetworkEnvironment extends TestEnvironment {
  handleTestEvent({ name }) {
    // Again at run_start, because each load of `expo` replaces them.
    if (name === 'setup' || name === 'run_start') Object.assign(this.global, GLOBALS);
  }
}
