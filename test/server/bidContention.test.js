import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { countBy, range } from "es-toolkit";
import { GrpcStatus } from "firebase-admin/firestore";
import { devClock } from "../../dev/server/clock.js";
import { BID_DEADLINE_MS } from "../../functions/auction/windows.js";
import { createBids } from "../../functions/bids/index.js";
import { BIDS_PER_MINUTE } from "../../functions/bids/takeBid.js";
import { addLot, closeAuction, openAuction } from "../support/auctions.js";
import { assertAuditPasses, assertFields } from "../support/bidding.js";
import { addBidders } from "../support/crowd.js";
import { db } from "../support/server.js";

// The Functions emulator gives each concurrent call its own process, and so its own queue and
// rate limiter. These tests call the handler in this process, as one production instance does.

const [bidderA, bidderB, bidderC] = await addBidders(3);
const runTransaction = db.runTransaction.bind(db);

/** Returns a new instance's `sendBid`, which resolves with the reply's status or the refusal's reason. */
const createBidSender = (lotId) => {
  const { placeBid } = createBids({ db, clock: devClock }).functions;
  return (user, amount, fields) =>
    placeBid
      .run({
        auth: { uid: user.id },
        data: {
          lotId,
          type: "max",
          amount,
          requestId: randomUUID(),
          ...fields,
        },
      })
      .then(
        (reply) => reply.status,
        (error) => error.details.reason,
      );
};

const setUpLot = async () => {
  const auction = await openAuction();
  const lotId = await addLot(auction);
  return { auction, lotId, sendBid: createBidSender(lotId) };
};

/** Runs `action` after the next bid's arrival is stamped and before its transaction starts. */
const runBeforeTransaction = (t, action) =>
  t.mock.method(
    db,
    "runTransaction",
    async (...args) => {
      await action();
      return runTransaction(...args);
    },
    { times: 1 },
  );

const createGrpcError = (code) =>
  Object.assign(new Error(`Injected gRPC status ${code}`), { code });

test("bids that queue behind a transaction share the next one, in arrival order", async (t) => {
  const { auction, sendBid } = await setUpLot();
  const { mock } = t.mock.method(db, "runTransaction");
  const results = await Promise.all(
    range(1, 21).map((index) =>
      sendBid(index % 2 ? bidderA : bidderB, 2000 * index),
    ),
  );
  assert.deepEqual(results, Array(20).fill("leading"));
  assert.ok(mock.callCount() <= 2, `${mock.callCount()} transactions`);
  await assertAuditPasses(auction);
});

test("refused and repeated bids do not fail the others in their transaction", async () => {
  const { auction, sendBid } = await setUpLot();
  const requestId = randomUUID();
  const cases = [
    ["leading", sendBid(bidderA, 2000)],
    ["unverified", sendBid({ id: "unregistered" }, 9000)],
    ["too-low", sendBid(bidderB, 1001)],
    ["leading", sendBid(bidderB, 3000, { requestId })],
    ["invalid", sendBid(bidderC, 0.5)],
    ["leading", sendBid(bidderB, 3000, { requestId })],
    ["invalid", sendBid(bidderB, 8000, { requestId })],
    ["max-not-raised", sendBid(bidderB, 3000)],
    ["leading", sendBid(bidderC, 4000, { requestId: "🚜".repeat(128) })],
  ];
  for (const [expected, result] of cases) assert.equal(await result, expected);
  await assertAuditPasses(auction);
});

test("a bid is retried after the SDK gives up on lock contention", async (t) => {
  const { sendBid } = await setUpLot();
  const abortTransaction = () =>
    Promise.reject(createGrpcError(GrpcStatus.ABORTED));
  t.mock.method(db, "runTransaction", abortTransaction, { times: 5 });
  assert.equal(await sendBid(bidderA, 2000), "leading");
});

test("a bid whose commit succeeded is acknowledged even if the SDK reports an error", async (t) => {
  const { sendBid } = await setUpLot();
  t.mock.method(db, "runTransaction", async (...args) => {
    await runTransaction(...args);
    throw createGrpcError(GrpcStatus.DEADLINE_EXCEEDED);
  });
  assert.equal(await sendBid(bidderA, 2000), "leading");
});

test("a bid that arrives before endAt and commits after it counts", async (t) => {
  const { auction, lotId, sendBid } = await setUpLot();
  devClock.set(auction.endAt - 5000);
  runBeforeTransaction(t, () => devClock.set(auction.endAt + 5000));
  assert.equal(await sendBid(bidderA, 2000), "leading");

  await closeAuction(auction);
  await assertFields(`sales/${lotId}`, { bidderId: bidderA.id });
});

test("a bid that reaches its transaction after the deadline is refused as busy", async (t) => {
  const { lotId, sendBid } = await setUpLot();
  runBeforeTransaction(t, () => devClock.set(devClock.now() + BID_DEADLINE_MS));
  assert.equal(await sendBid(bidderA, 2000), "busy");
  await assertFields(`lots/${lotId}`, { bidCount: 0 });
});

test("a timely bid that finds its lot settled is refused as busy, not as late", async (t) => {
  const { auction, sendBid } = await setUpLot();
  devClock.set(auction.endAt - 5000);
  runBeforeTransaction(t, () => closeAuction(auction));
  assert.equal(await sendBid(bidderA, 2000), "busy");
  await assertAuditPasses(auction);
});

test("a bid whose transaction hangs is refused as busy at the deadline, for good", async (t) => {
  const { lotId, sendBid } = await setUpLot();
  const requestId = randomUUID();
  t.mock.timers.enable({ apis: ["setTimeout"] });
  runBeforeTransaction(t, async () => {
    await Promise.resolve(); // Lets the handler start its deadline timer.
    t.mock.timers.tick(BID_DEADLINE_MS);
    t.mock.timers.reset();
    await new Promise(() => {});
  });
  assert.equal(await sendBid(bidderA, 2000, { requestId }), "busy");

  const sendToOtherInstance = createBidSender(lotId);
  assert.equal(await sendToOtherInstance(bidderA, 2000, { requestId }), "busy");
  await assertFields(`lots/${lotId}`, { bidCount: 0 });
});

test("past the rate limit", async (t) => {
  const { lotId, sendBid } = await setUpLot();
  const requestIds = range(BIDS_PER_MINUTE).map(() => randomUUID());
  const getAmount = (index) => 2000 + 100 * index;
  const sendRaise = (index) =>
    sendBid(bidderA, getAmount(index), { requestId: requestIds[index] });
  const results = await Promise.all(range(BIDS_PER_MINUTE).map(sendRaise));
  assert.deepEqual(countBy(results, String), { leading: BIDS_PER_MINUTE });

  await t.test("a new bid is refused as too-many", async () => {
    assert.equal(await sendBid(bidderA, 900_000), "too-many");
    await assertFields(`maxBids/${lotId}_${bidderA.id}`, {
      amount: getAmount(BIDS_PER_MINUTE - 1),
    });
  });

  await t.test("a repeat still gets its stored reply", async () => {
    assert.equal(await sendRaise(0), "leading");
  });

  await t.test("other users can still bid", async () => {
    assert.equal(await sendBid(bidderB, 3000), "outbid");
  });
});
