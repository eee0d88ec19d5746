import assert from "node:assert/strict";
import { test } from "node:test";
import { Timestamp } from "firebase-admin/firestore";
import {
  addLot,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import { addBidders } from "../support/crowd.js";
import { db } from "../support/server.js";
import { assertOperatorFails, runOperator } from "./commandLine.js";

const [loser, winner] = await addBidders(2);

/** Adds a lot with two accepted bids and a refused one. `winner` leads at 3,050. */
const addLotWithBids = async (auction, lotNumber) => {
  const lotId = await addLot(auction, { lotNumber });
  await placeBid(loser, lotId, 3000, { requestId: `${lotId}-1` });
  await placeBid(winner, lotId, 9000, { requestId: `${lotId}-2` });
  await assert.rejects(
    placeBid(loser, lotId, 3001, { requestId: `${lotId}-3` }),
    { reason: "too-low" },
  );
  return lotId;
};

const buildAuditArgs = (auction, ...args) => [
  "audit",
  `--closes=${auction.id}`,
  ...args,
];

test("a consistent auction passes", async () => {
  const auction = await openAuction();
  await addLotWithBids(auction, "1");
  await addLot(auction);
  await closeAuction(auction);

  const { stdout } = await runOperator(buildAuditArgs(auction));
  assert.equal(stdout, "The audit passed: 2 lots, 3 requests.\n");
});

test("--lot prints an open lot's requests in order, with their answers", async () => {
  const auction = await openAuction();
  await addLotWithBids(auction, "GV1");

  const { stdout } = await runOperator(buildAuditArgs(auction, "--lot=gv1"));
  const [heading, , ...rows] = stdout.split("\n");
  assert.match(heading, /^Lot GV1 .*: live at US\$3,050, reserve none/);
  assert.deepEqual(
    rows.slice(0, 3).map((row) => row.replace(/\S+Z/, "").split(/ {2,}/)),
    [
      ["1", loser.email, "max", "US$3,000", "leading at US$1,000"],
      ["2", winner.email, "max", "US$9,000", "leading at US$3,050"],
      ["", loser.email, "max", "US$3,001", "refused: too-low"],
    ],
  );
});

const CORRUPTIONS = [
  {
    name: "a wrong price",
    corrupt: (lotId) => db.doc(`lots/${lotId}`).update({ currentPrice: 4000 }),
    expected: "the lot has currentPrice 4000, but the ledger gives 3050",
  },
  {
    name: "a wrong outcome",
    corrupt: (lotId) => db.doc(`lots/${lotId}`).update({ state: "unsold" }),
    expected: 'the lot has state "unsold", but the ledger gives "sold"',
  },
  {
    name: "a sale to the wrong bidder",
    corrupt: (lotId) => db.doc(`sales/${lotId}`).update({ bidderId: loser.id }),
    expected: `the sale has bidderId "${loser.id}", but the ledger gives "${winner.id}"`,
  },
  {
    name: "a missing bid event",
    corrupt: (lotId) => db.doc(`bidEvents/${lotId}_2`).delete(),
    expected: "bid event 2 is missing",
  },
  {
    name: "a duplicated bid event",
    corrupt: async (lotId) => {
      const event = await db.doc(`bidEvents/${lotId}_1`).get();
      await db.collection("bidEvents").add(event.data());
    },
    expected: "a bid event is there twice",
  },
  {
    name: "a changed max",
    corrupt: (lotId) =>
      db.doc(`maxBids/${lotId}_${winner.id}`).update({ amount: 9500 }),
    expected: `max bid ${winner.id} has amount 9500, but the ledger gives 9000`,
  },
  {
    name: "a missing ledger entry",
    corrupt: (lotId) => db.doc(`bidLedger/${loser.id}_${lotId}-1`).delete(),
    expected: "the ledger goes from bid 0 to 2",
  },
  {
    name: "a late bid that counted",
    corrupt: (lotId, auction) =>
      db
        .doc(`bidLedger/${winner.id}_${lotId}-2`)
        .update({ arrivedAt: Timestamp.fromMillis(auction.endAt) }),
    expected: "bid 2 arrived late and was counted",
  },
  {
    name: "a timely bid refused as late",
    corrupt: (lotId) =>
      db
        .doc(`bidLedger/${loser.id}_${lotId}-3`)
        .update({ "refusal.reason": "closed" }),
    expected: "a request after bid 2 arrived in time and was refused as late",
  },
];

test("a corrupted auction fails, and the output names", async (t) => {
  const auction = await openAuction();
  const lotIds = [];
  for (const index of CORRUPTIONS.keys()) {
    lotIds.push(await addLotWithBids(auction, `C${index}`));
  }
  await addLotWithBids(auction, "INTACT");
  await closeAuction(auction);
  for (const [index, { corrupt }] of CORRUPTIONS.entries()) {
    await corrupt(lotIds[index], auction);
  }

  const stderr = await assertOperatorFails(
    buildAuditArgs(auction),
    /The audit failed on 9 of 10 lots/,
  );
  for (const [index, { name, expected }] of CORRUPTIONS.entries()) {
    await t.test(name, () =>
      assert.ok(stderr.includes(`Lot C${index}: ${expected}.`), stderr),
    );
  }
});
