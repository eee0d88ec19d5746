import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { addLots, openAuction } from "../support/auctions.js";
import { openApp } from "../support/browser/fixture.js";
import {
  getCard,
  scrollLotList,
  scrollToLot,
} from "../support/browser/lotList.js";
import { waitUntil } from "../support/server.js";

const LOT_COUNT = 1000;
const MAX_MOUNTED_CARDS = 25;

await addLots(
  await openAuction(),
  range(1, LOT_COUNT + 1).map((lotNumber) => ({
    lotNumber: String(lotNumber),
  })),
);

/** Returns a live set of the Firestore listen targets that the page has open. */
const trackListenTargets = (page) => {
  const targetIds = new Set();
  page.on("request", (request) => {
    if (!request.url().includes("/Listen/channel")) return;
    for (const [name, value] of new URLSearchParams(request.postData() ?? "")) {
      if (!name.endsWith("__data__")) continue;
      const { addTarget, removeTarget } = JSON.parse(value);
      if (addTarget) targetIds.add(addTarget.targetId);
      else targetIds.delete(removeTarget);
    }
  });
  return targetIds;
};

test("scrolling 1,000 cards keeps mounted cards and listeners bounded", async () => {
  const app = await openApp();
  const targetIds = trackListenTargets(app.page);
  await app.pressButton("Farming, 1,000 lots");

  const scrollSteps = await scrollToLot(app, String(LOT_COUNT), 2500);

  const peakCardCount = Math.max(
    ...scrollSteps.map((lotNumbers) => lotNumbers.length),
  );
  assert.ok(
    peakCardCount <= MAX_MOUNTED_CARDS,
    `peakCardCount is ${peakCardCount}`,
  );
  await waitUntil(() =>
    assert.ok(
      targetIds.size > 0 && targetIds.size <= MAX_MOUNTED_CARDS,
      `listener count is ${targetIds.size}`,
    ),
  );
});

test("going back from a lot keeps the scroll offset", async () => {
  const app = await openApp({ path: "/lots?industry=farming" });
  await scrollToLot(app, "40", 300);
  await getCard(app, "38").hover();
  const expectedOffset = await scrollLotList(app, 0);

  await getCard(app, "38").click();
  await app.getByRole("heading", "Lot 38").waitFor();
  await app.pressButton("Back");

  await getCard(app, "38").waitFor();
  assert.equal(await scrollLotList(app, 0), expectedOffset);
});
