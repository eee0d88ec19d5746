import { beforeEach, test } from "node:test";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from "firebase/firestore";
import {
  ALERT_PREFS,
  clients,
  seedDocuments,
} from "../support/rulesEnvironment.js";

const { guest, bidder, rival, dealer, deletedBidder } = clients;
const EXISTING_PATH = "pushTokens/existing";
const PUSH_TOKEN = {
  userId: "bidder",
  token: "token-1",
  platform: "ios",
  prefs: ALERT_PREFS,
};

const createToken = (client, fields) =>
  setDoc(doc(client, "pushTokens/new"), { ...PUSH_TOKEN, ...fields });

beforeEach(() => seedDocuments({ [EXISTING_PATH]: PUSH_TOKEN }));

test("a user can create a push token", () =>
  assertSucceeds(createToken(bidder)));

test("a user can get, update and delete their own push token", async () => {
  const tokenRef = doc(bidder, EXISTING_PATH);
  await assertSucceeds(getDoc(tokenRef));
  await assertSucceeds(updateDoc(tokenRef, { "prefs.won": false }));
  await assertSucceeds(deleteDoc(tokenRef));
});

test("nobody else can get, update or delete a user's push token", async () => {
  for (const client of [guest, rival, dealer]) {
    const tokenRef = doc(client, EXISTING_PATH);
    await assertFails(getDoc(tokenRef));
    await assertFails(updateDoc(tokenRef, { "prefs.won": false }));
    await assertFails(deleteDoc(tokenRef));
  }
});

test("nobody else can create a push token for a user", async () => {
  for (const client of [guest, rival]) await assertFails(createToken(client));
});

test("a push token cannot change owner", async () => {
  for (const client of [bidder, rival])
    await assertFails(
      updateDoc(doc(client, EXISTING_PATH), { userId: "rival" }),
    );
});

test("a deleted user cannot create a push token", () =>
  assertFails(createToken(deletedBidder, { userId: "deletedBidder" })));

const INVALID_FIELDS = {
  "an empty token": { token: "" },
  "an overlong token": { token: "x".repeat(1025) },
  "a numeric platform": { platform: 1 },
  "incomplete prefs": { prefs: { outbid: true } },
  "an extra field": { deviceName: "x" },
};

for (const [description, fields] of Object.entries(INVALID_FIELDS)) {
  test(`a push token with ${description} is denied`, () =>
    assertFails(createToken(bidder, fields)));
}
