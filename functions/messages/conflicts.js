import { retry } from "es-toolkit";
import { GrpcStatus } from "firebase-admin/firestore";

// Threads use optimistic concurrency. A send and a read mark usually overlap, and two
// transactions that both read-lock a thread and then write it deadlock and back off for seconds.

const MAX_RETRIES = 50;

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Stages `data` in `writer`, a batch or transaction, whose commit then fails if `snapshot` is stale. */
export const writeIfUnchanged = (writer, snapshot, data) =>
  snapshot.exists
    ? writer.update(snapshot.ref, data, { lastUpdateTime: snapshot.updateTime })
    : writer.create(snapshot.ref, data);

/** Reruns `operation` with no delay when its commit conflicts with another write. */
export const retryOnConflict = (operation) =>
  retry(operation, {
    retries: MAX_RETRIES,
    shouldRetry: ({ code }) => CONFLICT_CODES.includes(code),
  });
