import { activeUser } from "../accounts/activeUser.js";
import { sideOf, threadIdOf } from "../auction/threads.js";
import { Refusal } from "../platform/callable.js";
import { readDocument } from "../platform/documents.js";
import { retryOnConflict, writeIfUnchanged } from "./conflicts.js";
import { usersOfDealer } from "./queries.js";
import { getReceiptRef } from "./receipts.js";
import {
  buildAlertRecords,
  buildMessageRecord,
  buildThreadFields,
} from "./records.js";
import { createRefusal } from "./refusals.js";

/** Reads `{ lot, dealer, dealerUserIds }` outside the transaction, so a message never locks a lot. */
const readSeller = async (db, lotId) => {
  const lot = readDocument(await db.doc(`lots/${lotId}`).get());
  if (!lot) throw createRefusal("no-lot");

  const [dealer, dealerUsers] = await Promise.all([
    db.doc(`dealers/${lot.dealerId}`).get().then(readDocument),
    usersOfDealer(db, { dealerId: lot.dealerId }).get(),
  ]);
  const dealerUserIds = dealerUsers.docs
    .map(readDocument)
    .filter(({ role, deletedAt }) => role === "dealer" && !deletedAt)
    .map(({ id }) => id);
  return { lot, dealer, dealerUserIds };
};

/** Returns why `sender` may not write to `thread`, or null if they may. */
const findRefusalReason = (
  { sender, side, bidder, thread },
  { lot, dealer },
) => {
  if (!side) return "forbidden";
  if (side === "bidder" && sender.dealerId === lot.dealerId) return "own-lot";
  if (!dealer?.messagingEnabled) return "messaging-off";
  // Ids may contain underscores, so a thread id alone does not identify the lot.
  if (side === "dealer" && thread?.lotId !== lot.id) return "no-thread";
  return bidder.deletedAt ? "bidder-deleted" : null;
};

/** Throws unless `receipt` belongs to a sent message with the same `threadId` and `body`. */
const assertSameMessage = async (db, receipt, { threadId, body }) => {
  if (!receipt.threadId) throw createRefusal("cancelled");
  const message = await db
    .doc(`threads/${threadId}/messages/${receipt.id}`)
    .get();
  if (message.get("body") !== body) {
    throw new Refusal({
      reason: "invalid",
      message: "That requestId was used for a different message",
      field: "requestId",
    });
  }
};

/** Checks `request` and stages its writes in `transaction`. Returns `{ threadId }`. */
const stageMessage = async ({ db, clock }, transaction, request, seller) => {
  const { lotId, body } = request.input;
  const bidderId = request.input.bidderId ?? request.userId;
  const threadId = threadIdOf(lotId, bidderId);
  const receiptRef = getReceiptRef(db, request);

  // Only the users are locked, which serialises the send with a deletion or an unlink.
  const [[senderSnapshot, bidderSnapshot], [threadSnapshot, receiptSnapshot]] =
    await Promise.all([
      transaction.getAll(
        db.doc(`users/${request.userId}`),
        db.doc(`users/${bidderId}`),
      ),
      db.getAll(db.doc(`threads/${threadId}`), receiptRef),
    ]);
  const sender = activeUser(senderSnapshot);
  if (receiptSnapshot.exists) {
    await assertSameMessage(db, readDocument(receiptSnapshot), {
      threadId,
      body,
    });
    return { threadId };
  }

  const bidder = readDocument(bidderSnapshot);
  const thread = readDocument(threadSnapshot);
  const side = sideOf({ bidderId, dealerId: seller.lot.dealerId }, sender);
  const reason = findRefusalReason({ sender, side, bidder, thread }, seller);
  if (reason) throw createRefusal(reason);

  // Clock skew between instances must not sort a reply before its question.
  const sentAt = Math.max(clock.now(), (thread?.lastMessageAt ?? 0) + 1);
  const message = {
    id: receiptRef.id,
    threadId,
    bidderId,
    sender,
    side,
    body,
    sentAt,
  };
  writeIfUnchanged(
    transaction,
    threadSnapshot,
    buildThreadFields(message, seller),
  );
  transaction.create(receiptRef, { threadId });
  for (const { path, data } of [
    buildMessageRecord(message),
    ...buildAlertRecords(message, seller),
  ])
    transaction.create(db.doc(path), data);
  return { threadId };
};

/** Adds a message to its thread, once for each `requestId`, and alerts the other side. */
export const sendMessage = async (context, request) => {
  const seller = await readSeller(context.db, request.input.lotId);
  return retryOnConflict(() =>
    context.db.runTransaction((transaction) =>
      stageMessage(context, transaction, request, seller),
    ),
  );
};
