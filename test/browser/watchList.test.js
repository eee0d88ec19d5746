import assert from "node:assert/strict";
import { test } from "node:test";
import { addLot, openAuction } from "../support/auctions.js";
import { openApp, openLotDetail } from "../support/browser/fixture.js";
import { getWatchStar, waitForLotNumbers } from "../support/browser/lotList.js";
import { readByPath, waitUntil } from "../support/server.js";
import { addBidder } from "../support/users.js";
import { addWatch } from "../support/bidding.js";

const lotId = await addLot(await openAuction(), { lotNumber: "1" });

test("a guest who presses a star signs in, and the lot is then watched", async () => {
  const user = await addBidder();
  const app = await openLotDetail(lotId);

  await getWatchStar(app, "1").click();
  await app.waitForText("Sign in to watch this lot");
  await app.submitSignIn(user);

  await waitUntil(async () =>
    assert.ok(await readByPath(`watches/${user.id}_${lotId}`)),
  );
});

test("the star removes a watch without a swipe, and Undo restores it", async () => {
  const user = await addBidder();
  await addWatch(user, lotId);
  const app = await openApp({ user, path: "/watching" });

  await getWatchStar(app, "1").click();
  await app.waitForText("Tap the star on any lot");
  await app.pressButton("Undo");

  await waitForLotNumbers(app, ["1"]);
});
