import { pick } from "es-toolkit/object";
import { DAY_MS } from "../../../functions/auction/windows.js";
import { getViewerKey } from "../cache/queryKeys.js";
import { fetchDocuments } from "../firebase/documents.js";
import { getPaginationOptions } from "../firebase/pagination.js";
import {
  buildAuctionsQuery,
  buildDealerLotsQuery,
  buildSoldLotsQuery,
} from "../firebase/queries.js";

const AUCTION_HISTORY_MS = 12 * 7 * DAY_MS;
const SEARCH_STALE_TIME_MS = 2_000;

const getSharedSearchOptions = (scope, search) => ({
  queryKey: [scope, search],
  staleTime: SEARCH_STALE_TIME_MS,
  // `search.near` is the user's position, which must not be written to storage.
  meta: { memoryOnly: Boolean(search.near) },
});

export const getSearchOptions = ({ callFunction }, search) => ({
  ...getSharedSearchOptions("search", search),
  initialPageParam: null,
  getNextPageParam: ({ cursor }) => cursor,
  queryFn: async ({ pageParam: cursor }) =>
    pick(await callFunction("searchLots", { ...search, cursor }), [
      "lots",
      "total",
      "cursor",
    ]),
});

export const getFacetOptions = ({ callFunction }, search) => ({
  ...getSharedSearchOptions("facets", search),
  queryFn: async () =>
    pick(await callFunction("searchLots", { ...search, pageSize: 1 }), [
      "total",
      "facets",
    ]),
});

export const getAuctionsOptions = ({ db, clock }) => ({
  queryKey: ["auctions"],
  queryFn: () =>
    fetchDocuments(
      buildAuctionsQuery(db, { time: clock.now() - AUCTION_HISTORY_MS }),
    ),
  staleTime: 0,
});

export const getSoldLotsOptions = ({ db }, filters) =>
  getPaginationOptions({
    queryKey: ["soldLots", filters],
    buildQuery: () => buildSoldLotsQuery(db, filters),
    getCursorValues: (lot) => [lot.currentPrice, lot.lotNumber],
  });

export const getDealerLotsOptions = ({ db }, viewer, filters) =>
  getPaginationOptions({
    queryKey: getViewerKey(viewer, "dealerLots", filters),
    buildQuery: () =>
      buildDealerLotsQuery(db, { dealerId: viewer.dealerId, ...filters }),
    getCursorValues: (lot) => [new Date(lot.endAt), lot.lotNumber],
  });
