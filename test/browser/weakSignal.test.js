import assert from "node:assert/strict";
import { test } from "node:test";
import { threadIdOf } from "../../functions/auction/threads.js";
import { addLot, openAuction } from "../support/auctions.js";
import { enterMaxBid } from "../support/browser/bidSheet.js";
import { openLotDetail } from "../support/browser/fixture.js";
import {
  disconnectOnRequest,
  dropRequests,
  dropResponses,
  restoreNetwork,
} from "../support/browser/network.js";
import { readMessages } from "../support/messaging.js";
import { callFunction, db, readByPath, waitUntil } from "../support/server.js";
import { addBidder, addDealer } from "../support/users.js";

const FIRESTORE_COMMIT_URL = /documents:commit/;
const UNCONFIRMED_WRITE =
  "No answer from Hammerday. What was saved will show once your signal is back";

/** Faults in which the request never reaches the server. */
const LOST_REQUEST_FAULTS = {
  "a dropped request": dropRequests,
  "a network cut": disconnectOnRequest,
};

const auction = await openAuction();
const dealerId = await addDealer();
const user = await addBidder();

const openNewLot = async () => {
  const lotId = await addLot(auction, { dealerId });
  return { lotId, app: await openLotDetail(lotId, { user }) };
};

const openConfirmStep = async () => {
  const { app, lotId } = await openNewLot();
  await enterMaxBid(app, "2000");
  return { app, lotId };
};

const openComposer = async () => {
  const { app, lotId } = await openNewLot();
  await app.pressButton("Message seller");
  await app.fillField("Message", "Any leaks?");
  return { app, lotId };
};

const readBidCount = async (lotId) =>
  (await readByPath(`lots/${lotId}`)).bidCount;
const readWatch = (lotId) => readByPath(`watches/${user.id}_${lotId}`);
const readMessageCount = async (lotId) =>
  (await readMessages(threadIdOf(lotId, user.id))).length;

for (const [faultName, injectFault] of Object.entries(LOST_REQUEST_FAULTS)) {
  test(`after ${faultName}, a bid is reported as not placed and can never count`, async () => {
    const { app, lotId } = await openConfirmStep();
    await injectFault(app, "**/placeBid");
    const requestFailure = app.page.waitForEvent("requestfailed", (request) =>
      request.url().endsWith("/placeBid"),
    );

    await app.pressButton("Confirm max bid");
    const { data: lostBid } = (await requestFailure).postDataJSON();
    await restoreNetwork(app);

    await app.waitForText("Your bid was not placed");
    await assert.rejects(callFunction("placeBid", lostBid, { user }), {
      reason: "cancelled",
    });
    assert.equal(await readBidCount(lotId), 0);
  });

  test(`after ${faultName}, a watch is not queued`, async () => {
    const { app, lotId } = await openNewLot();
    await injectFault(app, FIRESTORE_COMMIT_URL);

    await app.getByRole("checkbox", /^Watch lot/).click();
    await app.waitForText(UNCONFIRMED_WRITE);
    await restoreNetwork(app);
    // A later round trip gives a queued write time to be sent.
    await db.doc(`lots/${lotId}`).update({ description: "Reconnected" });
    await app.waitForText("Reconnected");

    assert.equal(await readWatch(lotId), null);
    assert.equal(
      await app.getByRole("checkbox", /^Watch lot/).isChecked(),
      false,
    );
  });

  test(`after ${faultName}, a message keeps its text and a retry sends it once`, async () => {
    const { app, lotId } = await openComposer();
    await injectFault(app, "**/sendMessage");
    const requestFailure = app.page.waitForEvent("requestfailed", (request) =>
      request.url().endsWith("/sendMessage"),
    );
    await app.pressButton("Send");
    await requestFailure;
    await restoreNetwork(app);
    await app.waitForText("Not sent. Tap Send to try again");
    assert.equal(await readMessageCount(lotId), 0);

    await app.pressButton("Send");

    await app.getByTestId("bubble").getByText("Any leaks?").waitFor();
    assert.equal(await readMessageCount(lotId), 1);
  });
}

test("after a dropped response, a bid is reported as placed and counts once", async () => {
  const { app, lotId } = await openConfirmStep();
  await dropResponses(app, "**/placeBid");

  await app.pressButton("Confirm max bid");

  await app.waitForText("You're the high bidder");
  assert.equal(await readBidCount(lotId), 1);
});

test('"Checking your bid" ends in the true result after a restart', async () => {
  const { app, lotId } = await openConfirmStep();
  await dropResponses(app, "**/placeBid");
  await dropRequests(app, "**/resolveBid");
  const resolveRequest = app.page.waitForRequest("**/resolveBid");
  await app.pressButton("Confirm max bid");
  await resolveRequest;
  await app.waitForText("Checking your bid");

  await app.openPath("/");
  await app.waitForText("Checking your bid");
  await restoreNetwork(app);

  await app.waitForText("You're the high bidder");
  assert.equal(await readBidCount(lotId), 1);
});

test("after a dropped response, a saved watch shows as watched", async () => {
  const { app, lotId } = await openNewLot();
  await dropResponses(app, FIRESTORE_COMMIT_URL);

  await app.getByRole("checkbox", /^Watch lot/).click();

  await app.waitForText(UNCONFIRMED_WRITE);
  await app.page
    .getByRole("checkbox", { name: /^Watch lot/, checked: true })
    .waitFor();
  assert.ok(await readWatch(lotId));
});

test("after a dropped response, a message is sent once and leaves the composer", async () => {
  const { app, lotId } = await openComposer();
  await dropResponses(app, "**/sendMessage");

  await app.pressButton("Send");

  await waitUntil(async () =>
    assert.equal(await app.getField("Message").inputValue(), ""),
  );
  assert.equal(await readMessageCount(lotId), 1);
});
