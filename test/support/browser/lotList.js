import assert from "node:assert/strict";
import { waitUntil } from "../server.js";

export const getCard = (app, lotNumber) =>
  app.getButton(new RegExp(`^Lot ${lotNumber} `));

export const getWatchStar = (app, lotNumber) =>
  app.getByRole("checkbox", `Watch lot ${lotNumber}`);

/** Returns the lot numbers of the mounted cards in visual order, which differs from DOM order after recycling. */
export const getMountedLotNumbers = async (app) => {
  const cards = await app.getByTestId("lot-card").evaluateAll((elements) =>
    elements.map((element) => ({
      text: element.innerText,
      y: element.getBoundingClientRect().y,
    })),
  );
  return cards
    .sort((a, b) => a.y - b.y)
    .map(({ text }) => /lot (\S+)/i.exec(text)[1]);
};

export const waitForLotNumbers = (app, expectedLotNumbers) =>
  waitUntil(async () =>
    assert.deepEqual(await getMountedLotNumbers(app), expectedLotNumbers),
  );

/** Scrolls the lot list down by `distance` pixels, and returns its new scroll offset. */
export const scrollLotList = (app, distance) =>
  app.getByTestId("lot-list").evaluate(async (list, pixels) => {
    list.scrollTop += pixels;
    await new Promise((resolve) =>
      requestAnimationFrame(() => requestAnimationFrame(resolve)),
    );
    return list.scrollTop;
  }, distance);

/** Scrolls until the card of `lastLotNumber` mounts. Returns the mounted lot numbers at each step. */
export const scrollToLot = async (app, lastLotNumber, stepPixels) => {
  const steps = [];
  await waitUntil(async () => {
    steps.push(await getMountedLotNumbers(app));
    await scrollLotList(app, stepPixels);
    assert.ok(
      steps.at(-1).includes(lastLotNumber),
      `lot ${lastLotNumber} is not mounted`,
    );
  }, 240_000);
  return steps;
};

export const swipeLeft = async ({ page }, locator) => {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * 0.85, y + height * 0.55);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.1, y + height * 0.55, { steps: 12 });
  await page.mouse.up();
};
