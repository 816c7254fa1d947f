import type { ProgrammeOffer } from '@debei/core/schemas/sources';
import { useEffect } from 'react';
import { useDeskTasksInfiniteQuery } from '@/api/sources';

/** A waiting offer. After a reload it may be on a page of the desk's tasks that is not there yet. */
export function useOffer(id: string | undefined): { offer?: ProgrammeOffer; isLoading: boolean } {
  const { data, isLoading, isFetching, isError, hasNextPage, fetchNextPage } =
    useDeskTasksInfiniteQuery(undefined, { skip: !id });
  const offer = data?.pages.flatMap(({ offers }) => offers).find((each) => each.id === id);
  const isFurtherOn = Boolean(id) && !offer && hasNextPage && !isError;
  useEffect(() => {
    if (isFurtherOn && !isFetching) void fetchNextPage();
  }, [isFurtherOn, isFetching, data, fetchNextPage]);
  return { offer, isLoading: isLoading || isFurtherOn };
}
