import { chunk } from "es-toolkit";
import { GrpcStatus } from "firebase-admin/firestore";
import pMap from "p-map";
import { readDocument } from "../platform/documents.js";

const PAGE_SIZE = 5000;
const DOCUMENTS_PER_COMMIT = 150;
const COMMITS_AT_ONCE = 4;

async function* partsOf(query) {
  for (let next = query; next;) {
    const { docs } = await next.limit(PAGE_SIZE).get();
    yield* chunk(docs, DOCUMENTS_PER_COMMIT);
    next = docs.length === PAGE_SIZE && query.startAfter(docs.at(-1));
  }
}

/**
 * Hands `work` a query's snapshots, a commit's worth at a time, with one page in memory.
 * A part that fails does not stop the others.
 */
export const forEachPart = (query, work) =>
  pMap(partsOf(query), work, {
    concurrency: COMMITS_AT_ONCE,
    stopOnError: false,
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
