import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { addLot, openAuction } from "../support/auctions.js";
import { startLoggedInstance } from "../support/loggedInstance.js";
import {
  addConversationParties,
  readMessageBodies,
  readMessages,
  sendMessage,
} from "../support/messaging.js";
import { callFunction, db, readByPath, readWhere } from "../support/server.js";

const MESSAGES_PER_MINUTE = 120;
const requestId = "request-1";

const auction = await openAuction();
const { port } = await startLoggedInstance();

const resolveMessage = (user) =>
  callFunction("resolveMessage", { requestId }, { user, port });

const assertSentOnce = async ({ threadId, dealerUser }) => {
  assert.equal((await readMessages(threadId)).length, 1);
  assert.equal((await readByPath(`threads/${threadId}`)).dealerUnread, 1);
  assert.equal((await readWhere("alerts", "userId", dealerUser.id)).length, 1);
};

test("a repeated request sends once", async () => {
  const parties = await addConversationParties(auction);
  const request = { lotId: parties.lotId, requestId, port };
  await sendMessage(parties.bidder, request);
  const { threadId } = await sendMessage(parties.bidder, request);
  assert.equal(threadId, parties.threadId);
  await assertSentOnce(parties);
});

test("concurrent repeats send once", async () => {
  const parties = await addConversationParties(auction);
  const request = { lotId: parties.lotId, requestId, port };
  await Promise.all(range(2).map(() => sendMessage(parties.bidder, request)));
  await assertSentOnce(parties);
});

test("a repeat succeeds after messaging is disabled", async () => {
  const { bidder, dealerId, lotId } = await addConversationParties(auction);
  await sendMessage(bidder, { lotId, requestId, port });
  await db.doc(`dealers/${dealerId}`).update({ messagingEnabled: false });
  await assert.doesNotReject(sendMessage(bidder, { lotId, requestId, port }));
});

test("a requestId reused for another body or lot is refused", async () => {
  const { bidder, dealerId, lotId } = await addConversationParties(auction);
  const request = { lotId, requestId, port };
  await sendMessage(bidder, request);
  for (const change of [
    { body: "Different" },
    { lotId: await addLot(auction, { dealerId }) },
  ]) {
    await assert.rejects(sendMessage(bidder, { ...request, ...change }), {
      reason: "invalid",
      message: "That requestId was used for a different message",
    });
  }
});

test("two users can use the same requestId", async () => {
  const { bidder, dealerUser, lotId, threadId } =
    await addConversationParties(auction);
  const request = { lotId, bidderId: bidder.id, requestId, port };
  await sendMessage(bidder, { ...request, body: "Question" });
  await sendMessage(dealerUser, { ...request, body: "Answer" });
  assert.deepEqual(await readMessageBodies(threadId), ["Question", "Answer"]);
});

test("concurrent messages from both sides are all stored and counted", async () => {
  const { bidder, dealerUser, lotId, threadId } =
    await addConversationParties(auction);
  const request = { lotId, bidderId: bidder.id, port };
  await sendMessage(bidder, request);
  await Promise.all([
    sendMessage(bidder, request),
    sendMessage(dealerUser, request),
  ]);

  const { bidderUnread, dealerUnread } = await readByPath(
    `threads/${threadId}`,
  );
  assert.equal((await readMessages(threadId)).length, 3);
  assert.deepEqual(
    { bidderUnread, dealerUnread },
    { bidderUnread: 1, dealerUnread: 2 },
  );
});

test("the unread counter matches the messages after concurrent sends and read marks", async () => {
  const { bidder, dealerUser, lotId, threadId } =
    await addConversationParties(auction);
  await sendMessage(bidder, { lotId, port });
  await Promise.all(
    range(5).flatMap(() => [
      sendMessage(bidder, { lotId, port }),
      callFunction("markThreadRead", { threadId }, { user: dealerUser, port }),
    ]),
  );

  const messages = await readMessages(threadId);
  const { dealerUnread } = await readByPath(`threads/${threadId}`);
  assert.equal(messages.length, 6);
  assert.equal(
    dealerUnread,
    messages.filter(({ readAt }) => readAt === null).length,
  );
});

test("resolveMessage reports a sent request with its thread", async () => {
  const { bidder, lotId, threadId } = await addConversationParties(auction);
  await sendMessage(bidder, { lotId, requestId, port });
  const reply = await resolveMessage(bidder);
  assert.equal(reply.status, "sent");
  assert.equal(reply.threadId, threadId);
});

test("resolveMessage cancels a request that has not arrived", async () => {
  const { bidder, lotId, threadId } = await addConversationParties(auction);
  assert.equal((await resolveMessage(bidder)).status, "not-sent");
  await assert.rejects(sendMessage(bidder, { lotId, requestId, port }), {
    reason: "cancelled",
  });
  assert.deepEqual(await readMessages(threadId), []);
});

test("resolveMessage agrees with the thread when it races the send", async () => {
  const { bidder, lotId, threadId } = await addConversationParties(auction);
  const sending = sendMessage(bidder, { lotId, requestId, port }).catch(
    (error) => assert.equal(error.reason, "cancelled"),
  );
  const [{ status }] = await Promise.all([resolveMessage(bidder), sending]);
  const messages = await readMessages(threadId);
  assert.equal(status, messages.length === 1 ? "sent" : "not-sent");
});

test("requests past the rate limit are refused", async () => {
  const { bidder, lotId } = await addConversationParties(auction);
  // Invalid requests count too, and need no Firestore round trip.
  for (let count = 1; count < MESSAGES_PER_MINUTE; count++)
    await assert.rejects(sendMessage(bidder, { lotId, body: "", port }), {
      reason: "invalid",
    });

  await assert.doesNotReject(sendMessage(bidder, { lotId, port }));
  await assert.rejects(sendMessage(bidder, { lotId, port }), {
    reason: "too-many",
    message: "Too many messages. Try again in a minute",
  });
});
