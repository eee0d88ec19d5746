import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { alertRecord } from "../alerts/records.js";
import { lotTitle } from "../auction/lots.js";
import { otherSide, unreadField } from "../auction/threads.js";

const PREVIEW_LENGTH = 120;

/** Counts code points, so that it never splits a surrogate pair. */
const truncateText = (text, length) => [...text].slice(0, length).join("");

export const buildThreadFields = (
  { bidderId, sender, side, body, sentAt },
  { lot, dealer },
) => ({
  lotId: lot.id,
  bidderId,
  dealerId: dealer.id,
  dealerName: dealer.name,
  ...(side === "bidder" && {
    bidderName: `${sender.firstName} ${truncateText(sender.lastName, 1)}.`,
  }),
  lastMessage: truncateText(body, PREVIEW_LENGTH),
  lastSide: side,
  lastMessageAt: Timestamp.fromMillis(sentAt),
  // Adding 0 initialises the sender's counter on a new thread.
  [unreadField(side)]: FieldValue.increment(0),
  [unreadField(otherSide(side))]: FieldValue.increment(1),
});

export const buildMessageRecord = ({
  id,
  threadId,
  sender,
  side,
  body,
  sentAt,
}) => ({
  path: `threads/${threadId}/messages/${id}`,
  data: {
    threadId,
    senderId: sender.id,
    side,
    body,
    createdAt: Timestamp.fromMillis(sentAt),
    readAt: null,
  },
});

/** Alerts omit the body and the sender's name, because an unlinked dealer user keeps their alerts. */
export const buildAlertRecords = (
  { id, threadId, bidderId, side, sentAt },
  { lot, dealerUserIds },
) =>
  (side === "bidder" ? dealerUserIds : [bidderId]).map((userId) =>
    alertRecord({
      userId,
      type: "message",
      cause: id,
      now: sentAt,
      title: `New message about lot ${lot.lotNumber}`,
      body: lotTitle(lot),
      lotId: lot.id,
      threadId,
      bidderId,
    }),
  );
