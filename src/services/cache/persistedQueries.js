import { partition, sortBy } from "es-toolkit/array";
import { isLotKey, isPrivateKey } from "./queryKeys.js";

/** AsyncStorage on Android cannot read a value above about 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;
export const MAX_PERSISTED_PAGES = 4;

const textEncoder = new TextEncoder();
const byteCountsByData = new WeakMap();

/** Returns the first `pageCount` pages of an infinite query's `data`. */
export const takePages = (data, pageCount) => ({
  pages: data.pages.slice(0, pageCount),
  pageParams: data.pageParams.slice(0, pageCount),
});

/** Truncates pages and drops error state, so that a failed refetch does not persist across launches. */
const toPersistedQuery = ({ state, ...query }) => ({
  ...query,
  state: {
    ...state,
    data: state.data?.pages
      ? takePages(state.data, MAX_PERSISTED_PAGES)
      : state.data,
    status: "success",
    error: null,
    fetchFailureReason: null,
  },
});

/** Returns the serialized size of `query`, memoized by data identity because the cache is saved often. */
const getByteCount = (query) => {
  const memoKey = Object(query.state.data);
  if (!byteCountsByData.has(memoKey)) {
    byteCountsByData.set(
      memoKey,
      textEncoder.encode(JSON.stringify(toPersistedQuery(query))).length,
    );
  }
  return byteCountsByData.get(memoKey);
};

const getReferencedLotIds = ({ state: { data } }) =>
  (data?.pages ?? [data]).flat().map((item) => item?.lotId);

/**
 * Selects the queries to persist within `MAX_CACHE_BYTES`. Priority is private queries, then the
 * lots that they reference, then other queries, each newest first. Unreferenced lots are skipped
 * because their result pages already contain them.
 */
export const selectPersistedQueries = (queries) => {
  const newestFirst = sortBy(queries, [({ state }) => -state.dataUpdatedAt]);
  const [privateQueries, publicQueries] = partition(
    newestFirst,
    ({ queryKey }) => isPrivateKey(queryKey),
  );
  const [lotQueries, otherQueries] = partition(publicQueries, ({ queryKey }) =>
    isLotKey(queryKey),
  );
  const referencedLotIds = new Set(privateQueries.flatMap(getReferencedLotIds));
  const referencedLotQueries = lotQueries.filter(({ queryKey: [, lotId] }) =>
    referencedLotIds.has(lotId),
  );

  const selectedQueries = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of [
    ...privateQueries,
    ...referencedLotQueries,
    ...otherQueries,
  ]) {
    const byteCount = getByteCount(query);
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    selectedQueries.push(toPersistedQuery(query));
  }
  return selectedQueries;
};
