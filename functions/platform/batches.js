import { chunk } from "es-toolkit";
import pMap from "p-map";

const GROUPS_PER_BATCH = 100;
const BATCHES_AT_ONCE = 4;

/** Stores groups of `{ path, data }` records in batches. A group is never split between two. */
export const setRecordGroups = (db, groups) =>
  pMap(
    chunk(groups, GROUPS_PER_BATCH),
    (part) => {
      const batch = db.batch();
      for (const { path, data } of part.flat()) batch.set(db.doc(path), data);
      return batch.commit();
    },
    { concurrency: BATCHES_AT_ONCE },
  );
