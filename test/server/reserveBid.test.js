import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY_MS } from "../../functions/auction/windows.js";
import {
  addLot,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import { assertAuditPasses, assertFields } from "../support/bidding.js";
import { addBidders } from "../support/crowd.js";
import { setClock } from "../support/server.js";

const [leader, rival] = await addBidders(2);

/** Opens an auction with one lot that starts at 10,000, on which `leader` has bid `max`. */
const setUpLot = async ({ max, reservePrice = 40_000, closesIn }) => {
  const auction = await openAuction({ closesIn });
  const lotId = await addLot(auction, { startingPrice: 10_000, reservePrice });
  await placeBid(leader, lotId, max);
  return { auction, lotId };
};

const meetReserve = (user, lotId, fields) =>
  placeBid(user, lotId, undefined, { type: "reserve", ...fields });

test("a max that covers the reserve moves the price to the reserve", async () => {
  const { lotId } = await setUpLot({ max: 50_000 });
  const { serverTime, ...reply } = await meetReserve(leader, lotId);
  assert.deepEqual(reply, {
    status: "leading",
    currentPrice: 40_000,
    nextAmount: 40_250,
    bidCount: 2,
    yourMax: 50_000,
    reserveStatus: "met",
  });
});

test("a repeated reserve bid is in the history once", async () => {
  const { lotId } = await setUpLot({ max: 40_000 });
  const requestId = randomUUID();
  await meetReserve(leader, lotId, { requestId });
  await meetReserve(leader, lotId, { requestId });

  await assertFields(`lots/${lotId}`, { bidCount: 2 });
  await assertFields(`bidEvents/${lotId}_2`, {
    userId: leader.id,
    amount: 40_000,
  });
});

test("a lot whose reserve was met this way sells and passes the audit", async () => {
  const { auction, lotId } = await setUpLot({ max: 50_000 });
  await meetReserve(leader, lotId);
  await closeAuction(auction);

  await assertFields(`sales/${lotId}`, { bidderId: leader.id, amount: 40_000 });
  await assertAuditPasses(auction);
});

test("a leader whose max is below the reserve learns only that", async () => {
  const { lotId } = await setUpLot({ max: 39_999 });
  const refusal = await meetReserve(leader, lotId).catch((error) => error);
  const { serverTime, ...details } = refusal.details;

  assert.equal(refusal.message, "Your max doesn't cover the reserve");
  assert.deepEqual(details, { reason: "below-reserve", recorded: true });
  await assertFields(`lots/${lotId}`, { currentPrice: 10_000, bidCount: 1 });
});

test("only the leader can meet the reserve", async () => {
  const { lotId } = await setUpLot({ max: 50_000 });
  await assert.rejects(meetReserve(rival, lotId), { reason: "not-leading" });
});

test("a reserve bid never lowers a price that has passed the reserve", async () => {
  const { lotId } = await setUpLot({ max: 50_000 });
  await placeBid(rival, lotId, 45_000);
  await assert.rejects(meetReserve(leader, lotId), { reason: "reserve-met" });
});

test("a lot without a reserve refuses a reserve bid", async () => {
  const { lotId } = await setUpLot({ max: 50_000, reservePrice: null });
  await assert.rejects(meetReserve(leader, lotId), { reason: "reserve-met" });
});

test("a reserve bid with an amount is invalid", async () => {
  const { lotId } = await setUpLot({ max: 50_000 });
  await assert.rejects(meetReserve(leader, lotId, { amount: 40_000 }), {
    reason: "invalid",
    message: "A bid that meets the reserve takes no amount",
  });
});

test("a reserve bid is accepted in the proxy window", async () => {
  const { lotId } = await setUpLot({ max: 50_000, closesIn: 3 * DAY_MS });
  assert.equal((await meetReserve(leader, lotId)).reserveStatus, "met");
});

test("a reserve bid after endAt is refused as closed", async () => {
  const { auction, lotId } = await setUpLot({ max: 50_000 });
  await setClock(auction.endAt);
  await assert.rejects(meetReserve(leader, lotId), {
    reason: "closed",
    message: "Lot has closed",
  });
});
