import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { auctionRecord } from "../../functions/catalogue/records.js";
import {
  LISTING,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import {
  assertAuditPasses,
  assertFields,
  runScheduleJobs,
  updateLot,
} from "../support/bidding.js";
import { addBidders } from "../support/crowd.js";
import { db } from "../support/server.js";

const [bidderA, bidderB] = await addBidders(2);

/** Writes an auction and a lot as the back office does: UUIDs, and only the required fields. */
const setUpBackOfficeLot = async (secret = {}) => {
  const { endAt } = await openAuction();
  const auction = { id: randomUUID(), endAt };
  const lotId = randomUUID();
  await db
    .batch()
    .set(db.doc(`auctions/${auction.id}`), auctionRecord(endAt).data)
    .set(db.doc(`lotSecrets/${lotId}`), secret)
    .set(db.doc(`lots/${lotId}`), {
      ...LISTING,
      auctionId: auction.id,
      lotNumber: "B1",
      currentPrice: LISTING.startingPrice,
      bidCount: 0,
      endAt: Timestamp.fromMillis(endAt),
      state: "upcoming",
      updatedAt: FieldValue.serverTimestamp(),
    })
    .commit();
  return { auction, lotId };
};

test("a lot with only the required fields takes bids, sells and passes the audit", async () => {
  const { auction, lotId } = await setUpBackOfficeLot();
  await placeBid(bidderA, lotId, 2000);
  await placeBid(bidderB, lotId, 3000);
  await closeAuction(auction);

  await assertFields(`auctions/${auction.id}`, { state: "closed" });
  await assertFields(`sales/${lotId}`, { bidderId: bidderB.id, amount: 2050 });
  await assertAuditPasses(auction);
});

test("the schedule gives a new lot its state and reserveStatus", async () => {
  const { lotId } = await setUpBackOfficeLot({ reservePrice: 5000 });
  await runScheduleJobs();
  await assertFields(`lots/${lotId}`, {
    state: "live",
    reserveStatus: "not-met",
  });
});

test("reserveStatus follows a lowered reserve", async () => {
  const { auction, lotId } = await setUpBackOfficeLot({ reservePrice: 5000 });
  await placeBid(bidderA, lotId, 2000);
  await runScheduleJobs();
  await db.doc(`lotSecrets/${lotId}`).update({ reservePrice: 1000 });
  await updateLot(lotId, {});

  await runScheduleJobs();
  await assertFields(`lots/${lotId}`, { reserveStatus: "met" });
  await assertAuditPasses(auction);
});

test("the leader's max survives an overwrite of the secret", async () => {
  const { auction, lotId } = await setUpBackOfficeLot({ reservePrice: 9000 });
  await placeBid(bidderA, lotId, 5000);
  await db.doc(`lotSecrets/${lotId}`).set({ reservePrice: 4000 });

  await placeBid(bidderB, lotId, 4000);
  await assertFields(`lots/${lotId}`, {
    highBidderId: bidderA.id,
    currentPrice: 4050,
    reserveStatus: "met",
  });
  await assertAuditPasses(auction);
});

test("a lot with a missing or mistyped required field takes no bids", async () => {
  for (const fields of [
    { bidCount: FieldValue.delete() },
    { dealerId: FieldValue.delete() },
    { startingPrice: "1000" },
    { currency: "MXN" },
  ]) {
    const { lotId } = await setUpBackOfficeLot();
    await updateLot(lotId, fields);
    await assert.rejects(placeBid(bidderA, lotId, 2000), { reason: "no-lot" });
  }
});

test("a lot without its secret closes unsold", async () => {
  const { auction, lotId } = await setUpBackOfficeLot();
  await db.doc(`lotSecrets/${lotId}`).delete();
  await closeAuction(auction);
  await assertFields(`lots/${lotId}`, { state: "unsold" });
});
