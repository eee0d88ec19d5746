import assert from "node:assert/strict";
import { test } from "node:test";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { devClock } from "../../dev/server/clock.js";
import { DAY_MS, HOUR_MS } from "../../functions/auction/windows.js";
import {
  addLot,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import {
  addWatch,
  assertAlertRecipients,
  assertAuditPasses,
  assertFields,
  readLotAlerts,
  runScheduleJobs,
  withdrawLot,
} from "../support/bidding.js";
import { addBidders } from "../support/crowd.js";
import { db, readByPath, readWhere, setClock } from "../support/server.js";

const followers = await addBidders(3);
const [bidder, watchingBidder, watcher] = followers;

/** Opens an auction and withdraws a lot that has two bidders and two watchers. Runs no job. */
const setUpWithdrawnLot = async (auctionOptions) => {
  const auction = await openAuction(auctionOptions);
  const lotId = await addLot(auction, { lotNumber: "X1" });
  await placeBid(bidder, lotId, 3000);
  await placeBid(watchingBidder, lotId, 2000);
  await addWatch(watchingBidder, lotId);
  await addWatch(watcher, lotId);
  await withdrawLot(lotId);
  return { auction, lotId };
};

test("the back office's write voids every bid on that lot only", async () => {
  const { auction, lotId } = await setUpWithdrawnLot();
  const otherLotId = await addLot(auction);
  await placeBid(bidder, otherLotId, 2000);
  await runScheduleJobs();

  const maxBids = await readWhere("maxBids", "lotId", lotId);
  assert.deepEqual(
    maxBids.map(({ status }) => status),
    ["void", "void"],
  );
  await assertFields(`maxBids/${otherLotId}_${bidder.id}`, {
    status: "leading",
  });
});

test("only bidders are told that their bid is void", async () => {
  const { lotId } = await setUpWithdrawnLot();
  await runScheduleJobs();

  const alerts = await readLotAlerts(lotId, "withdrawn");
  const findAlert = (user) => alerts.find(({ userId }) => userId === user.id);
  assert.equal(findAlert(watcher).title, "Lot X1 was withdrawn");
  assert.equal(
    findAlert(watcher).body,
    "2019 John Deere 8320R is no longer for sale.",
  );
  assert.equal(
    findAlert(watchingBidder).body,
    "2019 John Deere 8320R is no longer for sale. Your bid is void, and you owe nothing.",
  );
});

test("two concurrent runs tell each bidder and watcher once", async () => {
  const { lotId } = await setUpWithdrawnLot();
  await Promise.all([runScheduleJobs(), runScheduleJobs()]);
  await assertAlertRecipients(lotId, "withdrawn", followers);
});

test("a second run does not write the lot again", async () => {
  const { lotId } = await setUpWithdrawnLot();
  await runScheduleJobs();
  const expected = await readByPath(`lots/${lotId}`);
  await runScheduleJobs();
  assert.deepEqual(await readByPath(`lots/${lotId}`), expected);
});

test("resuming an interrupted run leaves a read alert read", async () => {
  const { lotId } = await setUpWithdrawnLot();
  await runScheduleJobs();
  const [alert] = await readLotAlerts(lotId, "withdrawn");
  await db
    .doc(`alerts/${alert.id}`)
    .update({ readAt: Timestamp.fromMillis(1) });
  // `bidsVoidedAt` is a run's last write, so an interrupted run leaves it unset.
  await db.doc(`lots/${lotId}`).update({ bidsVoidedAt: FieldValue.delete() });

  await runScheduleJobs();
  await assertAlertRecipients(lotId, "withdrawn", followers);
  await assertFields(`alerts/${alert.id}`, { readAt: 1 });
});

test("a withdrawal is processed when the next run comes a day after the close", async () => {
  const { auction, lotId } = await setUpWithdrawnLot();
  devClock.set(auction.endAt + DAY_MS);
  await runScheduleJobs();
  await assertAlertRecipients(lotId, "withdrawn", followers);
});

test("a withdrawn lot stays withdrawn through the live window and the close", async () => {
  const { auction, lotId } = await setUpWithdrawnLot({ closesIn: 3 * DAY_MS });
  await setClock(auction.endAt - 2 * HOUR_MS);
  await closeAuction(auction);

  await assertFields(`lots/${lotId}`, { state: "withdrawn" });
  assert.equal(await readByPath(`sales/${lotId}`), null);
  await assertAuditPasses(auction);
});
