import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { omit } from "es-toolkit";
import {
  addLot,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import { assertFields, resolveBid } from "../support/bidding.js";
import { addBidders } from "../support/crowd.js";

const auction = await openAuction();
const [bidderA, bidderB] = await addBidders(2);

const assertSameReply = (actual, expected) =>
  assert.deepEqual(
    omit(actual, ["serverTime"]),
    omit(expected, ["serverTime"]),
  );

test("a repeated request gets its original reply and counts once", async () => {
  const lotId = await addLot(auction);
  const requestId = randomUUID();
  const original = await placeBid(bidderA, lotId, 2000, { requestId });
  const { bidCount } = await placeBid(bidderB, lotId, 3000);

  const repeated = await placeBid(bidderA, lotId, 2000, { requestId });
  assertSameReply(repeated, original);
  await assertFields(`lots/${lotId}`, { bidCount, highBidderId: bidderB.id });
});

test("a repeated request gets its original refusal", async () => {
  const lotId = await addLot(auction);
  const options = { type: "live", requestId: randomUUID() };
  const expected = { reason: "already-leading" };
  await placeBid(bidderA, lotId, 1000);
  await assert.rejects(placeBid(bidderA, lotId, 5000, options), expected);

  await placeBid(bidderB, lotId, 2000);
  await assert.rejects(placeBid(bidderA, lotId, 5000, options), expected);
});

test("a requestId reused for a different bid is invalid", async () => {
  const lotId = await addLot(auction);
  const otherLotId = await addLot(auction);
  const requestId = randomUUID();
  const expected = {
    reason: "invalid",
    message: "That requestId was used for a different bid",
  };
  await placeBid(bidderA, lotId, 2000, { requestId });

  await assert.rejects(placeBid(bidderA, lotId, 3000, { requestId }), expected);
  await assert.rejects(
    placeBid(bidderA, otherLotId, 2000, { requestId }),
    expected,
  );
  await assertFields(`maxBids/${lotId}_${bidderA.id}`, { amount: 2000 });
  await assertFields(`lots/${otherLotId}`, { bidCount: 0 });
});

test("two users can use the same requestId", async () => {
  const lotId = await addLot(auction);
  const requestId = randomUUID();
  await placeBid(bidderA, lotId, 2000, { requestId });
  const reply = await placeBid(bidderB, lotId, 3000, { requestId });
  assert.deepEqual([reply.status, reply.yourMax], ["leading", 3000]);
});

test("resolveBid returns the reply of a bid that was placed", async () => {
  const lotId = await addLot(auction);
  const requestId = randomUUID();
  const original = await placeBid(bidderA, lotId, 2000, { requestId });
  assertSameReply(await resolveBid(bidderA, requestId), original);
});

test("resolveBid returns a stored refusal, marked as recorded", async () => {
  const lotId = await addLot(auction);
  const requestId = randomUUID();
  await assert.rejects(placeBid(bidderA, lotId, 500, { requestId }));

  const { details } = await resolveBid(bidderA, requestId).catch(
    (error) => error,
  );
  assertSameReply(details, {
    reason: "too-low",
    nextAmount: 1000,
    recorded: true,
  });
});

test("resolveBid reports an unknown requestId as not-placed every time", async () => {
  const requestId = randomUUID();
  assert.equal((await resolveBid(bidderA, requestId)).status, "not-placed");
  assert.equal((await resolveBid(bidderA, requestId)).status, "not-placed");
});

test("a bid that arrives after resolveBid is refused as cancelled", async () => {
  const lotId = await addLot(auction);
  const requestId = randomUUID();
  await resolveBid(bidderA, requestId);

  await assert.rejects(placeBid(bidderA, lotId, 2000, { requestId }), {
    reason: "cancelled",
    message: "This bid was cancelled before it was placed",
  });
  await assertFields(`lots/${lotId}`, { bidCount: 0 });
});

test("resolveBid does not return another user's reply", async () => {
  const requestId = randomUUID();
  await placeBid(bidderA, await addLot(auction), 2000, { requestId });
  assertSameReply(await resolveBid(bidderB, requestId), {
    status: "not-placed",
  });
});

test("resolveBid refuses a guest", async () => {
  await assert.rejects(resolveBid(null, randomUUID()), {
    reason: "signed-out",
  });
});

test("a repeat after the close gets its original reply with a fresh serverTime", async () => {
  const lotId = await addLot(auction);
  const requestId = randomUUID();
  const original = await placeBid(bidderA, lotId, 2000, { requestId });
  await closeAuction(auction);

  const repeated = await placeBid(bidderA, lotId, 2000, { requestId });
  assertSameReply(repeated, original);
  assert.ok(repeated.serverTime > auction.endAt);
});
