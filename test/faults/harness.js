import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { groupBy, maxBy, range, uniqBy } from "es-toolkit";
import { ports } from "../../dev/emulators/environment.js";
import { startInstance } from "../../dev/emulators/startInstance.js";
import { devClock } from "../../dev/server/clock.js";
import { placeBid } from "../support/auctions.js";
import {
  assertAlertRecipients,
  assertAuditPasses,
  resolveBid,
} from "../support/bidding.js";
import { callFunction, db, readByPath, readWhere } from "../support/server.js";

/** Fixes the requests, their timing and the crash points. Set FAULT_SEED to try others. */
export const SEED = Number(process.env.FAULT_SEED ?? 4412);

/** Starts two server instances on one Firestore. `onExit` receives their clean-up functions. */
export const startTwoInstances = (onExit) =>
  Promise.all(
    [1, 2].map((portOffset) =>
      startInstance(
        onExit,
        ports().functions + portOffset,
        "test/faults/faultInstance.js",
      ),
    ),
  );

export const runScheduleOn = ({ port }) =>
  callFunction("runScheduleNow", {}, { port });

/** Creates `count` max bids whose amounts mostly rise, with some ties and some too low. */
export const createRequests = (random, { count, users, lotIds }) =>
  range(count).map((index) => ({
    user: random.pick(users),
    lotId: random.pick(lotIds),
    amount: 1000 * (index + random.whole(1, 8)),
    requestId: randomUUID(),
  }));

/** Returns `{ request, receivedAt }` with a `reply`, a refusal's `reason`, or `isLost` if the connection failed. */
const captureResponse = async (request, call) => {
  const outcome = await call.then(
    ({ serverTime, ...reply }) =>
      reply.status === "not-placed" ? { reason: "cancelled" } : { reply },
    ({ reason }) => (reason ? { reason } : { isLost: true }),
  );
  return { request, ...outcome, receivedAt: devClock.now() };
};

export const sendBid = (request, { port }) => {
  const { user, lotId, amount, requestId } = request;
  return captureResponse(
    request,
    placeBid(user, lotId, amount, { requestId, port }),
  );
};

export const sendResolve = (request, { port }) =>
  captureResponse(
    request,
    resolveBid(request.user, request.requestId, { port }),
  );

/** Sends each request to a random instance at a random time within `durationMs`. Returns one promise for each. */
export const sendBurst = (
  random,
  { requests, instances, durationMs, send = sendBid },
) =>
  requests.map(async (request) => {
    const instance = random.pick(instances);
    await sleep(random.whole(0, durationMs));
    return send(request, instance);
  });

const assertLotMatchesResponses = async (lotId, responses) => {
  const lot = await readByPath(`lots/${lotId}`);
  const entries = await readWhere("bidLedger", "lotId", lotId);

  for (const { request, reply, reason, receivedAt } of responses) {
    const entry = await readByPath(
      `bidLedger/${request.user.id}_${request.requestId}`,
    );
    assert.deepEqual([entry.reply, entry.refusal?.reason], [reply, reason]);
    if (reply) assert.ok(entry.arrivedAt < lot.endAt, "a late bid counted");
    if (reason === "closed") {
      assert.ok(
        Math.min(entry.arrivedAt, receivedAt) >= lot.endAt,
        "a timely bid was refused as late",
      );
    }
  }

  const acceptedRequests = uniqBy(
    responses.filter(({ reply }) => reply).map(({ request }) => request),
    ({ requestId }) => requestId,
  );
  assert.equal(
    entries.filter(({ reply }) => reply).length,
    acceptedRequests.length,
  );
  const leaderMax = await readByPath(`maxBids/${lotId}_${lot.highBidderId}`);
  assert.equal(
    leaderMax?.amount,
    maxBy(acceptedRequests, ({ amount }) => amount)?.amount,
  );
};

/**
 * Asserts that the ledger holds exactly what the clients were told, that the highest acknowledged
 * max leads each lot, and that the closed auction passes the audit.
 */
export const assertConsistentOutcome = async (auction, responses) => {
  assert.ok(
    responses.some(({ reply }) => reply),
    "no bid was accepted",
  );
  const responsesByLot = groupBy(responses, ({ request }) => request.lotId);
  await Promise.all(
    Object.entries(responsesByLot).map(([lotId, lotResponses]) =>
      assertLotMatchesResponses(lotId, lotResponses),
    ),
  );
  assert.equal((await readByPath(`auctions/${auction.id}`)).state, "closed");
  await assertAuditPasses(auction);
};

/** Asserts that each of the auction's sales, and so its `won` alert, was written exactly once. */
export const assertSalesWrittenOnce = async (auction, expectedCount) => {
  const sales = await db
    .collection("sales")
    .where("auctionId", "==", auction.id)
    .get();
  assert.equal(sales.size, expectedCount);
  for (const sale of sales.docs) {
    assert.ok(sale.updateTime.isEqual(sale.createTime), sale.ref.path);
    await assertAlertRecipients(sale.id, "won", [{ id: sale.get("bidderId") }]);
  }
};
