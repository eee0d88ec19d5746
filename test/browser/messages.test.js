import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { addLot, openAuction } from "../support/auctions.js";
import { openApp, openLotDetail } from "../support/browser/fixture.js";
import { addConversationParties, sendMessage } from "../support/messaging.js";
import { waitUntil } from "../support/server.js";
import { addBidder, addDealer } from "../support/users.js";

const auction = await openAuction();

/** Creates a thread in which a new bidder has sent each of `bodies` to a new dealer. */
const createThread = async (bodies) => {
  const { bidder, dealerUser, lotId } = await addConversationParties(auction);
  for (const body of bodies) await sendMessage(bidder, { lotId, body });
  return {
    bidder,
    dealer: dealerUser,
    path: `/messages/${lotId}/${bidder.id}`,
  };
};

test("the dealer's reply appears in the bidder's open thread", async () => {
  const { bidder, dealer, path } = await createThread(["Does it start cold?"]);
  const bidderApp = await openApp({ user: bidder, path });
  const dealerApp = await openApp({ user: dealer, path: "/messages" });

  await dealerApp.pressButton(/Does it start cold\?/);
  await dealerApp.fillField("Message", "Yes, <b>first</b> turn.");
  await dealerApp.pressButton("Send");

  await bidderApp.waitForText("Yes, <b>first</b> turn.");
});

test("opening a thread clears its unread count from the tab", async () => {
  const { dealer } = await createThread(["First", "Second"]);
  const app = await openApp({ user: dealer });

  await app.getByRole("tab", "Messages, 2 unread").click();
  await app.pressButton(/Second, 2 new$/);
  await app.waitForText("First");
  await app.pressButton("Back");

  await app.getByRole("tab", "Messages").waitFor();
});

test('a message changes from "Sent" to "Read" when the dealer opens it', async () => {
  const { bidder, dealer, path } = await createThread(["Hello"]);
  const bidderApp = await openApp({ user: bidder, path });
  await bidderApp.waitForText(/· Sent$/);

  await openApp({ user: dealer, path });

  await bidderApp.waitForText(/· Read$/);
});

test("scrolling up loads older messages", async () => {
  const { bidder, path } = await createThread(
    range(1, 36).map((index) => `Message ${index}`),
  );
  const app = await openApp({ user: bidder, path });
  await app.waitForText("Message 35");
  assert.equal(await app.getText("Message 1").count(), 0);

  await waitUntil(async () => {
    await app
      .getByTestId("conversation")
      .evaluate((list) => (list.scrollTop += 500));
    assert.equal(await app.getText("Message 1").count(), 1);
  });
});

test("a message over 2,000 characters shows the limit and disables Send", async () => {
  const { bidder, path } = await createThread([]);
  const app = await openApp({ user: bidder, path });

  await app.fillField("Message", "x".repeat(2001));

  await app.waitForText("A message holds at most 2,000 characters");
  assert.equal(await app.getButton("Send").isDisabled(), true);
});

test("another bidder cannot open a thread from its link", async () => {
  const { path } = await createThread(["Hello"]);

  const app = await openApp({ user: await addBidder(), path });

  await app.waitForText("This conversation is private");
});

test("a guest is asked to sign in before messaging", async () => {
  const app = await openLotDetail(
    await addLot(auction, { dealerId: await addDealer() }),
  );

  await app.pressButton("Message seller");

  await app.waitForText("Sign in to message the seller");
});

test('a dealer with messaging disabled has no "Message seller" action', async () => {
  const app = await openLotDetail(
    await addLot(auction, {
      dealerId: await addDealer({ messagingEnabled: false }),
    }),
  );

  await app.waitForTableRow("Seller", "Sample Equipment");

  assert.equal(await app.getButton("Message seller").count(), 0);
});
