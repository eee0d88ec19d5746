import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "../../functions/auction/windows.js";
import { addLots, openAuction, placeBid } from "../support/auctions.js";
import { openApp } from "../support/browser/fixture.js";
import { waitForLotNumbers } from "../support/browser/lotList.js";
import { addBidder } from "../support/users.js";

const [soldLotId] = await addLots(await openAuction(), [
  { lotNumber: "900" },
  { lotNumber: "901" },
]);
await placeBid(await addBidder(), soldLotId, 5000);
await addLots(await openAuction({ closesIn: 4.9 * HOUR_MS }), [
  { lotNumber: "4412" },
  {},
  { industry: "trucking" },
]);

const waitForCountdown = (app, pattern) =>
  app.page.getByRole("timer").filter({ hasText: pattern }).waitFor();

test("each industry tile shows its lot count", async () => {
  const app = await openApp();

  await app.getButton("Construction, 0 lots").waitFor();
  await app.getButton("Farming, 2 lots").waitFor();
  await app.getButton("Trucking, 1 lot").waitFor();
});

for (const input of ["#4412", "lot 4412", " 4412 "]) {
  test(`the lot number input "${input}" opens lot 4412`, async () => {
    const app = await openApp();

    await app.fillField("Lot number", input);
    await app.pressButton("Find");

    await app.getByRole("heading", "Lot 4412").waitFor();
  });
}

test('an unknown lot number shows "No lot with that number"', async () => {
  const app = await openApp();

  await app.fillField("Lot number", "ZZ404");
  await app.pressButton("Find");

  await app.waitForText("No lot with that number");
});

test("last week's results list only the lots that sold", async () => {
  const app = await openApp();

  await app.pressButton("Last week's results");

  await waitForLotNumbers(app, ["900"]);
});

test("the countdown uses server time when the device clock is wrong", async () => {
  const app = await openApp({
    setUpPage: (page) => page.clock.setSystemTime(new Date("2020-06-01")),
  });

  await waitForCountdown(app, /^4h/);
});

test("the countdown ignores a device clock change while the app is open", async () => {
  const app = await openApp();
  await waitForCountdown(app, /^4h/);

  await app.page.evaluate((offsetMs) => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + offsetMs;
  }, 3 * HOUR_MS);
  const textAfterChange = await app.page.getByRole("timer").innerText();
  await app.page
    .getByRole("timer")
    .filter({ hasNotText: textAfterChange })
    .waitFor();

  assert.match(await app.page.getByRole("timer").innerText(), /^4h/);
});
