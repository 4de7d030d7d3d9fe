import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext.js';

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/**
 * A cached, cursor-paged list for PagedList. `fetchItems(backend, params, cursor)` is a function from api/
 * that returns the result of `fetchPage`; `queryName` keys the cache. Null `params` skip the query.
 */
export function usePagedQuery(queryName, fetchItems, params) {
  const { backend } = useServices();
  const result = useInfiniteQuery({
    queryKey: [queryName, params],
    queryFn: ({ pageParam }) => fetchItems(backend, params, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled: params !== null,
  });

  return {
    data: result.data,
    error: result.error,
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    refresh: result.refetch,
    retry: () => (result.isFetchNextPageError ? result.fetchNextPage() : result.refetch()),
    loadMore() {
      if (result.hasNextPage && !result.isFetching && !result.error) result.fetchNextPage();
    },
  };
}
