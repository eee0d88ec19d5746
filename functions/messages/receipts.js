// A receipt makes a `requestId` idempotent. Its `threadId` is null if the request was cancelled.
// A sent message has the same document id as its receipt.

export const getReceiptRef = (db, { userId, input }) =>
  db.doc(`messageReceipts/${userId}_${input.requestId}`);

/** Reports whether `requestId` was sent. If it was not, cancels it permanently. */
export const resolveMessage = ({ db }, request) =>
  db.runTransaction(async (transaction) => {
    const receipt = await transaction.get(getReceiptRef(db, request));
    if (!receipt.exists) transaction.create(receipt.ref, { threadId: null });
    const threadId = receipt.get("threadId");
    return threadId ? { status: "sent", threadId } : { status: "not-sent" };
  });
