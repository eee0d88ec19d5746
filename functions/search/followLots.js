import { readDocument } from "../platform/documents.js";
import { lotsUpdatedBetween, lotsUpdatedSince, openLots } from "./queries.js";

const CATCH_UP_MS = 1000;
const OVERLAP_MS = 500;
const SWEEP_LAGS_MS = [5000, 90_000];
const FIRST_PAGE = 200;

/** Hands each lot of a query to `onLot`, and gives Firestore's time at the start of the read. */
const readLots = async (query, onLot) => {
  const { docs, readTime } = await query.limit(FIRST_PAGE).get();
  for (const snapshot of docs) onLot(readDocument(snapshot));
  if (docs.length === FIRST_PAGE) {
    for await (const snapshot of query.startAfter(docs.at(-1)).stream())
      onLot(readDocument(snapshot));
  }
  return readTime.toMillis();
};

/** Gives `catchUp`, which hands `onLot` every open lot at first, and then each lot that changed. */
export const followLots = (db, onLot) => {
  let readAt, sweeps, running;
  let startedAt = -Infinity;

  const load = async () => {
    readAt = await readLots(openLots(db), onLot);
    sweeps = SWEEP_LAGS_MS.map((lag) => ({ lag, since: readAt - lag }));
  };

  const readChanges = async () => {
    readAt = await readLots(
      lotsUpdatedSince(db, { since: readAt - OVERLAP_MS }),
      onLot,
    );
    for (const sweep of sweeps) {
      const { since, lag } = sweep;
      const until = readAt - lag;
      if (until - since < 5000) continue;
      await readLots(lotsUpdatedBetween(db, { since, until }), onLot);
      sweep.since = until;
    }
  };

  const run = async () => {
    const start = performance.now();
    await (sweeps ? readChanges() : load());
    startedAt = start;
  };

  return async () => {
    if (performance.now() - startedAt < CATCH_UP_MS) return;
    await (running ??= run().finally(() => (running = null)));
  };
};
