import {useEffect, useState} from 'react';

interface InfiniteQuery {
  hasNextPage: boolean;
  isError: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/**
 * Returns a list's `onEndReached`. A list reports its end once, so a report that arrives during a
 * refetch is kept until that refetch settles.
 */
export function useNextPage(query: InfiniteQuery): () => void {
  const {hasNextPage, isError, isFetching, isFetchingNextPage, fetchNextPage} = query;
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (!isRequested || isFetching) return;
    setIsRequested(false);
    if (hasNextPage) fetchNextPage();
  }, [isRequested, isFetching, hasNextPage, fetchNextPage]);

  // An error footer changes the list's length, which reports the end again and would retry forever.
  return () => setIsRequested(hasNextPage && !isFetchingNextPage && !isError);
}
