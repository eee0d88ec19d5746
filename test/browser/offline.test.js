import assert from "node:assert/strict";
import { test } from "node:test";
import { addLots, openAuction, placeBid } from "../support/auctions.js";
import { addWatch } from "../support/bidding.js";
import { submitMaxBid, waitForPrice } from "../support/browser/bidSheet.js";
import { openApp, openLotDetail } from "../support/browser/fixture.js";
import {
  getCard,
  getWatchStar,
  waitForLotNumbers,
} from "../support/browser/lotList.js";
import {
  OFFLINE_BANNER,
  blockBackend,
  dropRequests,
  goOffline,
  restoreNetwork,
  waitForPersisted,
} from "../support/browser/network.js";
import { waitUntil } from "../support/server.js";
import { addBidder, addDealer } from "../support/users.js";

const ALL_LOT_NUMBERS = ["1", "2", "3", "4"];

const dealerId = await addDealer();
const lotIds = await addLots(
  await openAuction(),
  ALL_LOT_NUMBERS.map((lotNumber) => ({ dealerId, lotNumber })),
);
const user = await addBidder();
await placeBid(user, lotIds[0], 7654);
await addWatch(user, lotIds[1]);

const restartWithoutBackend = async (app) => {
  await blockBackend(app);
  await app.page.reload();
  await app.waitForText(OFFLINE_BANNER);
};

const CACHED_LISTS = [
  { screenName: "Results", path: "/lots", lotNumbers: ALL_LOT_NUMBERS },
  { screenName: "My Bids", path: "/bids", lotNumbers: ["1"] },
  { screenName: "The Watch List", path: "/watching", lotNumbers: ["2"] },
];

for (const { screenName, path, lotNumbers } of CACHED_LISTS) {
  test(`${screenName} and its lots open after a restart with no server`, async () => {
    const app = await openApp({ user, path });
    await waitForPersisted(app, `"lotNumber":"${lotNumbers[0]}"`);

    await restartWithoutBackend(app);

    await waitForLotNumbers(app, lotNumbers);
    await getCard(app, lotNumbers[0]).click();
    await waitForPrice(app, "US$1,000");
  });
}

test("an uncached screen says so when offline", async () => {
  const app = await openApp();
  await app.getButton("Trucking, 0 lots").waitFor();
  await goOffline(app);

  await app.pressButton(/^Trucking/);

  await app.waitForText("Not saved on this phone");
});

test("the bid, watch and message buttons are disabled while offline", async () => {
  const app = await openLotDetail(lotIds[1], { user });
  await waitForPrice(app, "US$1,000");

  await goOffline(app);

  assert.equal(await app.getButton("Set max bid").isDisabled(), true);
  assert.equal(await app.getButton("Message seller").isDisabled(), true);
  assert.equal(await getWatchStar(app, "2").isDisabled(), true);
});

test("reconnecting shows the bids that were placed while offline", async () => {
  const app = await openLotDetail(lotIds[2]);
  await waitForPrice(app, "US$1,000");
  await goOffline(app);
  await placeBid(await addBidder(), lotIds[2], 2000);
  await placeBid(await addBidder(), lotIds[2], 3000);

  await restoreNetwork(app);

  await waitForPrice(app, "US$2,050");
});

test("a disconnected listener marks prices as stale but does not block a bid", async () => {
  const app = await openLotDetail(lotIds[3], { user: await addBidder() });
  await waitForPersisted(app, '"lotNumber":"4"', '"bidderVerified":true');
  await dropRequests(app, /Listen\/channel/);
  await app.page.reload();
  await app.waitForText("Reconnecting – prices may be stale");

  await submitMaxBid(app, "2000");

  await app.waitForText("You're the high bidder");
});

test("signing out removes the user's data from storage", async () => {
  const app = await openApp({ user, path: "/account" });
  await waitForPersisted(app, user.email, '"amount":7654');

  await app.pressButton("Sign out");

  await waitUntil(async () =>
    assert.doesNotMatch(
      await app.readStorage(),
      new RegExp(`${user.id}|${user.email}|"amount":7654`),
    ),
  );
});

const createCacheJson = (clientState) =>
  JSON.stringify({ buster: "1", timestamp: Date.now(), clientState });

const CORRUPT_CACHES = {
  "truncated JSON": '{"buster":"1","clientState":{"quer',
  "a malformed query": createCacheJson({ queries: [null] }),
};

const openAppWithCache = (cacheJson) =>
  openApp({
    setUpPage: (page) =>
      page.addInitScript(
        (json) => localStorage.setItem("hammerday.cache", json),
        cacheJson,
      ),
  });

for (const [description, cacheJson] of Object.entries(CORRUPT_CACHES)) {
  test(`the app starts with ${description} in its cache`, async () => {
    const app = await openAppWithCache(cacheJson);

    await app.getButton("Farming, 4 lots").waitFor();
  });
}

test("cached data that crashes a screen shows an error with a way back", async () => {
  const queryKey = ["facets", {}];
  const state = {
    status: "success",
    data: { facets: null },
    dataUpdatedAt: Date.now(),
  };
  const app = await openAppWithCache(
    createCacheJson({
      queries: [{ queryKey, queryHash: JSON.stringify(queryKey), state }],
    }),
  );
  await app.waitForText("Something went wrong");

  await app.pressButton("Back to Hammerday");

  await app.getButton("Farming, 4 lots").waitFor();
});
