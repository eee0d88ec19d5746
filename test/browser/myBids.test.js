import { test } from "node:test";
import { range } from "es-toolkit";
import {
  addLots,
  closeAuction,
  openAuction,
  placeBid,
} from "../support/auctions.js";
import { openApp } from "../support/browser/fixture.js";
import {
  getCard,
  scrollToLot,
  waitForLotNumbers,
} from "../support/browser/lotList.js";
import { runScheduleJobs, withdrawLot } from "../support/bidding.js";
import { addBidder, addDealer } from "../support/users.js";

const rival = await addBidder();

/** Opens My Bids for a user who leads lots 1 (USD) and 2 (CAD) and is outbid on lot 3. */
const openMyBids = async () => {
  const auction = await openAuction();
  const user = await addBidder();
  const lotIds = await addLots(auction, [
    { lotNumber: "1", dealerId: await addDealer() },
    { lotNumber: "2", currency: "CAD" },
    { lotNumber: "3" },
  ]);
  for (const lotId of lotIds) await placeBid(user, lotId, 2000);
  await placeBid(rival, lotIds[2], 2050);
  const app = await openApp({ user, path: "/bids" });
  await getCard(app, "1").waitFor();
  return { app, auction, lotIds };
};

const waitForCardText = (app, lotNumber, text) =>
  app
    .getByTestId("lot-card")
    .filter({ has: getCard(app, lotNumber) })
    .getByText(text, { exact: true })
    .first()
    .waitFor();

test('a user with no bids sees "You haven\'t bid yet"', async () => {
  const app = await openApp({ user: await addBidder(), path: "/bids" });

  await app.waitForText("You haven't bid yet");
});

test("Current lists outbid lots first, with the status and the user's max", async () => {
  const { app } = await openMyBids();

  await waitForLotNumbers(app, ["3", "1", "2"]);
  await waitForCardText(app, "3", "Outbid");
  await waitForCardText(app, "1", "High bidder");
  await waitForCardText(app, "1", "Your max US$2,000");
});

test("the exposure panel totals leading lots by currency", async () => {
  const { app } = await openMyBids();

  await app.waitForText("Leading 1 lotUS$1,000At your maximumsUS$2,000");
  await app.waitForText("Leading 1 lotCA$1,000At your maximumsCA$2,000");
});

test("retaking the lead from a row clears the tab's outbid count", async () => {
  const { app } = await openMyBids();
  await app.getByRole("tab", "My Bids, 1 outbid").waitFor();

  await app.pressButton("Bid again on lot 3");
  await app.pressButton("Bid next amount");
  await app.pressButton("Confirm bid");
  await app.pressButton("Done");

  await app.getByRole("tab", "My Bids").waitFor();
});

test("at the close, lots move from Current to Previous as Won or Lost", async () => {
  const { app, auction } = await openMyBids();

  await closeAuction(auction);

  await app.waitForText("No bids on open lots");
  await app.openTab("Previous");
  await waitForCardText(app, "1", "Won");
  await waitForCardText(app, "3", "Lost");
});

test("a withdrawn lot moves from Current to Previous as Withdrawn", async () => {
  const { app, lotIds } = await openMyBids();

  await withdrawLot(lotIds[0]);
  await runScheduleJobs();

  await waitForLotNumbers(app, ["3", "2"]);
  await app.openTab("Previous");
  await waitForCardText(app, "1", "Withdrawn");
});

test("a won lot shows the amount due with no fee and the seller's phone", async () => {
  const { app, auction } = await openMyBids();
  await getCard(app, "1").click();

  await closeAuction(auction);

  await app.waitForText("You won this lot");
  await app.waitForTableRow("Amount due", "US$1,000");
  await app.getButton("Call the seller").waitFor();
});

test("Previous loads a second page on scroll", async () => {
  const auction = await openAuction();
  const user = await addBidder();
  const lotIds = await addLots(
    auction,
    range(101, 131).map((lotNumber) => ({ lotNumber: String(lotNumber) })),
  );
  for (const lotId of lotIds) await placeBid(user, lotId, 2000);
  await closeAuction(auction);
  const app = await openApp({ user, path: "/bids" });

  await app.openTab("Previous");
  await scrollToLot(app, "130", 500);

  await waitForCardText(app, "130", "Won");
});
