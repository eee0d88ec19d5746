import { GrpcStatus } from "firebase-admin/firestore";
import pMap from "p-map";
import { readDocument } from "../platform/documents.js";

export const DOCUMENTS_PER_COMMIT = 150;
export const COMMITS_AT_ONCE = 4;

/** Streams `query` in chunks. Backpressure bounds the memory, and the SDK resumes a dropped stream. */
async function* streamChunks(query) {
  let snapshots = [];
  for await (const snapshot of query.stream()) {
    snapshots.push(snapshot);
    if (snapshots.length === DOCUMENTS_PER_COMMIT) {
      yield snapshots;
      snapshots = [];
    }
  }
  if (snapshots.length > 0) yield snapshots;
}

/**
 * Calls `processChunk` with the snapshots of `query`, one commit's worth at a time, and returns
 * its results. A failed chunk does not stop the others.
 */
export const mapQueryChunks = (query, processChunk) =>
  pMap(streamChunks(query), processChunk, {
    concurrency: COMMITS_AT_ONCE,
    stopOnError: false,
  }).catch((error) => {
    // p-map's AggregateError has an empty message, and the scheduler logs only the message.
    throw error instanceof AggregateError ? error.errors[0] : error;
  });

/**
 * Changes documents without locking them. For each one, `plan` gives null, or its `changes`
 * and any `records` to store with them. The commit holds only if none of them has changed
 * since it was read; otherwise they are read and planned again.
 */
export const revise = async (db, snapshots, plan) => {
  const revisions = await plan(snapshots.map(readDocument));
  const revised = snapshots.filter((_, index) => revisions[index]);
  if (revised.length === 0) return;

  const batch = db.batch();
  revisions.filter(Boolean).forEach(({ changes, records = [] }, index) => {
    const { ref, updateTime } = revised[index];
    batch.update(ref, changes, { lastUpdateTime: updateTime });
    for (const { path, data } of records) batch.set(db.doc(path), data);
  });
  try {
    await batch.commit();
  } catch (error) {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    await revise(db, await db.getAll(...revised.map(({ ref }) => ref)), plan);
  }
};
