import { limit, query, startAfter } from "firebase/firestore";
import { fetchDocuments } from "./documents.js";

const PAGE_SIZE = 24;

/**
 * Returns infinite-query options for keyset pagination over `buildQuery()`.
 * `getCursorValues(item)` returns the item's values for the query's `orderBy` fields.
 */
export const getPaginationOptions = ({
  queryKey,
  buildQuery,
  getCursorValues,
}) => ({
  queryKey,
  staleTime: 0,
  initialPageParam: null,
  getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : null),
  queryFn: ({ pageParam: lastItem }) => {
    const cursor = lastItem ? [startAfter(...getCursorValues(lastItem))] : [];
    return fetchDocuments(query(buildQuery(), ...cursor, limit(PAGE_SIZE)));
  },
});
