import { GrpcStatus, Timestamp } from "firebase-admin/firestore";
import { readDocument } from "../platform/documents.js";

// The ledger holds one entry for each request, written once and never changed: the request
// (`userId, requestId, lotId, type, amount, arrivedAt`) and its `reply` or `refusal`. An entry
// that the rules judged also holds the lot's `terms` and its `place` in the lot's order.

export const ledgerPath = ({ userId, requestId }) =>
  `bidLedger/${userId}_${requestId}`;

export const ledgerRecord = (entry) => ({
  path: ledgerPath(entry),
  data: { ...entry, arrivedAt: Timestamp.fromMillis(entry.arrivedAt) },
});

/**
 * Refuses a request for good, without its lot's lock, unless the ledger has answered it
 * already. Returns the entry that stands.
 */
export const refuseUnlessAnswered = async (db, request, refusal) => {
  const entry = { ...request, refusal };
  const { path, data } = ledgerRecord(entry);
  try {
    await db.doc(path).create(data);
    return entry;
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    return readDocument(await db.doc(path).get());
  }
};
