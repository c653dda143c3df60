interface KeysetPaging {
  initialPageParam: string | undefined;
  getNextPageParam: (lastPage: { nextCursor: string | null }) => string | undefined;
}

/** `useInfiniteQuery` options for a list of the form `{ items, nextCursor }`; `pageParam` is the cursor. */
export const KEYSET_PAGING: KeysetPaging = {
  initialPageParam: undefined,
  getNextPageParam: lastPage => lastPage.nextCursor ?? undefined,
};
