import assert from "node:assert/strict";
import { test } from "node:test";
import { addLots, openAuction, placeBid } from "../support/auctions.js";
import { openApp } from "../support/browser/fixture.js";
import { getCard, waitForLotNumbers } from "../support/browser/lotList.js";
import { waitForPersisted } from "../support/browser/network.js";
import { addBidder } from "../support/users.js";

const [tractorId] = await addLots(await openAuction(), [
  { lotNumber: "1" },
  {
    lotNumber: "2",
    category: "Combines",
    manufacturer: "Case IH",
    model: "8250",
    year: 2010,
    city: "Waco",
    region: "TX",
    lat: 31.5493,
    lng: -97.1467,
  },
  {
    lotNumber: "3",
    industry: "trucking",
    category: "Pickups",
    manufacturer: "Ford",
    model: "F-350",
    city: "Lincoln",
    lat: 40.8136,
    lng: -96.7026,
  },
]);

const OMAHA_POSITION = {
  permissions: ["geolocation"],
  geolocation: { latitude: 41.256537, longitude: -95.934503 },
};

const openResults = async (options) => {
  const app = await openApp({ path: "/lots", ...options });
  await waitForLotNumbers(app, ["1", "2", "3"]);
  return app;
};

test("a card shows the title, price, location and time remaining", async () => {
  const app = await openResults();

  assert.match(
    await getCard(app, "2").innerText(),
    /2010 Case IH 8250.*Waco, TX.*US\$1,000.*3h \d\dm/s,
  );
});

test("typing filters the results without a submit", async () => {
  const app = await openResults();

  await app.getField("Make, model or keyword").pressSequentially("f350");

  await waitForLotNumbers(app, ["3"]);
});

test('no matches shows "No lots match – clear filters", and clearing restores the list', async () => {
  const app = await openResults();
  await app.fillField("Make, model or keyword", "<b>submarine</b>");
  await app.waitForText("No lots match – clear filters");

  await app.pressButton("Clear filters");

  await waitForLotNumbers(app, ["1", "2", "3"]);
  assert.equal(await app.getField("Make, model or keyword").inputValue(), "");
});

test("a facet option shows its count and filters the results", async () => {
  const app = await openResults();

  await app.pressButton("Filters");
  await app.getByRole("checkbox", "Nebraska, 2 lots").click();
  await app.pressButton("Show 2 lots");

  await waitForLotNumbers(app, ["1", "3"]);
});

test("a range filter becomes a chip that removes it", async () => {
  const app = await openResults();
  await app.pressButton("Filters");
  await app.fillField("Year to", "2012");
  await app.pressButton("Show 1 lot");
  await waitForLotNumbers(app, ["2"]);

  await app.pressButton("Remove 2012 and older");

  await waitForLotNumbers(app, ["1", "2", "3"]);
});

test("the filter sheet for trucking offers mileage and not hours", async () => {
  const app = await openApp({ path: "/lots?industry=trucking" });

  await app.pressButton("Filters");

  await app.getField("Mileage from").waitFor();
  assert.equal(await app.getField("Hours from").count(), 0);
});

test("a failed search shows an error with a working retry", async () => {
  const app = await openApp({
    path: "/lots",
    setUpPage: (page) => page.route("**/searchLots", (route) => route.abort()),
  });
  await app.waitForText("This didn't load");

  await app.page.unrouteAll();
  await app.pressButton("Try again");

  await waitForLotNumbers(app, ["1", "2", "3"]);
});

for (const [locale, expectedDistance] of [
  ["en-US", "50 mi away"],
  ["en-CA", "81 km away"],
]) {
  test(`a card shows "${expectedDistance}" in the ${locale} locale`, async () => {
    const app = await openResults({ ...OMAHA_POSITION, locale });

    await getCard(app, "3").getByText(expectedDistance).waitFor();
  });
}

const sortByNearest = async (app) => {
  await app.pressButton(/^Sort: /);
  await app.getByRole("radio", "Nearest").click();
};

test('"Nearest" sorts by distance', async () => {
  const app = await openResults(OMAHA_POSITION);

  await sortByNearest(app);

  await waitForLotNumbers(app, ["3", "1", "2"]);
});

test('"Nearest" explains itself when location is denied', async () => {
  const app = await openResults({ permissions: [] });

  await sortByNearest(app);

  await app.waitForText("Allow location in Settings to use this");
});

test('"Within" excludes lots beyond the radius', async () => {
  const app = await openResults(OMAHA_POSITION);

  await app.pressButton("Filters");
  await app.getByRole("radio", "250 mi").click();
  await app.pressButton("Show 2 lots");

  await waitForLotNumbers(app, ["1", "3"]);
});

test("the user's position is never persisted", async () => {
  const app = await openResults(OMAHA_POSITION);
  await sortByNearest(app);
  await waitForLotNumbers(app, ["3", "1", "2"]);

  await getCard(app, "3").click();
  await waitForPersisted(app, "openedLots");

  assert.doesNotMatch(await app.readStorage(), /41\.25|95\.93/);
});

test("a visible card updates its price without a refresh", async () => {
  const app = await openResults();

  await placeBid(await addBidder(), tractorId, 2000);
  await placeBid(await addBidder(), tractorId, 3000);

  await getCard(app, "1").getByText("US$2,050").waitFor();
});
