import assert from "node:assert/strict";
import { test } from "node:test";
import { pick } from "es-toolkit";
import { openAuction } from "../support/auctions.js";
import {
  addConversationParties,
  readMessages,
  sendMessage,
} from "../support/messaging.js";
import { callFunction, db, readByPath, readWhere } from "../support/server.js";
import { addBidder, addDealer, addDealerUser } from "../support/users.js";

const auction = await openAuction();

/** Returns the parties of a thread with two unread bidder messages and one unread reply. */
const addUnreadThread = async () => {
  const parties = await addConversationParties(auction);
  const { bidder, dealerUser, lotId } = parties;
  await sendMessage(bidder, { lotId, body: "First" });
  await sendMessage(bidder, { lotId, body: "Second" });
  await sendMessage(dealerUser, { lotId, bidderId: bidder.id, body: "Reply" });
  return parties;
};

const markThreadRead = (user, threadId) =>
  callFunction("markThreadRead", { threadId }, { user });

const readUnreadCounts = async (threadId) =>
  pick(await readByPath(`threads/${threadId}`), [
    "bidderUnread",
    "dealerUnread",
  ]);

const isUnread = ({ readAt }) => readAt === null;

test("each side's counter holds the other side's unread messages", async () => {
  const { threadId } = await addUnreadThread();
  assert.deepEqual(await readUnreadCounts(threadId), {
    bidderUnread: 1,
    dealerUnread: 2,
  });
});

test("reading resets only the reader's counter", async () => {
  const { dealerUser, threadId } = await addUnreadThread();
  await markThreadRead(dealerUser, threadId);
  assert.deepEqual(await readUnreadCounts(threadId), {
    bidderUnread: 1,
    dealerUnread: 0,
  });
});

test("reading marks only the other side's messages", async () => {
  const { bidder, threadId } = await addUnreadThread();
  await markThreadRead(bidder, threadId);
  const unreadMessages = (await readMessages(threadId)).filter(isUnread);
  assert.deepEqual(
    unreadMessages.map(({ body }) => body),
    ["First", "Second"],
  );
});

test("reading marks only the reader's alerts", async () => {
  const { bidder, dealerUser, threadId } = await addUnreadThread();
  await markThreadRead(dealerUser, threadId);
  const alerts = await readWhere("alerts", "threadId", threadId);
  assert.deepEqual(
    alerts.filter(isUnread).map(({ userId }) => userId),
    [bidder.id],
  );
});

test("reading again keeps the first readAt", async () => {
  const { dealerUser, threadId } = await addUnreadThread();
  await markThreadRead(dealerUser, threadId);
  const expected = await readMessages(threadId);
  await markThreadRead(dealerUser, threadId);
  assert.deepEqual(await readMessages(threadId), expected);
});

test("a message after reading counts from zero", async () => {
  const { bidder, dealerUser, lotId, threadId } = await addUnreadThread();
  await markThreadRead(dealerUser, threadId);
  await sendMessage(bidder, { lotId });
  assert.equal((await readUnreadCounts(threadId)).dealerUnread, 1);
});

test("no other bidder, other dealer or unlinked dealer user can mark a thread read", async () => {
  const { dealerUser, threadId } = await addUnreadThread();
  await db
    .doc(`users/${dealerUser.id}`)
    .update({ role: "bidder", dealerId: null });
  for (const user of [
    await addBidder(),
    await addDealerUser(await addDealer()),
    dealerUser,
  ])
    await assert.rejects(markThreadRead(user, threadId), {
      reason: "forbidden",
    });
});

test("a missing thread gets the same refusal as another user's", async () => {
  await assert.rejects(markThreadRead(await addBidder(), "missing"), {
    reason: "forbidden",
  });
});
