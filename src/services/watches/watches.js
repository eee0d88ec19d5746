import { Timestamp, doc } from "firebase/firestore";
import { getUserKey } from "../cache/queryKeys.js";
import { commitWithoutQueueing } from "../firebase/documents.js";
import { buildWatchesQuery } from "../firebase/queries.js";

const getWatchesKey = (userId) => getUserKey(userId, "watches");

const getWatchRef = (db, { userId, lotId }) =>
  doc(db, "watches", `${userId}_${lotId}`);

export const getWatchesSubscription = (userId) => ({
  queryKey: getWatchesKey(userId),
  getSource: (db) => buildWatchesQuery(db, { userId }),
});

/** Replaces the cached watch on `lotId` with `replacements`, without waiting for the listener. */
const replaceCachedWatch = (queryClient, { userId, lotId }, replacements) =>
  queryClient.setQueryData(getWatchesKey(userId), (watches) =>
    watches
      ?.filter((watch) => watch.lotId !== lotId)
      .concat(replacements)
      .sort((a, b) => b.createdAt - a.createdAt),
  );

/** An undo passes the original `createdAt`, which restores the watch's index in the list. */
export const addWatch = async (
  services,
  { userId, lotId, createdAt = services.clock.now() },
) => {
  const watch = { userId, lotId, createdAt };
  const watchRef = getWatchRef(services.db, watch);
  await commitWithoutQueueing(services, (transaction) =>
    transaction.set(watchRef, {
      ...watch,
      createdAt: Timestamp.fromMillis(createdAt),
    }),
  );
  replaceCachedWatch(services.queryClient, watch, [
    { ...watch, id: watchRef.id },
  ]);
};

export const removeWatch = async (services, watch) => {
  await commitWithoutQueueing(services, (transaction) =>
    transaction.delete(getWatchRef(services.db, watch)),
  );
  replaceCachedWatch(services.queryClient, watch, []);
};
