import assert from "node:assert/strict";
import { test } from "node:test";
import { sortBy } from "es-toolkit";
import { addLot, openAuction, placeBid } from "../support/auctions.js";
import {
  assertAlertRecipients,
  assertFields,
  readLotAlerts,
  updateLot,
} from "../support/bidding.js";
import { addBidders } from "../support/crowd.js";
import { callFunction, readByPath, readWhere } from "../support/server.js";

const auction = await openAuction();
const [bidderA, bidderB, bidderC] = await addBidders(3);

test("the first bid leads at the starting price", async () => {
  const lotId = await addLot(auction);
  const { serverTime, ...reply } = await placeBid(bidderA, lotId, 5000);
  assert.ok(serverTime < auction.endAt);
  assert.deepEqual(reply, {
    status: "leading",
    currentPrice: 1000,
    nextAmount: 1050,
    bidCount: 1,
    yourMax: 5000,
    reserveStatus: "none",
  });
});

test("a max of 5,000 at a price of 3,000 beats a max of 4,000 at 4,050", async () => {
  const lotId = await addLot(auction, { startingPrice: 3000 });
  await placeBid(bidderA, lotId, 5000);
  assert.equal((await placeBid(bidderB, lotId, 4000)).status, "outbid");
  await assertFields(`lots/${lotId}`, {
    currentPrice: 4050,
    highBidderId: bidderA.id,
  });
});

test("the earlier of two maxes of 6,000 leads at 6,000", async () => {
  const lotId = await addLot(auction);
  await placeBid(bidderA, lotId, 6000);
  await placeBid(bidderB, lotId, 6000);
  await assertFields(`lots/${lotId}`, {
    currentPrice: 6000,
    highBidderId: bidderA.id,
  });
});

test("bidCount equals the number of bid events, automatic ones included", async () => {
  const lotId = await addLot(auction);
  await placeBid(bidderA, lotId, 5000);
  await placeBid(bidderB, lotId, 1050, { type: "live" });

  const events = await readWhere("bidEvents", "lotId", lotId);
  assert.deepEqual(
    sortBy(events, ["sequence"]).map((event) => [
      event.userId,
      event.amount,
      event.source,
    ]),
    [
      [bidderA.id, 1000, "live"],
      [bidderB.id, 1050, "live"],
      [bidderA.id, 1100, "proxy_auto"],
    ],
  );
  await assertFields(`lots/${lotId}`, { bidCount: 3 });
});

test("each bidder's maxBids document holds their max and status", async () => {
  const lotId = await addLot(auction);
  await placeBid(bidderA, lotId, 5000);
  await placeBid(bidderB, lotId, 9000);
  await assertFields(`maxBids/${lotId}_${bidderA.id}`, {
    amount: 5000,
    status: "outbid",
  });
  await assertFields(`maxBids/${lotId}_${bidderB.id}`, {
    amount: 9000,
    status: "leading",
    price: 5100,
  });
});

test("losing the lead gives one alert with the new price", async () => {
  const lotId = await addLot(auction, { lotNumber: "A1" });
  await placeBid(bidderA, lotId, 5000);
  await placeBid(bidderB, lotId, 9000);
  await placeBid(bidderC, lotId, 7000);

  await assertAlertRecipients(lotId, "outbid", [bidderA]);
  const [{ title, body }] = await readLotAlerts(lotId, "outbid");
  assert.equal(title, "You've been outbid on lot A1");
  assert.equal(body, "2019 John Deere 8320R is now at US$5,100.");
});

test("a proxy bid that holds the lead gives no alert", async () => {
  const lotId = await addLot(auction);
  await placeBid(bidderA, lotId, 5000);
  await placeBid(bidderB, lotId, 4000);
  await assertAlertRecipients(lotId, "outbid", []);
});

test("the clock decides the window when the stored state lags", async () => {
  const lotId = await addLot(auction);
  await updateLot(lotId, { state: "upcoming" });
  await placeBid(bidderA, lotId, 1000, { type: "live" });
  await assertFields(`lots/${lotId}`, { state: "live", bidCount: 1 });
});

test("the leader's raise leaves the public lot unchanged, updatedAt included", async () => {
  const lotId = await addLot(auction);
  await placeBid(bidderA, lotId, 5000);
  const expected = await readByPath(`lots/${lotId}`);
  assert.equal((await placeBid(bidderA, lotId, 9000)).yourMax, 9000);
  assert.deepEqual(await readByPath(`lots/${lotId}`), expected);
});

test("nothing that a rival can read contains the leader's max or the reserve", async () => {
  const secretPattern = /\b(8,?765,?431|9,?876,?541)\b/;
  const lotId = await addLot(auction, {
    lotNumber: "S1",
    reservePrice: 9_876_541,
  });
  const getResponse = (amount, fields) =>
    placeBid(bidderB, lotId, amount, fields).catch(({ message, details }) => ({
      message,
      details,
    }));

  const responses = [
    await getResponse(2000),
    await getResponse(undefined, { type: "reserve" }),
  ];
  await placeBid(bidderA, lotId, 8_765_431);
  for (const amount of [3000, 3000, 3001]) {
    responses.push(await getResponse(amount));
  }
  const readable = await Promise.all([
    readByPath(`lots/${lotId}`),
    readByPath(`maxBids/${lotId}_${bidderB.id}`),
    readWhere("bidEvents", "lotId", lotId),
    readWhere("alerts", "lotId", lotId),
    callFunction("findLot", { lotNumber: "S1" }),
  ]);

  const secret = await readByPath(`lotSecrets/${lotId}`);
  assert.match(JSON.stringify(secret), secretPattern);
  assert.doesNotMatch(JSON.stringify([responses, readable]), secretPattern);
});
