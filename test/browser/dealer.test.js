import assert from "node:assert/strict";
import { test } from "node:test";
import { runOperator } from "../operator/commandLine.js";
import {
  addLots,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import { openApp } from "../support/browser/fixture.js";
import { getCard, waitForLotNumbers } from "../support/browser/lotList.js";
import { addBidder, addDealer, addDealerUser } from "../support/users.js";

const bidder = await addBidder();

/** Opens Dealer Lots for the dealer of lots 1 (one bid), 2 (no bids) and 3 (under reserve). */
const openDealerLots = async () => {
  const auction = await openAuction();
  const dealerId = await addDealer();
  const lotIds = await addLots(auction, [
    { dealerId, lotNumber: "1" },
    { dealerId, lotNumber: "2" },
    { dealerId, lotNumber: "3", reservePrice: 9000 },
    { dealerId: await addDealer(), lotNumber: "4" },
  ]);
  await placeBid(bidder, lotIds[0], 2000);
  await placeBid(bidder, lotIds[2], 2000);
  const user = await addDealerUser(dealerId);
  const app = await openApp({ user, path: "/dealer" });
  await waitForLotNumbers(app, ["1", "2", "3"]);
  return { app, auction, lotIds, user };
};

for (const [filterName, expectedLotNumber] of [
  ["No bids", "2"],
  ["Under reserve", "3"],
]) {
  test(`the "${filterName}" filter narrows Dealer Lots`, async () => {
    const { app } = await openDealerLots();

    await app.getByRole("radio", filterName).click();

    await waitForLotNumbers(app, [expectedLotNumber]);
  });
}

test("selecting another week excludes this week's lots", async () => {
  await openAuction();
  const { app } = await openDealerLots();

  await app.page
    .getByRole("radio", { name: /^\w{3} \d+$/ })
    .nth(1)
    .click();

  await app.waitForText("No lots here");
});

test("a lot's bid count updates without a refresh", async () => {
  const { app, lotIds } = await openDealerLots();
  await app.waitForText("0 bids");

  await placeBid(bidder, lotIds[1], 2000);

  await app.waitForTextRemoved("0 bids");
});

test("a sold lot shows its dealer the buyer's name and phone", async () => {
  const { app, auction } = await openDealerLots();
  await closeAuction(auction);

  await getCard(app, "1").click();

  await app.waitForTableRow("Buyer", "Sample Bidder");
  await app.waitForTableRow("Phone", "+1 308 555 0142");
});

test("link-dealer gives an open app Dealer Lots without a new sign-in", async () => {
  const user = await addBidder();
  await runOperator([
    "add-dealer",
    "linked-dealer",
    "--name",
    "Sample Equipment",
    "--phone",
    "308 555 0100",
  ]);
  await addLots(await openAuction(), [
    { dealerId: "linked-dealer", lotNumber: "1" },
  ]);
  const app = await openApp({ user });
  assert.equal(await app.getButton(/^Dealer Lots/).count(), 0);

  await runOperator(["link-dealer", user.email, "--dealer", "linked-dealer"]);

  await app.pressButton(/^Dealer Lots/);
  await getCard(app, "1").waitFor();
});

test("unlink-dealer removes Dealer Lots from an open app", async () => {
  const { app, user } = await openDealerLots();

  await runOperator(["unlink-dealer", user.email]);

  await app.waitForText("This account isn't linked to a dealer");
});
