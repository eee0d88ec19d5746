import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { takePages } from "../services/cache/persistedQueries.js";

/** A page is a `searchLots` response or an array of documents. */
const getPageItems = (page) => page.lots ?? page;

/** Wraps an infinite query, flattening its pages into `data`. */
export const usePaginatedQuery = (options) => {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(options);
  const {
    isError,
    isPlaceholderData,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
  } = query;
  // The previous key's data is shown only during a fetch, never after a failure or while offline.
  const pages =
    isPlaceholderData && !isFetching ? undefined : query.data?.pages;
  const data = useMemo(() => pages?.flatMap(getPageItems), [pages]);

  const loadMore = () => {
    if (hasNextPage && !isFetchingNextPage) query.fetchNextPage();
  };
  // Drops all but the first page, since an infinite query refetches every cached page in sequence.
  const refetch = () => {
    queryClient.setQueryData(
      options.queryKey,
      (cachedData) => cachedData && takePages(cachedData, 1),
    );
    return query.refetch();
  };

  return {
    data,
    total: pages?.[0].total,
    isError,
    isPlaceholderData,
    hasMore: hasNextPage,
    loadMore,
    refetch,
  };
};
