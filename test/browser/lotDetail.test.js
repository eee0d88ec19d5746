import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { photoKey, videoKey } from "../../dev/samples/mediaKeys.js";
import { DAY_MS } from "../../functions/auction/windows.js";
import { LISTING, addLot, openAuction, placeBid } from "../support/auctions.js";
import { openApp, openLotDetail } from "../support/browser/fixture.js";
import { swipeLeft } from "../support/browser/lotList.js";
import { addPastSales } from "../support/pastSales.js";
import { db, waitUntil } from "../support/server.js";
import { addBidder, addDealer } from "../support/users.js";

const CLIPBOARD_ACCESS = { permissions: ["clipboard-read", "clipboard-write"] };

const auction = await openAuction();
const lotId = await addLot(auction, {
  lotNumber: "4412",
  dealerId: await addDealer(),
  photos: [photoKey("Tractors", "green", "right")],
  videos: [videoKey("Tractors", "green")],
});

const readClipboard = (app) =>
  app.page.evaluate(() => navigator.clipboard.readText());

test("shows the specs, description, seller and reserve status", async () => {
  const app = await openLotDetail(lotId);

  await app.waitForTableRow("Hours", "3,140");
  await app.waitForTableRow("Seller", "Sample Equipment");
  await app.waitForText(LISTING.description);
  await app.waitForText("No reserve");
});

test("shows the end time in the device's time zone", async () => {
  const app = await openLotDetail(lotId, { timezoneId: "America/Los_Angeles" });

  await app.waitForText(/^Wed, .* 8:00\sAM P[SD]T$/);
});

test("swiping the gallery reaches a video that plays", async () => {
  const app = await openLotDetail(lotId);
  await app.waitForText("1 / 2");

  await swipeLeft(app, app.getByTestId("gallery"));
  await app.waitForText("2 / 2");
  await app.pressButton("Play video");

  await app.page.waitForFunction(
    () => document.querySelector("video")?.currentTime > 0,
  );
});

test("a double tap zooms a full-screen photo", async () => {
  const app = await openLotDetail(lotId);
  await app.pressButton("View full screen");
  const photo = app.getByRole("img", "Photo 1, full screen");
  const initialWidth = (await photo.boundingBox()).width;

  await photo.dblclick({ force: true });

  await waitUntil(async () =>
    assert.ok((await photo.boundingBox()).width > 2 * initialWidth),
  );
});

test("a missing photo file leaves the placeholder visible", async () => {
  const app = await openLotDetail(
    await addLot(auction, { photos: ["missing.webp"] }),
  );

  await app.getByTestId("gallery").getByTestId("photo-placeholder").waitFor();
  await app.getByRole("img", "Photo 1").waitFor({ state: "detached" });
});

test("the bid history identifies other bidders only by number", async () => {
  const historyLotId = await addLot(auction);
  const user = await addBidder();
  await placeBid(await addBidder(), historyLotId, 1000);
  await placeBid(user, historyLotId, 9000);

  const app = await openLotDetail(historyLotId, { user });

  await app.waitForTableRow("Bidder 1", "US$1,000");
  await app.waitForTableRow("You", "US$1,050");
});

test('"Call seller" copies the number when there is no dialler', async () => {
  const app = await openLotDetail(lotId, CLIPBOARD_ACCESS);

  await app.pressButton("Call seller");

  await app.waitForText("Number copied: +1 308 555 0100");
  assert.equal(await readClipboard(app), "+13085550100");
});

test("Directions shows the user's position when location is allowed", async () => {
  const app = await openLotDetail(lotId, {
    permissions: ["geolocation"],
    geolocation: { latitude: 41.25, longitude: -95.93 },
  });

  await app.pressButton("Directions");

  await app.getByTestId("map-position").waitFor();
});

test("a shared link opens the lot from a cold start, above Home", async () => {
  const senderApp = await openLotDetail(lotId, CLIPBOARD_ACCESS);
  await senderApp.pressButton("Share");
  await senderApp.waitForText("Link copied");

  const recipientApp = await openApp({
    path: new URL(await readClipboard(senderApp)).pathname,
  });

  await recipientApp.getByRole("heading", "Lot 4412").waitFor();
  await recipientApp.pressButton("Back");
  await recipientApp.getField("Lot number").waitFor();
});

test('a link to an unknown lot shows "No such lot"', async () => {
  const app = await openLotDetail("unknown-lot-id");

  await app.waitForText("No such lot");
});

/** Opens a lot in a new category whose only past sales differ from it by `saleOverrides`. */
const openLotWithPastSales = async (saleOverrides) => {
  const category = `Category ${randomUUID()}`;
  const sales = saleOverrides.map((overrides) => ({
    ...LISTING,
    category,
    lotNumber: randomUUID(),
    ...overrides,
  }));
  await addPastSales(db, auction.endAt - 7 * DAY_MS, sales);
  return openLotDetail(await addLot(auction, { category }));
};

test("similar sales show a median, range and chart in the lot's currency only", async () => {
  const app = await openLotWithPastSales([
    { startingPrice: 100_000 },
    { startingPrice: 120_000 },
    { startingPrice: 170_000 },
    { startingPrice: 900_000, currency: "CAD" },
  ]);

  await app.waitForText(
    "3 similar sales in our auctions: John Deere 8320R, 2016 to 2022.",
  );
  await app.waitForText("Median priceUS$120,000From US$100,000 to US$170,000");
  await app.getByRole("img", "Chart of 3 sale prices against hours").waitFor();
});

test("fewer than three similar sales give no range", async () => {
  const app = await openLotWithPastSales([
    { startingPrice: 100_000 },
    { startingPrice: 120_000 },
  ]);

  await app.waitForText("Too few sales to give a range.");
  assert.equal(await app.getText("Median price").count(), 0);
});
