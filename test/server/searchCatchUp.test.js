import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { Query, Timestamp } from "firebase-admin/firestore";
import { CATCH_UP_MS, followLots } from "../../functions/search/followLots.js";
import { addLot, addLots, openAuction } from "../support/auctions.js";
import { db, waitUntil } from "../support/server.js";

/** A follower, with every version of a lot that it has read. */
const follow = () => {
  const seen = [];
  return {
    catchUp: followLots(db, (lot) => seen.push(lot)),
    versionsOf: (lotId) => seen.filter(({ id }) => id === lotId),
  };
};

test("requests that arrive together share one load", async () => {
  const id = await addLot(await openAuction());
  const { catchUp, versionsOf } = follow();
  await Promise.all([catchUp(), catchUp(), catchUp()]);
  assert.equal(versionsOf(id).length, 1);
});

test("a write that waited for a lock, and so is older than the last read, is not missed", async () => {
  const id = await addLot(await openAuction());
  const { catchUp, versionsOf } = follow();
  await catchUp();

  const arrivedAt = Date.now() - 2000;
  await db
    .doc(`lots/${id}`)
    .update({ currentPrice: 1050, updatedAt: Timestamp.fromMillis(arrivedAt) });
  await waitUntil(async () => {
    await catchUp();
    assert.equal(versionsOf(id).at(-1).currentPrice, 1050);
  });
});

test("a bulk change is read whole, and not again every second", async () => {
  const auction = await openAuction();
  const { catchUp, versionsOf } = follow();
  await catchUp();

  const ids = await addLots(auction, Array(210).fill({}));
  for (let turn = 0; turn < 5; turn++) {
    await sleep(CATCH_UP_MS);
    await catchUp();
  }
  for (const id of ids) assert.ok([1, 2, 3].includes(versionsOf(id).length));
});

test("a request right after a slow read does not start another", async (t) => {
  const { get } = Query.prototype;
  const slowGet = t.mock.method(Query.prototype, "get", async function () {
    await sleep(CATCH_UP_MS);
    return get.call(this);
  });
  const { catchUp } = follow();
  await catchUp();
  await catchUp();
  assert.equal(slowGet.mock.callCount(), 1);
});

test("a failed read is reported, and the next request makes it good", async (t) => {
  const auction = await openAuction();
  const { catchUp, versionsOf } = follow();
  await catchUp();
  const id = await addLot(auction);
  await sleep(CATCH_UP_MS);

  t.mock.method(
    Query.prototype,
    "get",
    () => Promise.reject(new Error("unavailable")),
    { times: 1 },
  );
  await assert.rejects(catchUp(), /unavailable/);
  await catchUp();
  assert.equal(versionsOf(id)[0].id, id);
});
