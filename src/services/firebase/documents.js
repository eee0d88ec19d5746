import { mapValues } from "es-toolkit/object";
import { withTimeout } from "es-toolkit/promise";
import {
  Timestamp,
  getDocFromServer,
  getDocsFromServer,
  runTransaction,
} from "firebase/firestore";
import { REQUEST_TIMEOUT_MS } from "../connection/networkConstants.js";

const PERMISSION_DENIED_MESSAGE = "That change isn't allowed";

// The write may have committed with only its response lost, so this does not claim a failure.
const UNCONFIRMED_WRITE_MESSAGE =
  "No answer from Hammerday. What was saved will show once your signal is back";

const toPlainValue = (value) =>
  value instanceof Timestamp ? Math.floor(value.toMillis()) : value;

/**
 * Converts a document snapshot to an object with `id` and timestamps in milliseconds, or to null
 * if the document does not exist. Converts a query snapshot to an array of such objects.
 */
export const toPlainData = (snapshot) => {
  if (snapshot.docs) return snapshot.docs.map(toPlainData);
  if (!snapshot.exists()) return null;
  return { ...mapValues(snapshot.data(), toPlainValue), id: snapshot.id };
};

// Both fetches bypass Firestore's in-memory cache, which would return empty results offline.

export const fetchDocument = async (reference) =>
  toPlainData(await getDocFromServer(reference));

export const fetchDocuments = async (query) =>
  toPlainData(await getDocsFromServer(query));

/**
 * Commits `applyWrites(transaction)` immediately or rejects. It uses a transaction because
 * Firestore queues plain writes while offline and sends them later.
 */
export const commitWithoutQueueing = async (
  { db, connection },
  applyWrites,
) => {
  const commitTransaction = () =>
    runTransaction(db, async (transaction) => applyWrites(transaction), {
      maxAttempts: 1,
    });
  try {
    await withTimeout(commitTransaction, REQUEST_TIMEOUT_MS);
  } catch (error) {
    connection.checkReachability();
    const message =
      error.code === "permission-denied"
        ? PERMISSION_DENIED_MESSAGE
        : UNCONFIRMED_WRITE_MESSAGE;
    throw new Error(message, { cause: error });
  }
};
