import assert from "node:assert/strict";
import { test } from "node:test";
import { addLot, openAuction, placeBid } from "../support/auctions.js";
import {
  enterMaxBid,
  submitMaxBid,
  waitForPrice,
} from "../support/browser/bidSheet.js";
import { openLotDetail } from "../support/browser/fixture.js";
import { readByPath } from "../support/server.js";
import { addBidder, addDealer, addDealerUser } from "../support/users.js";

const auction = await openAuction();
const user = await addBidder();
const rival = await addBidder();

test("two browsers on one lot each see the other's bid without a refresh", async () => {
  const lotId = await addLot(auction);
  const firstApp = await openLotDetail(lotId, { user });
  const secondApp = await openLotDetail(lotId, { user: rival });
  await secondApp.waitForText("No bids");

  await submitMaxBid(firstApp, "2000");
  await firstApp.pressButton("Done");
  await secondApp.waitForText("1 bid");
  await submitMaxBid(secondApp, "3000");

  await waitForPrice(firstApp, "US$2,050");
  await firstApp.waitForText("Outbid");
});

test('"Bid next amount" confirms with a "no buyer\'s fee" note and places the bid', async () => {
  const lotId = await addLot(auction, { currency: "CAD" });
  await placeBid(rival, lotId, 1000);
  const app = await openLotDetail(lotId, { user });

  await app.pressButton("Set max bid");
  await app.pressButton("Bid next amount");
  await app.waitForText("no buyer's fee");
  await app.pressButton("Confirm bid");

  await app.waitForText("You're the high bidder");
  await waitForPrice(app, "CA$1,050");
});

test("a guest who signs in returns to the bid that they started", async () => {
  const app = await openLotDetail(await addLot(auction));

  await app.pressButton("Bid US$1,000");
  await app.waitForText("Sign in to bid");
  await app.submitSignIn(user);
  await app.pressButton("Confirm bid");

  await app.waitForText("You're the high bidder");
});

test("a one-tap bid below a changed price is refused with the new figure, not raised", async () => {
  const lotId = await addLot(auction);
  const app = await openLotDetail(lotId, { user });
  await app.pressButton("Bid US$1,000");
  await app.getButton("Confirm bid").waitFor();

  await placeBid(rival, lotId, 1000);
  await app.waitForText("The price has moved. Bid US$1,050 instead");
  await app.pressButton("Confirm bid");

  await app.waitForText("The next allowed bid is US$1,050");
  assert.equal(await readByPath(`maxBids/${lotId}_${user.id}`), null);
});

test("a double tap on the confirm button sends one request", async () => {
  const app = await openLotDetail(await addLot(auction), { user });
  let requestCount = 0;
  await app.page.route("**/placeBid", (route) => {
    requestCount += 1;
    return route.continue();
  });
  await enterMaxBid(app, "2000");

  await app.getButton("Confirm max bid").evaluate((button) => {
    button.click();
    button.click();
  });

  await app.waitForText("You're the high bidder");
  assert.equal(requestCount, 1);
});

test('fast typing of "45 000" confirms 45,000 and flags the large multiple', async () => {
  const app = await openLotDetail(await addLot(auction), { user });

  await app.pressButton("Set max bid");
  await app.getField("Your max bid").click();
  await app.page.keyboard.type("45 000\n");

  await app.waitForText("US$45,000");
  await app.waitForText(
    "That is 45 times the next allowed amount. Check the figure",
  );
});

test("an ambiguous amount shows an error and keeps the input", async () => {
  const app = await openLotDetail(await addLot(auction), { user });

  await enterMaxBid(app, "45,50");

  await app.waitForText("Enter whole dollars, such as 45,000");
  assert.equal(await app.getField("Your max bid").inputValue(), "45,50");
});

test("a dealer cannot bid on their own lot", async () => {
  const dealerId = await addDealer();
  const app = await openLotDetail(await addLot(auction, { dealerId }), {
    user: await addDealerUser(dealerId),
  });

  await app.pressButton("Bid US$1,000");

  await app.waitForText("You can't bid on your own dealership's lot");
});

test("the confirm step shows what the bid adds to the user's exposure", async () => {
  const newUser = await addBidder();
  const lotId = await addLot(auction);
  await placeBid(newUser, lotId, 1500);
  await placeBid(newUser, await addLot(auction), 10_000);
  await placeBid(newUser, await addLot(auction, { currency: "CAD" }), 70_000);
  const app = await openLotDetail(lotId, { user: newUser });

  await enterMaxBid(app, "4000");

  await app.waitForTableRow("This bid adds, at most", "US$2,500");
  await app.waitForTableRow("If you win all 2 lots, at most", "US$14,000");
});

const submitReserveBid = async (maxAmount) => {
  const lotId = await addLot(auction, {
    startingPrice: 10_000,
    reservePrice: 40_000,
  });
  await placeBid(user, lotId, maxAmount);
  const app = await openLotDetail(lotId, { user });
  await app.pressButton("Meet the reserve, up to my max");
  await app.pressButton("Confirm bid");
  return app;
};

test("meeting the reserve moves the price to the reserve when the max covers it", async () => {
  const app = await submitReserveBid(50_000);

  await app.waitForText("Reserve met");
  await waitForPrice(app, "US$40,000");
});

test("meeting the reserve leaves the price unchanged when the max is below it", async () => {
  const app = await submitReserveBid(30_000);

  await app.waitForText("Your max doesn't cover the reserve");
  await app.waitForText("The price is unchanged, and your max still stands.");
  await waitForPrice(app, "US$10,000");
});
