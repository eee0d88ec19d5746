import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { activeUser } from "../accounts/activeUser.js";
import { alertRecord } from "../alerts/records.js";
import { lotTitle } from "../auction/lots.js";
import {
  MESSAGING_DISABLED_MESSAGE,
  otherSide,
  sideOf,
  threadIdOf,
  unreadField,
} from "../auction/threads.js";
import { Refusal } from "../platform/callable.js";
import { readDocument } from "../platform/documents.js";
import { usersOfDealer } from "./queries.js";

const PREVIEW_LENGTH = 120;

const MESSAGES = {
  "no-lot": "No such lot",
  "own-lot": "This is your own dealership's lot",
  forbidden: "This conversation is not yours",
  "messaging-off": MESSAGING_DISABLED_MESSAGE,
  "no-thread": "This bidder has no conversation about this lot",
  cancelled: "This message was cancelled. Send it again",
};

export const refusal = (reason) =>
  new Refusal({ reason, message: MESSAGES[reason] });

/** Holds the thread of a request that was sent, or null for one that was cancelled. */
const receiptOf = (db, { userId, input }) =>
  db.doc(`messageReceipts/${userId}_${input.requestId}`);

/** Who is talking about what, or a refusal if they may not. */
const readConversation = async (db, { userId, input }) => {
  const [userSnapshot, lotSnapshot] = await db.getAll(
    db.doc(`users/${userId}`),
    db.doc(`lots/${input.lotId}`),
  );
  const sender = activeUser(userSnapshot);
  const lot = readDocument(lotSnapshot);
  if (!lot) throw refusal("no-lot");

  const { dealerId } = lot;
  const bidderId = input.bidderId ?? userId;
  const side = sideOf({ bidderId, dealerId }, sender);
  if (!side) throw refusal("forbidden");
  if (side === "bidder" && sender.dealerId === dealerId)
    throw refusal("own-lot");

  const [dealer, staff] = await Promise.all([
    db.doc(`dealers/${dealerId}`).get().then(readDocument),
    side === "bidder" && usersOfDealer(db, { dealerId }).get(),
  ]);
  const recipients = staff
    ? staff.docs.filter((user) => !user.get("deletedAt")).map(({ id }) => id)
    : [bidderId];
  return { sender, side, lot, dealer, bidderId, recipients };
};

const threadFields = (
  { sender, side, lot, dealer, bidderId },
  body,
  sentAt,
) => ({
  lotId: lot.id,
  bidderId,
  dealerId: dealer.id,
  dealerName: dealer.name,
  ...(side === "bidder" && {
    bidderName: `${sender.firstName} ${[...sender.lastName][0]}.`,
  }),
  lastMessage: [...body].slice(0, PREVIEW_LENGTH).join(""),
  lastSide: side,
  lastMessageAt: sentAt,
  [unreadField(side)]: FieldValue.increment(0),
  [unreadField(otherSide(side))]: FieldValue.increment(1),
});

/** Adds a message to its thread, once for each `requestId`, and alerts the other side. */
export const sendMessage = async ({ db, clock }, request) => {
  const conversation = await readConversation(db, request);
  const { sender, side, lot, dealer, bidderId, recipients } = conversation;
  const { body } = request.input;
  const threadId = threadIdOf(lot.id, bidderId);

  return db.runTransaction(async (transaction) => {
    const [receipt, thread] = await transaction.getAll(
      receiptOf(db, request),
      db.doc(`threads/${threadId}`),
    );
    if (receipt.get("threadId")) return { threadId: receipt.get("threadId") };
    if (receipt.exists) throw refusal("cancelled");
    if (!dealer?.messagingEnabled) throw refusal("messaging-off");
    if (side === "dealer" && !thread.exists) throw refusal("no-thread");

    // Instances' clocks differ a little, and a reply must never sort before its question.
    const now = Math.max(
      clock.now(),
      (thread.get("lastMessageAt")?.toMillis() ?? 0) + 1,
    );
    const createdAt = Timestamp.fromMillis(now);
    transaction.create(receipt.ref, { threadId });
    transaction.set(thread.ref, threadFields(conversation, body, createdAt), {
      merge: true,
    });
    transaction.create(thread.ref.collection("messages").doc(receipt.id), {
      threadId,
      senderId: sender.id,
      side,
      body,
      createdAt,
      readAt: null,
    });
    for (const userId of recipients) {
      // The words stay in the thread, where the rules decide who may still read them.
      const { path, data } = alertRecord({
        userId,
        type: "message",
        cause: receipt.id,
        now,
        title: `New message about lot ${lot.lotNumber}`,
        body: lotTitle(lot),
        lotId: lot.id,
        threadId,
        bidderId,
      });
      transaction.create(db.doc(path), data);
    }
    return { threadId };
  });
};

/** For a send whose reply was lost: says that it was sent, or cancels its id for good. */
export const resolveMessage = ({ db }, request) =>
  db.runTransaction(async (transaction) => {
    const receipt = await transaction.get(receiptOf(db, request));
    if (!receipt.exists) transaction.create(receipt.ref, { threadId: null });
    const threadId = receipt.get("threadId");
    return threadId ? { status: "sent", threadId } : { status: "not-sent" };
  });
