import { useState } from 'react';
import { PAGE_SIZE } from '../api/requests.js';
import { useSubscription } from './useSubscription.js';

/** A live list for PagedList. `subscribe` receives `params` plus `itemLimit`, which `loadMore` raises. */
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
      if (hasMore) setExtension({ paramsKey, itemLimit: itemLimit + pageSize, previousData: result.data });
    },
  };
}
