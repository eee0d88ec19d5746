import assert from "node:assert/strict";
import { test } from "node:test";
import { omit, pick } from "es-toolkit";
import { setDealerOf } from "../../scripts/operator/roles.js";
import { addLot, openAuction, placeBid } from "../support/auctions.js";
import {
  addConversationParties,
  readMessageBodies,
  readMessages,
  sendMessage,
} from "../support/messaging.js";
import {
  auth,
  callFunction,
  db,
  readByPath,
  readWhere,
} from "../support/server.js";
import {
  addBidder,
  addDealer,
  addDealerUser,
  addLogin,
} from "../support/users.js";

const auction = await openAuction();

/** Returns the parties of a thread that holds one message, and `sendReply(user)` for its dealer side. */
const startThread = async () => {
  const parties = await addConversationParties(auction);
  const { bidder, lotId } = parties;
  await sendMessage(bidder, { lotId, body: "Any leaks?" });
  const sendReply = (user) =>
    sendMessage(user, { lotId, bidderId: bidder.id, body: "None." });
  return { ...parties, sendReply };
};

const linkDealer = (user, dealerId) =>
  setDealerOf({ db, auth }, { uid: user.id }, dealerId);
const readAlerts = (user) => readWhere("alerts", "userId", user.id);

test("the first message creates the thread of its lot and bidder", async () => {
  const { bidder, dealerId, lotId } = await addConversationParties(auction);
  const { threadId } = await sendMessage(bidder, { lotId, body: "Any leaks?" });
  assert.deepEqual(
    omit(await readByPath(`threads/${threadId}`), ["lastMessageAt"]),
    {
      id: `${lotId}_${bidder.id}`,
      lotId,
      bidderId: bidder.id,
      bidderName: "Sample B.",
      bidderUnread: 0,
      dealerId,
      dealerName: "Sample Equipment",
      dealerUnread: 1,
      lastMessage: "Any leaks?",
      lastSide: "bidder",
    },
  );
});

test("the dealer's reply joins the same thread", async () => {
  const { bidder, dealerUser, threadId, sendReply } = await startThread();
  await sendReply(dealerUser);
  const messages = await readMessages(threadId);
  assert.deepEqual(
    messages.map((message) => pick(message, ["senderId", "side", "body"])),
    [
      { senderId: bidder.id, side: "bidder", body: "Any leaks?" },
      { senderId: dealerUser.id, side: "dealer", body: "None." },
    ],
  );
});

const VALID_BODIES = {
  "1 character": "?",
  "2,000 characters": "x".repeat(2000),
  "2,000 characters with emoji": `x${"🚜".repeat(1999)}`,
  "markup and line breaks": '<b>"Año" & model?</b>\n\n=1+1',
};

for (const [description, body] of Object.entries(VALID_BODIES)) {
  test(`a body of ${description} is stored unchanged`, async () => {
    const { bidder, lotId, threadId } = await addConversationParties(auction);
    await sendMessage(bidder, { lotId, body });
    assert.deepEqual(await readMessageBodies(threadId), [body]);
  });
}

test("a lone surrogate is stored as the replacement character", async () => {
  const { bidder, lotId, threadId } = await addConversationParties(auction);
  await sendMessage(bidder, { lotId, body: "Nice \ud83d" });
  assert.deepEqual(await readMessageBodies(threadId), ["Nice \ufffd"]);
});

test("a blank or overlong body is refused and creates no thread", async () => {
  const { bidder, lotId, threadId } = await addConversationParties(auction);
  for (const body of ["", " \n", "x".repeat(2001)])
    await assert.rejects(sendMessage(bidder, { lotId, body }), {
      reason: "invalid",
    });
  assert.equal(await readByPath(`threads/${threadId}`), null);
});

test("an unverified bidder can send", async () => {
  const { bidder, lotId } = await addConversationParties(auction, {
    verified: false,
  });
  await assert.doesNotReject(sendMessage(bidder, { lotId }));
});

test("a guest cannot send", async () => {
  const lotId = await addLot(auction);
  await assert.rejects(sendMessage(null, { lotId }), { reason: "signed-out" });
});

test("an unregistered login cannot send", async () => {
  const lotId = await addLot(auction);
  await assert.rejects(sendMessage(await addLogin(), { lotId }), {
    reason: "unregistered",
  });
});

test("a message about an unknown lot is refused", async () => {
  await assert.rejects(sendMessage(await addBidder(), { lotId: "unknown" }), {
    reason: "no-lot",
  });
});

