import assert from "node:assert/strict";
import { test } from "node:test";
import { countBy, partition, uniq } from "es-toolkit";
import { createRandom } from "../../dev/samples/random.js";
import { devClock } from "../../dev/server/clock.js";
import { CLOSING_MS } from "../../functions/auction/windows.js";
import { addLots, closeAuction, openAuction } from "../support/auctions.js";
import { addBidders } from "../support/crowd.js";
import { callFunction, readWhere, setClock } from "../support/server.js";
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

const users = await addBidders(12);

const setUpAuction = async (t, lotCount) => {
  const instances = await startTwoInstances((stop) => t.after(stop));
  const auction = await openAuction();
  const lotIds = await addLots(auction, Array(lotCount).fill({}));
  return { instances, auction, lotIds };
};

test("an instance killed in a burst neither loses nor doubles a bid", async (t) => {
  const random = createRandom(SEED);
  const { instances, auction, lotIds } = await setUpAuction(t, 6);
  const [crashingInstance, healthyInstance] = instances;
  await callFunction(
    "crashAfterTransactions",
    { commitCount: random.whole(2, 4) },
    { port: crashingInstance.port },
  );

  const requests = createRequests(random, { count: 90, users, lotIds });
  const [lostResponses, responses] = partition(
    await Promise.all(
      sendBurst(random, { requests, instances, durationMs: 500 }),
    ),
    ({ isLost }) => isLost,
  );
  await crashingInstance.exited;
  assert.ok(lostResponses.length > 0, "the crash interrupted no request");

  // The app calls resolveBid for a lost response. Another client may repeat the request.
  const recoveredResponses = await Promise.all(
    lostResponses.map(({ request }) => {
      const send = random.pick([sendResolve, sendBid]);
      return send(request, healthyInstance);
    }),
  );
  await closeAuction(auction);
  await assertConsistentOutcome(auction, [...responses, ...recoveredResponses]);
});

test("another instance finishes the settling that a killed one began", async (t) => {
  const random = createRandom(SEED);
  // Settling commits 150 lots at a time, so 320 lots take three commits.
  const { instances, auction, lotIds } = await setUpAuction(t, 320);
  const [crashingInstance, healthyInstance] = instances;
  const requests = createRequests(random, { count: 40, users, lotIds });
  const responses = await Promise.all(
    requests.map((request) => sendBid(request, healthyInstance)),
  );
  await setClock(auction.endAt);

  await callFunction(
    "crashAfterBatches",
    { commitCount: random.whole(1, 2) },
    { port: crashingInstance.port },
  );
  devClock.set(auction.endAt + CLOSING_MS);
  await assert.rejects(runScheduleOn(crashingInstance), /fetch failed/);
  const lots = await readWhere("lots", "auctionId", auction.id);
  const { live: unsettledCount } = countBy(lots, ({ state }) => state);
  assert.ok(unsettledCount > 0 && unsettledCount < lotIds.length);

  await runScheduleOn(healthyInstance);
  const soldLotIds = uniq(requests.map(({ lotId }) => lotId));
  await assertSalesWrittenOnce(auction, soldLotIds.length);
  await assertConsistentOutcome(auction, responses);
});
