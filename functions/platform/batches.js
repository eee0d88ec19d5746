import { chunk } from "es-toolkit/array";
import pMap from "p-map";

const ITEMS_PER_BATCH = 100;
const BATCHES_AT_ONCE = 4;

/** Hands `commit` a batch's worth of items at a time, several at once. Returns its results. */
export const commitInBatches = (items, commit) =>
  pMap(chunk(items, ITEMS_PER_BATCH), commit, { concurrency: BATCHES_AT_ONCE });

/** Stores groups of `{ path, data }` records in batches. A group is never split between two. */
export const setRecordGroups = (db, groups) =>
  commitInBatches(groups, (part) => {
    const batch = db.batch();
    for (const { path, data } of part.flat()) batch.set(db.doc(path), data);
    return batch.commit();
  });
