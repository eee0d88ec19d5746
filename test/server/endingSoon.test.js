import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { pick, range } from "es-toolkit";
import { sendEndingSoon } from "../../functions/alerts/endingSoon.js";
import { HOUR_MS } from "../../functions/auction/windows.js";
import { readDocument } from "../../functions/platform/documents.js";
import { LISTING } from "../support/auctions.js";
import { createIsolatedContext } from "../support/isolatedContext.js";

const END_AT = Date.parse("2027-03-10T16:00:00Z");
const AUCTION_ID = "2027-03-10";

let context;

const addAuction = (auctionId, endAt) =>
  context.db.doc(`auctions/${auctionId}`).set({ endAt: new Date(endAt) });

/** Adds a live lot whose id is also its lot number. */
const addLot = (lotId, fields) =>
  context.db.doc(`lots/${lotId}`).set({
    ...LISTING,
    auctionId: AUCTION_ID,
    lotNumber: lotId,
    state: "live",
    ...fields,
  });

const addWatch = (userId, lotId) =>
  context.db.doc(`watches/${userId}_${lotId}`).set({ userId, lotId });

const addMaxBid = (userId, lotId) =>
  context.db
    .doc(`maxBids/${lotId}_${userId}`)
    .set({ userId, lotId, auctionId: AUCTION_ID });

const readAlerts = async () =>
  (await context.db.collection("alerts").get()).docs.map(readDocument);

const readDigests = async () =>
  (await readAlerts()).map((alert) =>
    pick(alert, ["userId", "type", "title", "body", "lotId", "list"]),
  );

const readRecipientIds = async () =>
  (await readAlerts()).map(({ userId }) => userId).sort();

beforeEach(async () => {
  context = createIsolatedContext(END_AT - HOUR_MS);
  await Promise.all([addAuction(AUCTION_ID, END_AT), addLot("1"), addLot("3")]);
});

test("a digest of one lot links to that lot, even if it is both bid on and watched", async () => {
  await addMaxBid("bidder", "1");
  await addWatch("bidder", "1");
  await sendEndingSoon(context);
  assert.deepEqual(await readDigests(), [
    {
      userId: "bidder",
      type: "endingSoon",
      title: "Lot 1 ends within the hour",
      body: "2019 John Deere 8320R",
      lotId: "1",
    },
  ]);
});

test("a digest of several lots with a bid links to My Bids", async () => {
  await addMaxBid("bidder", "1");
  await addWatch("bidder", "3");
  await sendEndingSoon(context);
  assert.deepEqual(await readDigests(), [
    {
      userId: "bidder",
      type: "endingSoon",
      title: "2 of your lots end within the hour",
      body: "2019 John Deere 8320R and 1 more",
      list: "bids",
    },
  ]);
});

test("a digest of several watched lots links to the Watch List", async () => {
  await addWatch("watcher", "1");
  await addWatch("watcher", "3");
  await sendEndingSoon(context);
  const [digest] = await readDigests();
  assert.equal(digest.list, "watches");
});

test("no digest is sent more than an hour before the end", async () => {
  await addWatch("watcher", "1");
  await addAuction(AUCTION_ID, END_AT + 1);
  await sendEndingSoon(context);
  assert.deepEqual(await readAlerts(), []);
});

test("a late run still sends the digest before the end", async () => {
  await addWatch("watcher", "1");
  context.clock.advance(HOUR_MS - 1);
  await sendEndingSoon(context);
  assert.deepEqual(await readRecipientIds(), ["watcher"]);
});

test("no digest is sent once the auction has ended", async () => {
  await addWatch("watcher", "1");
  context.clock.advance(HOUR_MS);
  await sendEndingSoon(context);
  assert.deepEqual(await readAlerts(), []);
});

test("a withdrawn lot gives no digest", async () => {
  await addLot("2", { state: "withdrawn" });
  await addWatch("watcher", "2");
  await addMaxBid("bidder", "2");
  await sendEndingSoon(context);
  assert.deepEqual(await readAlerts(), []);
});

test("a lot of a later auction gives no digest", async () => {
  await addLot("2", { auctionId: "2027-03-17" });
  await addWatch("watcher", "2");
  await sendEndingSoon(context);
  assert.deepEqual(await readAlerts(), []);
});

test("two auctions that end together give one digest", async () => {
  await addAuction("second-auction", END_AT);
  await addLot("2", { auctionId: "second-auction" });
  await addWatch("watcher", "1");
  await addWatch("watcher", "2");
  await sendEndingSoon(context);
  const titles = (await readAlerts()).map(({ title }) => title);
  assert.deepEqual(titles, ["2 of your lots end within the hour"]);
});

test("a second run changes nothing", async () => {
  await addWatch("watcher", "1");
  await sendEndingSoon(context);
  const expected = await readAlerts();
  context.clock.advance(60_000);
  await sendEndingSoon(context);
  assert.deepEqual(await readAlerts(), expected);
});

test("two concurrent runs give each user one digest", async () => {
  const userIds = range(300).map((index) => `user-${index}`);
  await Promise.all(userIds.map((userId) => addWatch(userId, "1")));
  await Promise.all([sendEndingSoon(context), sendEndingSoon(context)]);
  assert.deepEqual(await readRecipientIds(), userIds.sort());
});

test("an interrupted run resumes without resetting a delivered digest", async () => {
  await addWatch("first", "1");
  await sendEndingSoon(context);
  const [firstAlert] = await readAlerts();
  await context.db.doc(`alerts/${firstAlert.id}`).update({ delivery: "done" });
  await context.db
    .doc(`auctions/${AUCTION_ID}`)
    .update({ endingSoonSent: false });
  await addWatch("second", "1");

  await sendEndingSoon(context);
  const alerts = await readAlerts();
  assert.deepEqual(
    alerts.map((alert) => pick(alert, ["userId", "delivery"])),
    [
      { userId: "first", delivery: "done" },
      { userId: "second", delivery: "pending" },
    ],
  );
});
