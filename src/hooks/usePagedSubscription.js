import { useState } from 'react';
import { PAGE_SIZE } from '../api/requests.js';
import { useSubscription } from './useSubscription.js';

/**
 * A live list for PagedList. `subscribe` receives `params` plus `itemLimit`. A new limit reads every item
 * again, so `loadMore` doubles it, which keeps the total reads linear in the length of the list.
 */
export function usePagedSubscription(subscribe, params, pageSize = PAGE_SIZE) {
  const paramsKey = JSON.stringify(params);
  const [extension, setExtension] = useState(null);
  const { itemLimit, previousData } =
    extension?.paramsKey === paramsKey ? extension : { itemLimit: pageSize };
  const result = useSubscription(subscribe, params && { ...params, itemLimit });
  const hasMore = result.data?.length >= itemLimit;

  return {
    ...result,
    data: result.data ?? previousData,
    hasMore,
    isLoadingMore: Boolean(previousData) && !result.data && !result.error,
    loadMore() {
      if (hasMore) setExtension({ paramsKey, itemLimit: 2 * itemLimit, previousData: result.data });
    },
  };
}
