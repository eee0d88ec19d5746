import assert from "node:assert/strict";
import { test } from "node:test";
import { addLot, openAuction, placeBid } from "../support/auctions.js";
import { submitMaxBid } from "../support/browser/bidSheet.js";
import { openLotDetail } from "../support/browser/fixture.js";
import { readWhere, waitUntil } from "../support/server.js";
import { addBidder } from "../support/users.js";

const auction = await openAuction();
const rival = await addBidder();

/** Places a new user's first bid in the app, which requests notification permission, and returns to Home. */
const placeFirstBid = async (lotNumber, options) => {
  const user = await addBidder();
  const lotId = await addLot(auction, { lotNumber });
  const app = await openLotDetail(lotId, { user, ...options });
  await submitMaxBid(app, "2000");
  await app.pressButton("Done");
  await app.pressButton("Back");
  return { app, user, lotId };
};

const waitForTokenCount = (user, expectedCount) =>
  waitUntil(async () =>
    assert.equal(
      (await readWhere("pushTokens", "userId", user.id)).length,
      expectedCount,
    ),
  );

test("pressing an outbid notification opens its lot", async () => {
  const { app, user, lotId } = await placeFirstBid("11");
  await waitForTokenCount(user, 1);

  await placeBid(rival, lotId, 5000);
  await app.pressButton(/^Notification, You've been outbid on lot 11/);

  await app.getByRole("heading", "Lot 11").waitFor();
});

test("an outbid alert appears in the in-app list and opens its lot", async () => {
  const { app, lotId } = await placeFirstBid("12");

  await placeBid(rival, lotId, 5000);
  await app.pressButton("Alerts, 1 new");
  await app.pressButton(/You've been outbid on lot 12.*New$/);

  await app.getByRole("heading", "Lot 12").waitFor();
});

test('My Bids shows "Alerts off" when notification permission is denied', async () => {
  const { app } = await placeFirstBid("13", {
    setUpPage: (page) =>
      page.addInitScript(() =>
        localStorage.setItem("hammerday.dev.notifications", '"denied"'),
      ),
  });

  await app.openTab("My Bids");

  await app.waitForText("Alerts off");
});

test("signing out deletes the device's push token", async () => {
  const { app, user } = await placeFirstBid("14");
  await waitForTokenCount(user, 1);

  await app.openTab("Account");
  await app.pressButton("Sign out");

  await waitForTokenCount(user, 0);
});
