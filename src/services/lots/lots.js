import { chunk } from "es-toolkit/array";
import { doc } from "firebase/firestore";
import { OPENED_LOTS_KEY, getLotKey } from "../cache/queryKeys.js";
import { fetchDocument } from "../firebase/documents.js";

const MAX_OPENED_LOTS = 100;

const MAX_CONCURRENT_READS = 20;

// `lotId` can come from a deep link, where a slash would address a different path.
const getLotRef = (db, lotId) => doc(db, "lots", lotId.replaceAll("/", "-"));

export const getLotSubscription = (lotId) => ({
  queryKey: getLotKey(lotId),
  getSource: (db) => getLotRef(db, lotId),
});

/** Returns the copy with the later `updatedAt`, or `cachedLot` on a tie. Either may be undefined. */
export const getNewerLot = (cachedLot, fetchedLot) => {
  if (!cachedLot || !fetchedLot) return fetchedLot ?? cachedLot;
  return fetchedLot.updatedAt > cachedLot.updatedAt ? fetchedLot : cachedLot;
};

export const cacheLot = ({ queryClient }, lot) =>
  queryClient.setQueryData(getLotKey(lot.id), (cachedLot) =>
    getNewerLot(cachedLot, lot),
  );

/** Adds `lotId` to the recently opened lots, which are persisted for offline use. */
export const recordOpenedLot = ({ queryClient }, lotId) => {
  queryClient.setQueryData(OPENED_LOTS_KEY, (entries = []) =>
    [{ lotId }, ...entries.filter((entry) => entry.lotId !== lotId)].slice(
      0,
      MAX_OPENED_LOTS,
    ),
  );
};

/** Fetches `lotIds` into the cache. Never rejects: a lot that fails keeps its cached copy. */
export const refreshLots = async (services, lotIds) => {
  const refreshLot = async (lotId) =>
    cacheLot(services, await fetchDocument(getLotRef(services.db, lotId)));
  for (const batch of chunk(lotIds, MAX_CONCURRENT_READS))
    await Promise.allSettled(batch.map(refreshLot));
};

/** Fetches those of `lotIds` that are not cached, so that the whole list is available offline. */
export const prefetchLots = (services, lotIds) =>
  refreshLots(
    services,
    lotIds.filter(
      (lotId) => !services.queryClient.getQueryData(getLotKey(lotId)),
    ),
  );

export const findLot = async ({ callFunction }, lotNumber) =>
  (await callFunction("findLot", { lotNumber })).lot;
