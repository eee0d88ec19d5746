import { chunk } from "es-toolkit";
import { GrpcStatus } from "firebase-admin/firestore";
import pMap from "p-map";

const ALERTS_PER_BATCH = 250;

const createMissing = async (db, records) => {
  const batch = db.batch();
  for (const { path, data } of records) batch.create(db.doc(path), data);
  await batch.commit().catch(async (error) => {
    if (![GrpcStatus.ALREADY_EXISTS, GrpcStatus.ABORTED].includes(error.code))
      throw error;
    const stored = await db.getAll(...records.map(({ path }) => db.doc(path)));
    const missing = records.filter((_, index) => !stored[index].exists);
    if (missing.length > 0) await createMissing(db, missing);
  });
};

/** Stores many alert records, leaving alone those that an earlier or parallel run stored. */
export const addAlerts = (db, records) =>
  pMap(chunk(records, ALERTS_PER_BATCH), (part) => createMissing(db, part), {
    concurrency: 4,
  });
