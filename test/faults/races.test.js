import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { chunk, uniq } from "es-toolkit";
import { createRandom } from "../../dev/samples/random.js";
import { devClock } from "../../dev/server/clock.js";
import { CLOSING_MS, HOUR_MS } from "../../functions/auction/windows.js";
import { addLots, closeAuction, openAuction } from "../support/auctions.js";
import { assertAlertRecipients, withdrawLot } from "../support/bidding.js";
import { addBidders } from "../support/crowd.js";
import { db } from "../support/server.js";
import {
  SEED,
  assertConsistentOutcome,
  assertSalesWrittenOnce,
  createRequests,
  runScheduleOn,
  sendBid,
  sendBurst,
  sendResolve,
  startTwoInstances,
} from "./harness.js";

const instances = await startTwoInstances(after);
const users = await addBidders(12);

const setUpAuction = async ({ lotCount, requestCount }) => {
  const random = createRandom(SEED);
  const auction = await openAuction();
  const lotIds = await addLots(auction, Array(lotCount).fill({}));
  const requests = createRequests(random, {
    count: requestCount,
    users,
    lotIds,
  });
  return { random, auction, lotIds, requests };
};

const runScheduleOnBoth = () => Promise.all(instances.map(runScheduleOn));

/**
 * Sends half of `requests` 10 s before the end. As soon as one is answered, sends the rest from
 * 100 ms before the end to 100 ms after it. Returns the promises of all the responses.
 */
const sendAcrossEnd = async (random, auction, requests) => {
  const [firstHalf, secondHalf] = chunk(requests, requests.length / 2);
  const options = { instances, durationMs: 200 };

  devClock.set(auction.endAt - 10_000);
  const firstBurst = sendBurst(random, { ...options, requests: firstHalf });
  await Promise.race(firstBurst);
  devClock.set(Math.max(devClock.now(), auction.endAt - 100));
  const secondBurst = sendBurst(random, { ...options, requests: secondHalf });
  return [...firstBurst, ...secondBurst];
};

test("requests repeated, reordered and cancelled across instances each get one answer", async () => {
  const { random, auction, requests } = await setUpAuction({
    lotCount: 5,
    requestCount: 40,
  });
  const options = { instances, durationMs: 400 };
  const responses = await Promise.all([
    ...sendBurst(random, {
      ...options,
      requests: [...requests, ...requests, ...requests],
    }),
    ...sendBurst(random, {
      ...options,
      requests: requests.filter(() => random.chance(0.3)),
      send: sendResolve,
    }),
  ]);

  await closeAuction(auction);
  await assertConsistentOutcome(auction, responses);
});

test("bids in the last milliseconds are judged by arrival while the close runs", async () => {
  const { random, auction, requests } = await setUpAuction({
    lotCount: 8,
    requestCount: 80,
  });
  const pendingResponses = await sendAcrossEnd(random, auction, requests);
  await sleep(200);
  await runScheduleOnBoth();
  // Skips the closing period, so that settling races the transactions still in flight.
  devClock.set(auction.endAt + CLOSING_MS);
  await runScheduleOnBoth();

  const responses = await Promise.all(pendingResponses);
  assert.ok(responses.some(({ reason }) => reason === "closed"));
  await assertConsistentOutcome(auction, responses);
});

test("bids that race a withdrawal are either refused or voided", async () => {
  const { random, auction, lotIds, requests } = await setUpAuction({
    lotCount: 1,
    requestCount: 40,
  });
  const [lotId] = lotIds;
  const pendingResponses = await sendAcrossEnd(random, auction, requests);
  const { writeTime: withdrawnAt } = await withdrawLot(lotId);
  await runScheduleOnBoth();
  const responses = await Promise.all(pendingResponses);
  await closeAuction(auction);

  const secret = await db.doc(`lotSecrets/${lotId}`).get();
  assert.ok(secret.updateTime < withdrawnAt, "a bid followed the withdrawal");
  assert.equal((await db.doc(`lots/${lotId}`).get()).get("state"), "withdrawn");
  const bidders = responses
    .filter(({ reply }) => reply)
    .map(({ request }) => request.user);
  await assertAlertRecipients(lotId, "withdrawn", uniq(bidders));
  await assertConsistentOutcome(auction, responses);
});

test("a schedule missed for an hour, then run twice at once, settles each lot once", async () => {
  const { auction, requests } = await setUpAuction({
    lotCount: 20,
    requestCount: 40,
  });
  const [timelyRequests, lateRequests] = chunk(requests, 30);
  const timelyResponses = await Promise.all(
    timelyRequests.map((request) => sendBid(request, instances[0])),
  );
  devClock.set(auction.endAt + HOUR_MS);
  const lateResponses = await Promise.all(
    lateRequests.map((request) => sendBid(request, instances[1])),
  );
  assert.ok(lateResponses.every(({ reason }) => reason === "closed"));

  await runScheduleOnBoth();
  const soldLotIds = uniq(timelyRequests.map(({ lotId }) => lotId));
  await assertSalesWrittenOnce(auction, soldLotIds.length);
  await assertConsistentOutcome(auction, [
    ...timelyResponses,
    ...lateResponses,
  ]);
});
