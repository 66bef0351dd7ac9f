/** Null requests the first page; axios omits null parameters. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of a route that returns `{ items, nextCursor }`. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: Cursor }) => lastPage.nextCursor,
};
