import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';

const INITIAL_RESULT = { data: undefined, error: null, isFromCache: false };

/**
 * Keeps live data from `subscribe(backend, params, observer)`, a function from api/.
 * `params` holds JSON values; null skips the subscription. `data` is undefined until it has loaded.
 */
export function useSubscription(subscribe, params) {
  const { backend } = useServices();
  const paramsKey = JSON.stringify(params);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    const currentParams = JSON.parse(paramsKey);
    if (!currentParams) return undefined;
    let latestData;
    return subscribe(backend, currentParams, {
      onData(data, { isFromCache }) {
        latestData = data;
        setResult({ paramsKey, data, error: null, isFromCache });
      },
      onError(error) {
        if (error.code === 'permission-denied') latestData = undefined;
        setResult({ paramsKey, data: latestData, error, isFromCache: true });
      },
    });
  }, [backend, subscribe, paramsKey, retryCount]);

  const retry = useCallback(() => {
    setResult(null);
    setRetryCount((count) => count + 1);
  }, []);

  const { data, error, isFromCache } = result?.paramsKey === paramsKey ? result : INITIAL_RESULT;
  return { data, error, isFromCache, retry };
}
