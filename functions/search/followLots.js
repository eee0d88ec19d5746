import { readDocument } from "../platform/documents.js";
import { lotsUpdatedBetween, lotsUpdatedSince, openLots } from "./queries.js";

export const CATCH_UP_MS = 1000;

// Firestore stamps `updatedAt` when a write arrives, and the write may then wait for a lock. So a
// write can appear in a stretch of time that was already read. Each catch-up reaches back a little,
// for the usual wait. Two sweeps follow further behind and read each stretch once more: one for a
// contended lot, and one past the 270 s that Firestore allows any transaction. One long overlap
// would read a bulk change again every second.
const OVERLAP_MS = 500;
const SWEEPS = [
  { lag: 5000, stretch: 5000 },
  { lag: 300_000, stretch: 30_000 },
];

const FIRST_PAGE = 200;

/**
 * Hands each lot of a query to `onLot`, and gives Firestore's time at the start of the read.
 * Only a page tells that time when it is empty, and only a stream keeps a large read out of memory.
 */
const readLots = async (query, onLot) => {
  const { docs, readTime } = await query.limit(FIRST_PAGE).get();
  for (const snapshot of docs) onLot(readDocument(snapshot));
  if (docs.length === FIRST_PAGE) {
    for await (const snapshot of query.startAfter(docs.at(-1)).stream())
      onLot(readDocument(snapshot));
  }
  return readTime.toMillis();
};

/**
 * Returns `catchUp`, which calls `onLot` with every open lot at first and later with each changed
 * lot. Concurrent callers share one read, and reads are at least `CATCH_UP_MS` apart.
 */
export const followLots = (db, onLot) => {
  let readAt, sweeps, pendingRefresh;
  let freshUntil = 0;

  const loadOpenLots = async () => {
    readAt = await readLots(openLots(db), onLot);
    sweeps = SWEEPS.map((sweep) => ({ ...sweep, since: readAt - sweep.lag }));
  };

  const readChanges = async () => {
    const recent = lotsUpdatedSince(db, { since: readAt - OVERLAP_MS });
    readAt = await readLots(recent, onLot);
    for (const sweep of sweeps) {
      const { since, lag, stretch } = sweep;
      const until = readAt - lag;
      if (until - since < stretch) continue;
      await readLots(lotsUpdatedBetween(db, { since, until }), onLot);
      sweep.since = until;
    }
  };

  const refreshLots = async () => {
    await (sweeps ? readChanges() : loadOpenLots());
    // Measured from the end: otherwise, reads slower than the interval would block every request.
    freshUntil = performance.now() + CATCH_UP_MS;
  };

  return async () => {
    if (performance.now() < freshUntil) return;
    await (pendingRefresh ??= refreshLots().finally(
      () => (pendingRefresh = null),
    ));
  };
};
