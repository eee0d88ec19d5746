import assert from "node:assert/strict";
import { randomInt, randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "../../functions/auction/windows.js";
import {
  addLot,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import { startLoggedInstance } from "../support/loggedInstance.js";
import {
  addConversationParties,
  readMessageBodies,
  sendMessage,
} from "../support/messaging.js";
import { findPathsContaining } from "../support/scanStoredData.js";
import {
  callFunction,
  db,
  readByPath,
  readWhere,
  setClock,
} from "../support/server.js";
import { PROFILE, addBidder } from "../support/users.js";

const { port } = await startLoggedInstance();

const deleteAccount = (user) =>
  callFunction("deleteAccount", {}, { user, port });
const readEmail = async ({ id }) => (await readByPath(`users/${id}`)).email;

/** Returns a name and a phone that no other test stores. */
const createUniqueProfile = () => ({
  firstName: `First-${randomUUID()}`,
  lastName: `Last-${randomUUID()}`,
  phone: `+1${randomInt(900, 990)}55501${randomInt(10, 100)}`,
});

test("an account with no bids is anonymised at once", async () => {
  const profile = createUniqueProfile();
  const user = await addBidder({ ...profile, port });
  await deleteAccount(user);
  assert.deepEqual(
    await findPathsContaining([user.email, ...Object.values(profile)]),
    [],
  );
});

test("30 days after a winner's deletion, no personal data remains and the bid history is whole", async () => {
  const profile = createUniqueProfile();
  const auction = await openAuction();
  const { bidder, dealerUser, lotId } = await addConversationParties(
    auction,
    profile,
  );
  const personalData = [bidder.email, ...Object.values(profile)];
  await placeBid(await addBidder({ port }), lotId, 2000, { port });
  await placeBid(bidder, lotId, 5000, { port });
  await sendMessage(bidder, { lotId, body: personalData.join(" "), port });
  await sendMessage(dealerUser, {
    lotId,
    bidderId: bidder.id,
    body: `Thanks, ${profile.firstName}`,
    port,
  });
  const expectedHistory = await readWhere("bidEvents", "lotId", lotId);

  const { serverTime: deletedAt } = await deleteAccount(bidder);
  await closeAuction(auction);
  const retainedPaths = await findPathsContaining(personalData);
  assert.deepEqual(
    retainedPaths.map((path) => path.split("/").at(-2)),
    ["sales", "threads", "messages", "messages", "users"],
  );

  await setClock(deletedAt + 30 * DAY_MS);
  assert.deepEqual(await findPathsContaining(personalData), []);
  assert.equal(expectedHistory.length, 3);
  assert.deepEqual(
    await readWhere("bidEvents", "lotId", lotId),
    expectedHistory,
  );
});

test("a deleted winner's contact details stay on the sale for 14 days", async () => {
  const auction = await openAuction();
  const lotId = await addLot(auction);
  const user = await addBidder({ port });
  await placeBid(user, lotId, 5000, { port });
  await deleteAccount(user);

  await setClock(auction.endAt + 14 * DAY_MS - 2 * HOUR_MS);
  const sale = await readByPath(`sales/${lotId}`);
  assert.equal(sale.bidderPhone, PROFILE.phone);

  await setClock(auction.endAt + 14 * DAY_MS);
  assert.deepEqual(await readByPath(`sales/${lotId}`), {
    ...sale,
    bidderName: "",
    bidderPhone: "",
  });
});

test("a deleted bidder who loses is anonymised when the lot closes", async () => {
  const auction = await openAuction();
  const lotId = await addLot(auction);
  const user = await addBidder({ port });
  await placeBid(user, lotId, 2000, { port });
  await placeBid(await addBidder({ port }), lotId, 5000, { port });
  await deleteAccount(user);
  assert.equal(await readEmail(user), user.email);

  await closeAuction(auction);
  assert.equal(await readEmail(user), "");
});

test("a postponed lot does not keep personal data past 30 days", async () => {
  const auction = await openAuction();
  const lotId = await addLot(auction);
  const user = await addBidder({ port });
  await placeBid(user, lotId, 2000, { port });
  const postponedEnd = auction.endAt + 35 * DAY_MS;
  await db.doc(`lots/${lotId}`).update({ endAt: new Date(postponedEnd) });
  await db
    .doc(`maxBids/${lotId}_${user.id}`)
    .update({ closesAt: new Date(postponedEnd) });

  const { serverTime: deletedAt } = await deleteAccount(user);
  await setClock(deletedAt + 30 * DAY_MS);
  assert.equal(await readEmail(user), "");
});

test("anonymisation deletes the user's watches and alerts", async () => {
  const { bidder, dealerUser, lotId } = await addConversationParties(
    await openAuction(),
  );
  await db
    .doc(`watches/${bidder.id}_${lotId}`)
    .set({ userId: bidder.id, lotId });
  await sendMessage(bidder, { lotId, port });
  await sendMessage(dealerUser, { lotId, bidderId: bidder.id, port });
  await deleteAccount(bidder);
  assert.deepEqual(await readWhere("watches", "userId", bidder.id), []);
  assert.deepEqual(await readWhere("alerts", "userId", bidder.id), []);
});

test("a deleted dealer user's replies are redacted in the bidder's thread", async () => {
  const { bidder, dealerUser, lotId, threadId } = await addConversationParties(
    await openAuction(),
  );
  await sendMessage(bidder, { lotId, body: "Who do I ask?", port });
  await sendMessage(dealerUser, {
    lotId,
    bidderId: bidder.id,
    body: `Write to ${dealerUser.email}`,
    port,
  });
  await deleteAccount(dealerUser);
  assert.deepEqual(await readMessageBodies(threadId), [
    "Who do I ask?",
    "Message removed",
  ]);
  assert.deepEqual(await findPathsContaining([dealerUser.email]), []);
});

test("a message sent during the deletion leaves no personal data", async () => {
  const profile = createUniqueProfile();
  const { bidder, lotId } = await addConversationParties(
    await openAuction(),
    profile,
  );
  const sending = sendMessage(bidder, { lotId, port }).catch((error) =>
    assert.equal(error.reason, "signed-out"),
  );
  await Promise.all([sending, deleteAccount(bidder)]);
  assert.deepEqual(await findPathsContaining([profile.firstName]), []);
});
