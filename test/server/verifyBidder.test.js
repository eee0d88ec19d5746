import assert from "node:assert/strict";
import { test } from "node:test";
import { startLoggedInstance } from "../support/loggedInstance.js";
import { findPathsContaining } from "../support/scanStoredData.js";
import { callFunction, readByPath, waitUntil } from "../support/server.js";
import { CARD, addBidder, addLogin } from "../support/users.js";

const CARD_CHECK_LIMIT = 20;
const EXPIRED_CARD = { ...CARD, expiry: "01/20" };
const CARD_FRAGMENTS = ["4242 4242", "4242424242"];

const { port, logLines } = await startLoggedInstance();

const addUnverifiedBidder = () => addBidder({ verified: false, port });
const verifyBidder = (user, card) =>
  callFunction("verifyBidder", card, { user, port });
const readUser = ({ id }) => readByPath(`users/${id}`);

const checkExpiredAndValidCard = async () => {
  const user = await addUnverifiedBidder();
  await assert.rejects(verifyBidder(user, EXPIRED_CARD), { reason: "invalid" });
  await verifyBidder(user, CARD);
};

test("a valid card changes only bidderVerified", async () => {
  const user = await addUnverifiedBidder();
  const unverifiedUser = await readUser(user);
  await verifyBidder(user, CARD);
  assert.deepEqual(await readUser(user), {
    ...unverifiedUser,
    bidderVerified: true,
  });
});

test("an invalid card is refused with its field and verifies nobody", async () => {
  const user = await addUnverifiedBidder();
  const error = await verifyBidder(user, EXPIRED_CARD).catch(
    (refusal) => refusal,
  );
  assert.equal(error.message, "Enter a future expiry as MM/YY");
  assert.equal(error.details.field, "expiry");
  assert.equal((await readUser(user)).bidderVerified, false);
});

test("the card number is never stored", async () => {
  await checkExpiredAndValidCard();
  assert.deepEqual(await findPathsContaining(CARD_FRAGMENTS), []);
});

test("the card number is never logged", async () => {
  const initialLineCount = logLines.length;
  await checkExpiredAndValidCard();
  // The SDK logs one line per request, so the line of this fourth request follows all card output.
  await callFunction("getServerTime", {}, { port });
  await waitUntil(() => assert.ok(logLines.length >= initialLineCount + 4));

  const leakingLines = logLines.filter((line) =>
    CARD_FRAGMENTS.some((fragment) => line.includes(fragment)),
  );
  assert.deepEqual(leakingLines, []);
});

test("a guest cannot verify a card", () =>
  assert.rejects(verifyBidder(null, CARD), { reason: "signed-out" }));

test("an unregistered login cannot verify a card", async () => {
  await assert.rejects(verifyBidder(await addLogin(), CARD), {
    reason: "unregistered",
  });
});

test("card checks past the rate limit are refused, for that user only", async () => {
  const user = await addUnverifiedBidder();
  for (let count = 0; count < CARD_CHECK_LIMIT; count++)
    await assert.rejects(verifyBidder(user, EXPIRED_CARD), {
      reason: "invalid",
    });

  await assert.rejects(verifyBidder(user, CARD), {
    reason: "too-many",
    message: "Too many card checks. Try again in ten minutes",
  });
  await assert.doesNotReject(verifyBidder(await addUnverifiedBidder(), CARD));
});
