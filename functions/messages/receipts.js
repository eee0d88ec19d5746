import { retryOnConflict } from "./conflicts.js";

// A receipt makes a `requestId` idempotent. Its `threadId` is null if the request was cancelled.
// A sent message has the same document id as its receipt.

export const getReceiptRef = (db, { userId, input }) =>
  db.doc(`messageReceipts/${userId}_${input.requestId}`);

/** Reports whether `requestId` was sent. If it was not, cancels it permanently. */
export const resolveMessage = ({ db }, request) =>
  retryOnConflict(async () => {
    const receipt = await getReceiptRef(db, request).get();
    if (!receipt.exists) await receipt.ref.create({ threadId: null });
    const threadId = receipt.get("threadId");
    return threadId ? { status: "sent", threadId } : { status: "not-sent" };
  });
