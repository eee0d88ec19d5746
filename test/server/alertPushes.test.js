import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { omit } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { devClock } from "../../dev/server/clock.js";
import { createDevFunctions } from "../../dev/server/devFunctions.js";
import { relayUrl } from "../../dev/server/pushRelay.js";
import { CLOSING_MS, HOUR_MS } from "../../functions/auction/windows.js";
import { createFunctions } from "../../functions/createFunctions.js";
import { addLot, openAuction, placeBid } from "../support/auctions.js";
import { db, readWhere, waitUntil } from "../support/server.js";
import { addBidder } from "../support/users.js";

// These tests follow an alert from its cause, through the emulator's trigger, to the push relay.

const { runSchedule } = createDevFunctions();

/** Adds a bidder whose user id is also their push token. */
const addBidderWithToken = async () => {
  const user = await addBidder();
  await db
    .doc(`pushTokens/${user.id}`)
    .set({ userId: user.id, token: user.id, platform: "android" });
  return user;
};

/** Returns a new auction with lot 4412, and the `leader` who holds a maximum of 5,000 on it. */
const addLotWithLeader = async () => {
  const auction = await openAuction();
  const lotId = await addLot(auction, { lotNumber: "4412" });
  const leader = await addBidderWithToken();
  await placeBid(leader, lotId, 5000);
  return { auction, lotId, leader };
};

/** Waits until every alert of `user` is delivered, then returns the pushes that their token received. */
const readPushes = async (user) => {
  await waitUntil(async () => {
    for (const { delivery } of await readWhere("alerts", "userId", user.id))
      assert.equal(delivery, "done");
  });
  return (await fetch(relayUrl(user.id))).json();
};

const readPushTypes = async (user) =>
  (await readPushes(user)).map(({ type }) => type);

/** Runs the schedule twice concurrently, then a third time. */
const runScheduleRepeatedly = async () => {
  await Promise.all([runSchedule.run(), runSchedule.run()]);
  await runSchedule.run();
};

test("losing the lead gives one push, with the price and no maximum", async () => {
  const { lotId, leader } = await addLotWithLeader();
  await placeBid(await addBidder(), lotId, 9000);
  const pushes = await readPushes(leader);
  assert.deepEqual(
    pushes.map((push) => omit(push, ["id", "createdAt"])),
    [
      {
        userId: leader.id,
        type: "outbid",
        title: "You've been outbid on lot 4412",
        body: "2019 John Deere 8320R is now at US$5,100.",
        lotId,
      },
    ],
  );
});

test("a proxy bid that holds alerts nobody", async () => {
  const { lotId } = await addLotWithLeader();
  await placeBid(await addBidder(), lotId, 4000);
  assert.deepEqual(await readWhere("alerts", "lotId", lotId), []);
});

test("a bid never calls the push sender, so an outage cannot fail or slow it", async ({
  mock,
}) => {
  const { lotId } = await addLotWithLeader();
  const rival = await addBidder();
  const send = mock.fn(() =>
    Promise.reject(new Error("The push service is unavailable")),
  );
  const functions = createFunctions({ clock: devClock, pushSender: { send } });

  const reply = await functions.placeBid.run({
    auth: { uid: rival.id },
    data: { lotId, type: "max", amount: 9000, requestId: randomUUID() },
  });
  assert.equal(reply.status, "leading");
  assert.equal(send.mock.callCount(), 0);
});

test("repeated scheduled runs push one ending-soon digest", async () => {
  const { auction, leader } = await addLotWithLeader();
  devClock.set(auction.endAt - HOUR_MS);
  await runScheduleRepeatedly();
  assert.deepEqual(await readPushTypes(leader), ["endingSoon"]);
});

test("repeated scheduled runs push one win", async () => {
  const { auction, leader } = await addLotWithLeader();
  devClock.set(auction.endAt + CLOSING_MS);
  await runScheduleRepeatedly();
  assert.deepEqual(await readPushTypes(leader), ["won"]);
});

test("repeated scheduled runs push one withdrawal to each bidder and watcher", async () => {
  const { lotId, leader } = await addLotWithLeader();
  const watcher = await addBidderWithToken();
  for (const { id: userId } of [leader, watcher])
    await db.doc(`watches/${userId}_${lotId}`).set({ userId, lotId });
  await db
    .doc(`lots/${lotId}`)
    .update({ state: "withdrawn", updatedAt: FieldValue.serverTimestamp() });

  await runScheduleRepeatedly();
  assert.deepEqual(await readPushTypes(leader), ["withdrawn"]);
  assert.deepEqual(await readPushTypes(watcher), ["withdrawn"]);
});
