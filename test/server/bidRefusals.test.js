import assert from "node:assert/strict";
import { test } from "node:test";
import { Timestamp } from "firebase-admin/firestore";
import { devClock } from "../../dev/server/clock.js";
import { DAY_MS } from "../../functions/auction/windows.js";
import {
  addLot,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import { assertFields, updateLot, withdrawLot } from "../support/bidding.js";
import { addBidders } from "../support/crowd.js";
import { db, readByPath } from "../support/server.js";
import { addLogin } from "../support/users.js";

// `cancelled` is in bidExactlyOnce.test.js; `busy` and `too-many` are in bidContention.test.js.

const liveAuction = await openAuction();
const [bidderA, bidderB] = await addBidders(2);

const addBidderWith = async (fields) => {
  const [bidder] = await addBidders(1);
  await db.doc(`users/${bidder.id}`).update(fields);
  return bidder;
};

test("a guest is refused as signed-out", async () => {
  await assert.rejects(placeBid(null, await addLot(liveAuction), 2000), {
    reason: "signed-out",
    status: "UNAUTHENTICATED",
    message: "Sign in to bid",
  });
});

test("a deleted account with a valid token is refused as signed-out", async () => {
  const bidder = await addBidderWith({ deletedAt: Timestamp.now() });
  await assert.rejects(placeBid(bidder, await addLot(liveAuction), 2000), {
    reason: "signed-out",
  });
});

test("a bidder without a verified card is refused as unverified", async () => {
  const bidder = await addBidderWith({ bidderVerified: false });
  await assert.rejects(placeBid(bidder, await addLot(liveAuction), 2000), {
    reason: "unverified",
    message: "Verify your card before your first bid",
  });
});

test("a login without a user document is refused as unverified", async () => {
  const lotId = await addLot(liveAuction);
  await assert.rejects(placeBid(await addLogin(), lotId, 2000), {
    reason: "unverified",
  });
});

test("a suspended bidder is refused", async () => {
  const bidder = await addBidderWith({ suspendedAt: Timestamp.now() });
  await assert.rejects(placeBid(bidder, await addLot(liveAuction), 2000), {
    reason: "suspended",
    message: "Bidding is suspended on this account",
  });
});

test("a dealer is refused on their own dealership's lot", async () => {
  const dealer = await addBidderWith({ role: "dealer", dealerId: "own" });
  const lotId = await addLot(liveAuction, { dealerId: "own" });
  await assert.rejects(placeBid(dealer, lotId, 2000), {
    reason: "own-lot",
    message: "You can't bid on your own dealership's lot",
  });
});

test("a dealer may bid on another dealership's lot", async () => {
  const dealer = await addBidderWith({ role: "dealer", dealerId: "own" });
  const lotId = await addLot(liveAuction, { dealerId: "other" });
  assert.equal((await placeBid(dealer, lotId, 2000)).status, "leading");
});

test("an unknown lotId is refused as no-lot", async () => {
  await assert.rejects(placeBid(bidderA, "missing-lot", 2000), {
    reason: "no-lot",
    message: "This lot can't be found",
  });
});

test("a lot without its secret is refused as no-lot", async () => {
  const lotId = await addLot(liveAuction);
  await db.doc(`lotSecrets/${lotId}`).delete();
  await assert.rejects(placeBid(bidderA, lotId, 2000), { reason: "no-lot" });
});

test("an amount that is not an integer from 1 to 10,000,000 is invalid", async () => {
  const lotId = await addLot(liveAuction);
  for (const amount of [undefined, null, "2000", 2000.5, 0, -1, 10_000_001]) {
    await assert.rejects(placeBid(bidderA, lotId, amount), {
      reason: "invalid",
      message: "Bid a whole amount, up to 10,000,000",
    });
  }
  await assertFields(`lots/${lotId}`, { bidCount: 0 });
});

test("an invalid lotId, type or requestId is named in the refusal", async () => {
  const lotId = await addLot(liveAuction);
  for (const [field, value] of [
    ["lotId", "lots/4412"],
    ["lotId", ".."],
    ["lotId", "__id__"],
    ["lotId", 4412],
    ["type", "proxy"],
    ["requestId", undefined],
    ["requestId", ""],
    ["requestId", "x".repeat(129)],
  ]) {
    await assert.rejects(placeBid(bidderA, lotId, 2000, { [field]: value }), {
      reason: "invalid",
      message: new RegExp(`^${field} must be`),
    });
  }
});

test("a withdrawn lot refuses a bid before the schedule has run", async () => {
  const lotId = await addLot(liveAuction);
  await withdrawLot(lotId);
  await assert.rejects(placeBid(bidderA, lotId, 2000), {
    reason: "withdrawn",
    message: "This lot has been withdrawn",
  });
});

test("a sold or unsold lot is closed even before its endAt", async () => {
  for (const state of ["sold", "unsold"]) {
    const lotId = await addLot(liveAuction);
    await updateLot(lotId, { state });
    await assert.rejects(placeBid(bidderA, lotId, 2000), {
      reason: "closed",
      message: "Lot has closed",
    });
  }
});

test("the leader's live bid is refused as already-leading", async () => {
  const lotId = await addLot(liveAuction);
  await placeBid(bidderA, lotId, 1000, { type: "live" });
  await assert.rejects(placeBid(bidderA, lotId, 1050, { type: "live" }), {
    reason: "already-leading",
    message: "You're already the high bidder",
  });
});

test("a max at or below the bidder's own is refused as max-not-raised", async () => {
  const lotId = await addLot(liveAuction, { currency: "CAD" });
  await placeBid(bidderA, lotId, 5000);
  for (const amount of [5000, 900]) {
    await assert.rejects(placeBid(bidderA, lotId, amount), {
      reason: "max-not-raised",
      message: "Your max is already CA$5,000. You can only raise it",
    });
  }
});

test("a bid below the next amount is refused with that amount", async () => {
  const lotId = await addLot(liveAuction);
  await placeBid(bidderA, lotId, 5000);
  const refusal = await placeBid(bidderB, lotId, 1049).catch((error) => error);
  assert.equal(refusal.reason, "too-low");
  assert.equal(refusal.message, "The next allowed bid is US$1,050");
  assert.equal(refusal.details.nextAmount, 1050);
});

test("a refused bid changes neither the lot nor its secret", async () => {
  const lotId = await addLot(liveAuction);
  const paths = [`lots/${lotId}`, `lotSecrets/${lotId}`];
  const expected = await Promise.all(paths.map(readByPath));
  await assert.rejects(placeBid(bidderA, lotId, 999), { reason: "too-low" });
  assert.deepEqual(await Promise.all(paths.map(readByPath)), expected);
});

// The remaining tests advance the clock past `liveAuction`.

test("a bid 8 days before the end is refused as not-open", async () => {
  const lotId = await addLot(await openAuction({ closesIn: 8 * DAY_MS }));
  await assert.rejects(placeBid(bidderA, lotId, 2000), {
    reason: "not-open",
    message: "Bidding not open",
  });
});

test("a live bid 3 days before the end is refused as max-only", async () => {
  const lotId = await addLot(await openAuction({ closesIn: 3 * DAY_MS }));
  await assert.rejects(placeBid(bidderA, lotId, 1000, { type: "live" }), {
    reason: "max-only",
    message: "Only max bids are taken until live bidding opens",
  });
});

test("a bid after endAt is refused as closed while the stored state is still live", async () => {
  const auction = await openAuction();
  const lotId = await addLot(auction);
  devClock.set(auction.endAt);
  await assert.rejects(placeBid(bidderA, lotId, 2000), {
    reason: "closed",
    message: "Lot has closed",
  });
  await assertFields(`lots/${lotId}`, { state: "live", bidCount: 0 });
});

test("a bid on a settled lot is refused as closed", async () => {
  const auction = await openAuction();
  const lotId = await addLot(auction);
  await closeAuction(auction);
  await assert.rejects(placeBid(bidderA, lotId, 2000), {
    reason: "closed",
    message: "Lot has closed",
  });
});
