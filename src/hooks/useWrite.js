import { useEffect, useRef, useState } from 'react';
import { hideToast, showErrorToast } from '../utils/toasts.js';

/**
 * Runs the async function `write` for a user action. A call made while one is pending is ignored, and a
 * failure shows a toast whose Retry calls the latest `write` with the same arguments.
 */
export function useWrite(write) {
  const [isPending, setIsPending] = useState(false);
  const stateRef = useRef({ write, isPending: false, hasErrorToast: false, isMounted: false });

  useEffect(() => {
    stateRef.current.write = write;
  });

  useEffect(() => {
    const state = stateRef.current;
    state.isMounted = true;
    return () => {
      state.isMounted = false;
      if (state.hasErrorToast) hideToast();
    };
  }, []);

  async function run(...args) {
    const state = stateRef.current;
    if (state.isPending) return;
    if (state.hasErrorToast) hideToast();
    Object.assign(state, { isPending: true, hasErrorToast: false });
    setIsPending(true);
    try {
      await state.write(...args);
    } catch (error) {
      state.hasErrorToast = true;
      if (!error.code) console.error(error);
      showErrorToast(error, state.isMounted ? () => run(...args) : undefined);
    } finally {
      state.isPending = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