test("messagingEnabled false refuses both sides", async () => {
  const { bidder, dealerId, dealerUser, lotId, sendReply } =
    await startThread();
  await db.doc(`dealers/${dealerId}`).update({ messagingEnabled: false });
  const expected = {
    reason: "messaging-off",
    message: "This seller takes calls, not messages",
  };
  await assert.rejects(sendMessage(bidder, { lotId }), expected);
  await assert.rejects(sendReply(dealerUser), expected);
});

test("a dealer user cannot start a thread with a bidder", async () => {
  const { bidder, dealerUser, lotId } = await addConversationParties(auction);
  await assert.rejects(
    sendMessage(dealerUser, { lotId, bidderId: bidder.id }),
    { reason: "no-thread" },
  );
});

test("a dealer user cannot write as a bidder on their own lot", async () => {
  const { dealerUser, lotId } = await addConversationParties(auction);
  await assert.rejects(sendMessage(dealerUser, { lotId }), {
    reason: "own-lot",
  });
});

test("a dealer user writes as a bidder on another dealer's lot", async () => {
  const { lotId } = await addConversationParties(auction);
  const otherDealerUser = await addDealerUser(await addDealer());
  const { threadId } = await sendMessage(otherDealerUser, { lotId });
  assert.equal(threadId, `${lotId}_${otherDealerUser.id}`);
});

test("no other bidder or dealer can write to a thread", async () => {
  const { sendReply } = await startThread();
  for (const user of [
    await addBidder(),
    await addDealerUser(await addDealer()),
  ])
    await assert.rejects(sendReply(user), { reason: "forbidden" });
});

test("a lot id that is a prefix of another gives no access to that lot's threads", async () => {
  const { bidder, dealerId, dealerUser } =
    await addConversationParties(auction);
  const ownLotId = await addLot(auction, { dealerId, lotNumber: "9" });
  const otherLotId = await addLot(auction, {
    dealerId: await addDealer(),
    lotNumber: "9_B",
  });
  await sendMessage(bidder, { lotId: otherLotId });
  await assert.rejects(
    sendMessage(dealerUser, { lotId: ownLotId, bidderId: `B_${bidder.id}` }),
    { reason: "no-thread" },
  );
});

test("an unlinked dealer user cannot reply with their old token", async () => {
  const { dealerUser, sendReply } = await startThread();
  await linkDealer(dealerUser, null);
  await assert.rejects(sendReply(dealerUser), { reason: "forbidden" });
});

test("a moved dealer user can reply for the new dealer only", async () => {
  const oldThread = await startThread();
  const newThread = await startThread();
  await linkDealer(oldThread.dealerUser, newThread.dealerId);
  await assert.rejects(oldThread.sendReply(oldThread.dealerUser), {
    reason: "forbidden",
  });
  await assert.doesNotReject(newThread.sendReply(oldThread.dealerUser));
});

test("a reply to a deleted bidder is refused", async () => {
  const { bidder, dealerUser, lotId, sendReply } = await startThread();
  // The open bid defers anonymisation, so the thread still exists.
  await placeBid(bidder, lotId, 2000);
  await callFunction("deleteAccount", {}, { user: bidder });
  await assert.rejects(sendReply(dealerUser), { reason: "bidder-deleted" });
});

test("a bidder's message alerts each linked user of the dealer, and nobody else", async () => {
  const { bidder, dealerId, dealerUser, lotId } =
    await addConversationParties(auction);
  const colleague = await addDealerUser(dealerId);
  const unlinkedUser = await addDealerUser(dealerId);
  await linkDealer(unlinkedUser, null);
  await sendMessage(bidder, { lotId });

  const alerts = await readWhere("alerts", "lotId", lotId);
  assert.deepEqual(
    alerts.map(({ userId }) => userId).sort(),
    [dealerUser.id, colleague.id].sort(),
  );
});

test("a reply's alert links to the thread and omits the message body", async () => {
  const { bidder, dealerUser, lotId, threadId, sendReply } =
    await startThread();
  await sendReply(dealerUser);
  const { lotNumber } = await readByPath(`lots/${lotId}`);
  const expected = {
    type: "message",
    title: `New message about lot ${lotNumber}`,
    body: "2019 John Deere 8320R",
    lotId,
    threadId,
  };
  const alerts = await readAlerts(bidder);
  assert.deepEqual(
    alerts.map((alert) => pick(alert, Object.keys(expected))),
    [expected],
  );
});
