import assert from "node:assert/strict";
import { test } from "node:test";
import axe from "axe-core";
import { photoKey } from "../../dev/samples/mediaKeys.js";
import { addLot, openAuction, placeBid } from "../support/auctions.js";
import { addWatch } from "../support/bidding.js";
import { enterMaxBid } from "../support/browser/bidSheet.js";
import { openApp } from "../support/browser/fixture.js";
import { sendMessage } from "../support/messaging.js";
import { waitUntil } from "../support/server.js";
import { addBidder, addDealer, addDealerUser } from "../support/users.js";

const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const PRICE = "CA$1,250,500";

const dealerId = await addDealer({
  name: "Sample Heavy Equipment and Truck Sales of Western Nebraska",
});
const longListing = {
  dealerId,
  manufacturer: "Massey Ferguson",
  model: "8737S Dyna-VT Exclusive",
  city: "Saint-Jean-sur-Richelieu",
  currency: "CAD",
  startingPrice: 1_250_000,
  reservePrice: 2_000_000,
  photos: [photoKey("Tractors", "red", "right")],
};
const user = await addBidder();
const wonLotId = await addLot(await openAuction(), {
  ...longListing,
  reservePrice: null,
});
await placeBid(user, wonLotId, 1_250_000);
const lotId = await addLot(await openAuction(), longListing);
await placeBid(user, lotId, 1_250_000);
await placeBid(await addBidder(), lotId, 1_900_000);
await addWatch(user, lotId);
await sendMessage(user, { lotId, body: "Any leaks?" });

const lotPath = `/lot/${lotId}`;

/** Each screen is reached by opening `path` as `user` and running `navigate`, and has loaded once it shows `text`. */
const SCREENS = {
  Home: { user, path: "/", text: "You're outbid on 1 lot" },
  Results: { path: "/lots", text: PRICE },
  "Filter sheet": {
    path: "/lots",
    navigate: (app) => app.pressButton("Filters"),
    text: "Show 1 lot",
  },
  "Sort menu": {
    path: "/lots",
    navigate: (app) => app.pressButton(/^Sort: /),
    text: "Nearest",
  },
  "Auction results": { path: "/results", text: "Sold" },
  "Lot Detail": { user, path: lotPath, text: "You" },
  "Won lot": { user, path: `/lot/${wonLotId}`, text: "Amount due" },
  Gallery: { path: `${lotPath}/photos`, text: "1 of 1" },
  Directions: { path: `${lotPath}/directions`, text: "Open in maps" },
  "Bid amount": {
    user,
    path: lotPath,
    navigate: (app) => app.pressButton("Set max bid"),
    text: "Your max bid",
  },
  "Bid confirm": {
    user,
    path: lotPath,
    navigate: (app) => enterMaxBid(app, "9999999"),
    text: "Confirm max bid",
  },
  "My Bids": { user, path: "/bids", text: "Bid again" },
  "Watch List": { user, path: "/watching", text: PRICE },
  Messages: { user, path: "/messages", text: "You: Any leaks?" },
  Thread: { user, path: `/messages/${lotId}/${user.id}`, text: "Any leaks?" },
  Alerts: { user, path: "/alerts", text: "Mark all read" },
  Account: { user, path: "/account", text: "Edit profile" },
  "Edit profile": { user, path: "/account/edit", text: "Save" },
  "Dealer Lots": {
    user: await addDealerUser(dealerId),
    path: "/dealer",
    text: PRICE,
  },
  "Sign in": { path: "/sign-in", text: "Forgot password" },
  Register: {
    path: "/sign-in",
    navigate: (app) => app.openTab("Register"),
    text: "Create account",
  },
  "Verify card": {
    user: await addBidder({ verified: false }),
    path: "/sign-in?purpose=verify",
    text: "Verify card",
  },
  "Forgot password": { path: "/forgot-password", text: "Send reset link" },
  Terms: { path: "/terms", text: "Reserves" },
};

const findSeriousViolations = async (page) => {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

/** Returns each text that overflows its element or the viewport, outside horizontal scroll views. */
const findClippedText = (page) =>
  page
    .locator(
      "[dir=auto]:visible:not([aria-hidden=true], [aria-hidden=true] *, [data-testid=chip-row] *, input)",
    )
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.scrollWidth > element.clientWidth + 1 ||
            element.getBoundingClientRect().right > innerWidth,
        )
        .map((element) => element.textContent),
    );

for (const [screenName, { navigate, text, ...options }] of Object.entries(
  SCREENS,
)) {
  test(`${screenName} is accessible at 320 points wide`, async () => {
    const app = await openApp({ ...options, viewport: SMALL_PHONE_VIEWPORT });
    await navigate?.(app);
    await app.waitForText(text);

    // Retried, because a transition may still be running.
    await waitUntil(async () => {
      const faults = [
        ...(await findSeriousViolations(app.page)),
        ...(await findClippedText(app.page)),
      ];
      assert.deepEqual(faults, []);
    }, 5000);
  });
}
