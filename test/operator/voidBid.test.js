import assert from "node:assert/strict";
import { test } from "node:test";
import { voidBid } from "../../functions/audit/voidBid.js";
import {
  addLot,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import {
  assertAlertRecipients,
  assertAuditPasses,
  assertFields,
  readLotAlerts,
  withdrawLot,
} from "../support/bidding.js";
import { addBidders } from "../support/crowd.js";
import { db, readByPath, readWhere, setClock } from "../support/server.js";
import { assertOperatorFails, runOperator } from "./commandLine.js";

const [bidderA, bidderB, bidderC] = await addBidders(3);

/** Opens an auction with lot V1, and places each `[user, amount]` on it in order. */
const setUpLot = async (bids, fields) => {
  const auction = await openAuction();
  const lotId = await addLot(auction, { lotNumber: "V1", ...fields });
  for (const [user, amount] of bids) await placeBid(user, lotId, amount);
  return { auction, lotId };
};

const buildVoidArgs = (auction, bidNumber, reason = "Mistyped") => [
  "void-bid",
  "V1",
  String(bidNumber),
  `--closes=${auction.id}`,
  `--reason=${reason}`,
];

/** Calls what the command calls, without the cost of starting a process. */
const voidBidNumber = (lotId, bidNumber) =>
  voidBid(db, { lotId, place: bidNumber, reason: "Mistyped" });

const BIDS_WITH_TYPO = [
  [bidderA, 5000],
  [bidderB, 600_000],
  [bidderC, 7000],
];

test("void-bid recomputes the lot as if the bid had never been placed", async () => {
  const { auction, lotId } = await setUpLot(BIDS_WITH_TYPO);
  const { stdout } = await runOperator(buildVoidArgs(auction, 2));

  assert.equal(
    stdout,
    "Bid 2 is void. Lot V1 stands at US$5,100 with 3 bids. Told 3 bidders.\n",
  );
  await assertFields(`lots/${lotId}`, {
    highBidderId: bidderC.id,
    currentPrice: 5100,
  });
  assert.equal(await readByPath(`maxBids/${lotId}_${bidderB.id}`), null);
});

test("the voided bid and the reason stay in the ledger", async () => {
  const { auction, lotId } = await setUpLot(BIDS_WITH_TYPO);
  await voidBidNumber(lotId, 2);

  const { stdout } = await runOperator([
    "audit",
    `--closes=${auction.id}`,
    "--lot=V1",
  ]);
  assert.match(
    stdout,
    /US\$600,000 +leading at US\$5,100 \(no longer stands\)/,
  );
  assert.match(stdout, /operator +void +voids bid 2: "Mistyped"/);
});

test("void-bid refuses an invalid bid number or a blank reason", async () => {
  const { auction, lotId } = await setUpLot([[bidderA, 5000]]);
  await Promise.all([
    assertOperatorFails(buildVoidArgs(auction, 2), /has no standing bid 2/),
    assertOperatorFails(buildVoidArgs(auction, "1st"), /the bid's number/),
    assertOperatorFails(buildVoidArgs(auction, 1, " "), /A reason holds/),
  ]);
  await assertFields(`lots/${lotId}`, { bidCount: 1 });
});

test("when the price moves, each bidder is told where they stand", async () => {
  const { lotId } = await setUpLot(BIDS_WITH_TYPO);
  await voidBidNumber(lotId, 2);

  const alerts = await readLotAlerts(lotId, "bidVoided");
  const prefix = "2019 John Deere 8320R is now at US$5,100.";
  assert.deepEqual(
    Object.fromEntries(alerts.map(({ userId, body }) => [userId, body])),
    {
      [bidderA.id]: `${prefix} You are outbid.`,
      [bidderB.id]: `${prefix} You have no bid on it.`,
      [bidderC.id]: `${prefix} You are the high bidder.`,
    },
  );
});

test("voiding the leader's raise restores their max and is hidden from rivals", async () => {
  const { lotId } = await setUpLot([
    [bidderB, 2000],
    [bidderA, 5000],
    [bidderA, 500_000],
  ]);
  const expectedLot = await readByPath(`lots/${lotId}`);
  await voidBidNumber(lotId, 3);

  await assertFields(`maxBids/${lotId}_${bidderA.id}`, { amount: 5000 });
  assert.deepEqual(await readByPath(`lots/${lotId}`), expectedLot);
  await assertAlertRecipients(lotId, "bidVoided", [bidderA]);
});

test("voiding the only bid returns the lot to its opening state", async () => {
  const { lotId } = await setUpLot([[bidderA, 5000]]);
  await voidBidNumber(lotId, 1);

  await assertFields(`lots/${lotId}`, {
    currentPrice: 1000,
    highBidderId: null,
    bidCount: 0,
  });
  assert.deepEqual(await readWhere("bidEvents", "lotId", lotId), []);
});

test("a reserve bid lapses with the max that covered it", async () => {
  const { lotId } = await setUpLot(
    [
      [bidderA, 5000],
      [bidderA, 50_000],
    ],
    { reservePrice: 40_000 },
  );
  await placeBid(bidderA, lotId, undefined, { type: "reserve" });
  await voidBidNumber(lotId, 2);

  await assertFields(`lots/${lotId}`, {
    currentPrice: 1000,
    reserveStatus: "not-met",
  });
});

test("repeating a voided bid's request does not place it again", async () => {
  const { lotId } = await setUpLot([]);
  const options = { requestId: lotId };
  await placeBid(bidderA, lotId, 5000, options);
  await voidBidNumber(lotId, 1);

  await placeBid(bidderA, lotId, 5000, options);
  await assertFields(`lots/${lotId}`, { bidCount: 0 });
});

test("bidding continues after a void, and the sale passes the audit", async () => {
  const { auction, lotId } = await setUpLot(BIDS_WITH_TYPO);
  await voidBidNumber(lotId, 2);
  await placeBid(bidderB, lotId, 60_000);
  await closeAuction(auction);

  await assertFields(`sales/${lotId}`, { bidderId: bidderB.id, amount: 7100 });
  await assertAuditPasses(auction);
});

test("a bid cannot be voided twice", async () => {
  const { lotId } = await setUpLot(BIDS_WITH_TYPO);
  await voidBidNumber(lotId, 2);
  await assert.rejects(voidBidNumber(lotId, 2), /has no standing bid 2/);
});

test("a bid on a withdrawn lot cannot be voided", async () => {
  const { lotId } = await setUpLot([[bidderA, 5000]]);
  await withdrawLot(lotId);
  await assert.rejects(voidBidNumber(lotId, 1), /Lot V1 is withdrawn/);
});

test("a bid cannot be voided once the auction is closing", async () => {
  const { auction, lotId } = await setUpLot([[bidderA, 5000]]);
  await setClock(auction.endAt);
  await assert.rejects(voidBidNumber(lotId, 1), /Lot V1 has closed/);
});
