import assert from "node:assert/strict";
import { test } from "node:test";
import { Timestamp } from "firebase-admin/firestore";
import { devClock } from "../../dev/server/clock.js";
import {
  CLOSING_MS,
  DAY_MS,
  HOUR_MS,
  windowsOf,
} from "../../functions/auction/windows.js";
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
  runScheduleJobs,
  withdrawLot,
} from "../support/bidding.js";
import { addBidders } from "../support/crowd.js";
import { db, readByPath, setClock } from "../support/server.js";
import { PROFILE, addDealer } from "../support/users.js";

const [winner, loser] = await addBidders(2);

/** Opens an auction with one lot that `winner` leads at 3,050 with a max of 9,000. */
const setUpLotWithBids = async (fields) => {
  const auction = await openAuction();
  const lotId = await addLot(auction, fields);
  await placeBid(loser, lotId, 3000);
  await placeBid(winner, lotId, 9000);
  return { auction, lotId };
};

const assertNoSale = async (lotId, expectedState) => {
  await assertFields(`lots/${lotId}`, { state: expectedState });
  assert.equal(await readByPath(`sales/${lotId}`), null);
  await assertAlertRecipients(lotId, "won", []);
};

/** Runs `action` once, after settling has read the lot and before it commits the outcome. */
const runDuringSettlement = (t, lotId, action) => {
  const getAll = db.getAll.bind(db);
  const { mock } = t.mock.method(db, "getAll", async (...refs) => {
    if (refs.some(({ path }) => path === `lotSecrets/${lotId}`)) {
      mock.restore();
      await action();
    }
    return getAll(...refs);
  });
};

test("an auction and its lots move from scheduled to closed", async () => {
  const auction = await openAuction({ closesIn: 8 * DAY_MS });
  const lotId = await addLot(auction);
  const { proxyOpensAt, liveOpensAt, endAt } = windowsOf(auction.endAt);

  for (const [time, auctionState, lotState] of [
    [proxyOpensAt - HOUR_MS, "scheduled", "upcoming"],
    [proxyOpensAt, "proxy", "proxy"],
    [liveOpensAt - HOUR_MS, "proxy", "proxy"],
    [liveOpensAt, "live", "live"],
    [endAt, "closing", "live"],
    [endAt + CLOSING_MS, "closed", "unsold"],
  ]) {
    await setClock(time);
    await assertFields(`auctions/${auction.id}`, { state: auctionState });
    await assertFields(`lots/${lotId}`, { state: lotState });
  }
});

test("a state change sets updatedAt, so that search follows it", async () => {
  const auction = await openAuction();
  const lotId = await addLot(auction);
  const { updatedAt } = await readByPath(`lots/${lotId}`);
  await closeAuction(auction);
  assert.ok((await readByPath(`lots/${lotId}`)).updatedAt > updatedAt);
});

test("a sale holds both parties' contact details and the price, with no fee", async () => {
  const dealerId = await addDealer({ name: "Platte", phone: "+13085550111" });
  const { auction, lotId } = await setUpLotWithBids({ dealerId });
  await closeAuction(auction);

  await assertFields(`lots/${lotId}`, { state: "sold", currentPrice: 3050 });
  const { id, createdAt, ...sale } = await readByPath(`sales/${lotId}`);
  assert.deepEqual(sale, {
    lotId,
    auctionId: auction.id,
    amount: 3050,
    currency: "USD",
    bidderId: winner.id,
    bidderName: `${PROFILE.firstName} ${PROFILE.lastName}`,
    bidderPhone: PROFILE.phone,
    dealerId,
    dealerName: "Platte",
    dealerPhone: "+13085550111",
  });
});

test("only the winner gets a won alert", async () => {
  const { auction, lotId } = await setUpLotWithBids({ lotNumber: "W1" });
  await closeAuction(auction);

  await assertAlertRecipients(lotId, "won", [winner]);
  const [{ title, body }] = await readLotAlerts(lotId, "won");
  assert.equal(title, "You won lot W1");
  assert.match(body, /is yours for US\$3,050\./);
});

test("a lot sells at exactly its reserve", async () => {
  const { auction, lotId } = await setUpLotWithBids({ reservePrice: 3050 });
  await closeAuction(auction);
  await assertFields(`lots/${lotId}`, { state: "sold", reserveStatus: "met" });
});

test("a lot priced below its reserve is unsold, even if the leader's max covers it", async () => {
  const { auction, lotId } = await setUpLotWithBids({ reservePrice: 3051 });
  await closeAuction(auction);
  await assertNoSale(lotId, "unsold");
  await assertFields(`lots/${lotId}`, {
    highBidderId: winner.id,
    reserveStatus: "not-met",
  });
});

test("a lot without bids is unsold", async () => {
  const auction = await openAuction();
  const lotId = await addLot(auction);
  await closeAuction(auction);
  await assertNoSale(lotId, "unsold");
});

test("two concurrent runs write the sale and its alert once", async () => {
  const { auction, lotId } = await setUpLotWithBids();
  devClock.set(auction.endAt + CLOSING_MS);
  await Promise.all([runScheduleJobs(), runScheduleJobs()]);

  const sale = await db.doc(`sales/${lotId}`).get();
  assert.ok(sale.updateTime.isEqual(sale.createTime));
  await assertAlertRecipients(lotId, "won", [winner]);
  await assertAuditPasses(auction);
});

test("a second run leaves a read alert read", async () => {
  const { auction, lotId } = await setUpLotWithBids();
  await closeAuction(auction);
  const [alert] = await readLotAlerts(lotId, "won");
  await db
    .doc(`alerts/${alert.id}`)
    .update({ readAt: Timestamp.fromMillis(1) });

  await runScheduleJobs();
  await assertAlertRecipients(lotId, "won", [winner]);
  await assertFields(`alerts/${alert.id}`, { readAt: 1 });
});

test("a lot withdrawn between settling's read and its commit stays withdrawn", async (t) => {
  const { auction, lotId } = await setUpLotWithBids();
  devClock.set(auction.endAt + CLOSING_MS);
  runDuringSettlement(t, lotId, () => withdrawLot(lotId));
  await runScheduleJobs();

  await assertNoSale(lotId, "withdrawn");
  await assertAlertRecipients(lotId, "withdrawn", [winner, loser]);
});

test("an auction stays closing until a run has settled all its lots", async (t) => {
  const { auction, lotId } = await setUpLotWithBids();
  devClock.set(auction.endAt + CLOSING_MS);
  runDuringSettlement(t, lotId, () => Promise.reject(new Error("Injected")));
  await assert.rejects(runScheduleJobs(), /Injected/);
  await assertFields(`auctions/${auction.id}`, { state: "closing" });

  await runScheduleJobs();
  await assertFields(`auctions/${auction.id}`, { state: "closed" });
  await assertAuditPasses(auction);
});
