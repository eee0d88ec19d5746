import assert from "node:assert/strict";
import { test } from "node:test";
import { range, uniq } from "es-toolkit";
import { DAY_MS } from "../../functions/auction/windows.js";
import {
  LISTING,
  addLot,
  addLots,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import { submitMaxBid, waitForPrice } from "../support/browser/bidSheet.js";
import { openApp, openLotDetail } from "../support/browser/fixture.js";
import {
  getCard,
  getWatchStar,
  scrollToLot,
  swipeLeft,
  waitForLotNumbers,
} from "../support/browser/lotList.js";
import { goOffline } from "../support/browser/network.js";
import { readByPath, setClock } from "../support/server.js";
import { addBidder, addDealer, addDealerUser } from "../support/users.js";

test("Acceptance 1, lot-number search: entering 4412 on Home opens its Lot Detail", async () => {
  await addLots(await openAuction(), [
    { lotNumber: "4411", model: "7230R" },
    { lotNumber: "4412" },
  ]);
  const app = await openApp();

  await app.fillField("Lot number", "4412");
  await app.getField("Lot number").press("Enter");

  await app.getByRole("heading", "Lot 4412").waitFor();
  await app.waitForText("2019 John Deere 8320R");
});

test("Acceptance 2, sorting: year descending holds through page 2", async () => {
  const farmingLots = range(40).map((index) => ({
    lotNumber: `F${index}`,
    year: 1985 + ((index * 7) % 40),
  }));
  await addLots(await openAuction(), [
    ...farmingLots,
    { industry: "trucking", year: 2026 },
  ]);
  const expectedLotNumbers = farmingLots
    .toSorted((a, b) => b.year - a.year)
    .map(({ lotNumber }) => lotNumber);
  const app = await openApp();

  await app.pressButton("Farming, 40 lots");
  await app.pressButton(/^Sort: /);
  await app.getByRole("radio", "Year, newest first").click();
  await getCard(app, expectedLotNumbers[0]).waitFor();
  const scrollSteps = await scrollToLot(app, expectedLotNumbers.at(-1), 300);

  assert.deepEqual(uniq(scrollSteps.flat()), expectedLotNumbers);
});

test('Acceptance 3, proxy window: the Bid Sheet offers only "Set max bid"', async () => {
  const lotId = await addLot(await openAuction({ closesIn: 3 * DAY_MS }));
  const app = await openLotDetail(lotId, { user: await addBidder() });

  await app.pressButton("Set max bid");
  await app.getField("Your max bid").waitFor();

  const bidButtons = app.page
    .getByRole("dialog")
    .getByRole("button", { name: /bid/i });
  assert.deepEqual(await bidButtons.allInnerTexts(), ["Set max bid"]);
});

test('Acceptance 4, too-early bidding: a bid 8 days before the end gets "Bidding not open"', async () => {
  const lotId = await addLot(await openAuction({ closesIn: 8 * DAY_MS }));
  const user = await addBidder();
  const app = await openLotDetail(lotId, { user });

  await app.pressButton("Bid");

  await app.waitForText("Bidding not open");
  await assert.rejects(placeBid(user, lotId, 5000), {
    message: "Bidding not open",
  });
});

test("Acceptance 5, proxy resolution: a max of 4,000 against 5,000 gives 4,050", async () => {
  const lotId = await addLot(await openAuction(), { startingPrice: 3000 });
  const bidderA = await addBidder();
  await placeBid(bidderA, lotId, 5000);
  const app = await openLotDetail(lotId, { user: await addBidder() });

  await submitMaxBid(app, "4,000");

  await app.waitForText("Outbid by a proxy bid");
  await waitForPrice(app, "US$4,050");
  assert.equal((await readByPath(`lots/${lotId}`)).highBidderId, bidderA.id);
});

test("Acceptance 6, tie-breaking: the earlier max of 6,000 leads at 6,000", async () => {
  const lotId = await addLot(await openAuction());
  const bidderA = await addBidder();
  await placeBid(bidderA, lotId, 6000);
  const app = await openLotDetail(lotId, { user: await addBidder() });

  await submitMaxBid(app, "6000");

  await app.waitForText("Outbid by a proxy bid");
  await waitForPrice(app, "US$6,000");
  assert.equal((await readByPath(`lots/${lotId}`)).highBidderId, bidderA.id);
});

test('Acceptance 7, late bid: a client 10 seconds behind the server gets "Lot has closed"', async () => {
  const auction = await openAuction();
  const lotId = await addLot(auction);
  await setClock(auction.endAt);
  const app = await openLotDetail(lotId, {
    user: await addBidder(),
    // The app syncs with every response, so these responses set its clock to 10 seconds before `endAt`.
    setUpPage: async (page) => {
      await page.route(
        /\/(getServerTime|searchLots|similarSales)$/,
        async (route) => {
          const response = await route.fetch();
          const { result } = await response.json();
          await route.fulfill({
            response,
            json: { result: { ...result, serverTime: auction.endAt - 10_000 } },
          });
        },
      );
    },
  });

  await app.pressButton("Bid US$1,000");
  await app.pressButton("Confirm bid");

  await app.waitForText("Lot has closed");
  assert.equal((await readByPath(`lots/${lotId}`)).bidCount, 0);
});

test("Acceptance 8, watch list: one of two starred lots remains after a swipe and a restart", async () => {
  await addLots(await openAuction(), [{ lotNumber: "1" }, { lotNumber: "2" }]);
  const app = await openApp({ user: await addBidder(), path: "/watching" });
  await app.waitForText("Tap the star on any lot");

  await app.openTab("Browse");
  await app.pressButton(/^Farming/);
  await getWatchStar(app, "1").click();
  await getWatchStar(app, "2").click();
  await app.openTab("Watch List");
  await waitForLotNumbers(app, ["2", "1"]);
  await swipeLeft(app, getCard(app, "2"));
  await waitForLotNumbers(app, ["1"]);
  await app.page.reload();

  await waitForLotNumbers(app, ["1"]);
});

// `npm run bench -- messages` measures the 5-second limit.
test("Acceptance 9, messaging: a bidder's message creates a thread in the dealer's Messages", async () => {
  const dealerId = await addDealer();
  const lotId = await addLot(await openAuction(), { dealerId });
  const dealerApp = await openApp({
    user: await addDealerUser(dealerId),
    path: "/messages",
  });
  await dealerApp.waitForText("No messages yet");
  const bidderApp = await openLotDetail(lotId, { user: await addBidder() });

  await bidderApp.pressButton("Message seller");
  await bidderApp.fillField("Message", "Can I inspect it on Monday?");
  await bidderApp.pressButton("Send");

  await dealerApp.waitForText("Can I inspect it on Monday?");
});

test('Acceptance 10, directions without location: the pin shows and "Open in maps" navigates to the lot', async () => {
  const app = await openLotDetail(await addLot(await openAuction()), {
    permissions: [],
  });
  await app.page
    .context()
    .route("https://www.google.com/**", (route) => route.fulfill({ body: "" }));

  await app.pressButton("Directions");
  await app.getByTestId("map-pin").waitFor();
  assert.equal(await app.getByTestId("map-position").count(), 0);
  const [mapsRequest] = await Promise.all([
    app.page
      .context()
      .waitForEvent("request", (request) => request.isNavigationRequest()),
    app.pressButton("Open in maps"),
  ]);

  const { searchParams } = new URL(mapsRequest.url());
  assert.equal(
    searchParams.get("destination"),
    `${LISTING.lat},${LISTING.lng}`,
  );
  assert.equal(searchParams.get("dir_action"), "navigate");
});

test('Acceptance 11, outcome in My Bids: the high bidder below the reserve sees "Reserve not met"', async () => {
  const auction = await openAuction();
  const user = await addBidder();
  await placeBid(user, await addLot(auction, { reservePrice: 50_000 }), 20_000);
  await closeAuction(auction);
  const app = await openApp({ user });

  await app.openTab("My Bids");
  await app.openTab("Previous");

  await app.waitForText("Unsold");
  await app.waitForText("Reserve not met");
});

test("Acceptance 12, offline browsing: Lot Detail shows the stale banner and disables Bid", async () => {
  await addLot(await openAuction(), { lotNumber: "4412" });
  const app = await openApp({
    user: await addBidder(),
    path: "/lots?industry=farming",
  });
  await getCard(app, "4412").waitFor();
  await goOffline(app);

  await getCard(app, "4412").click();

  await app.getByRole("heading", "Lot 4412").waitFor();
  await app.waitForText("Offline – prices may be stale");
  assert.equal(await app.getButton("Bid US$1,000").isDisabled(), true);
});
