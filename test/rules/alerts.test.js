import { beforeEach, test } from "node:test";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from "firebase/firestore";
import { clients, seedDocuments } from "../support/rulesEnvironment.js";

const { guest, bidder, rival, dealer } = clients;
const ALERT_PATH = "alerts/existing";
const ALERT = {
  userId: "bidder",
  type: "outbid",
  readAt: null,
  delivery: "done",
};
const ownAlert = doc(bidder, ALERT_PATH);

beforeEach(() => seedDocuments({ [ALERT_PATH]: ALERT }));

test("a user can get their own alert", () => assertSucceeds(getDoc(ownAlert)));

test("nobody else can get a user's alert", async () => {
  for (const client of [guest, rival, dealer])
    await assertFails(getDoc(doc(client, ALERT_PATH)));
});

test("a user can mark their own alert read", () =>
  assertSucceeds(updateDoc(ownAlert, { readAt: new Date() })));

test("nobody else can mark a user's alert read", async () => {
  for (const client of [guest, rival, dealer])
    await assertFails(
      updateDoc(doc(client, ALERT_PATH), { readAt: new Date() }),
    );
});

test("an alert's readAt must be a timestamp", () =>
  assertFails(updateDoc(ownAlert, { readAt: true })));

test("a user cannot update another field of their alert", () =>
  assertFails(
    updateDoc(ownAlert, { readAt: new Date(), delivery: "pending" }),
  ));

test("a user cannot create or delete an alert", async () => {
  await assertFails(setDoc(doc(bidder, "alerts/new"), ALERT));
  await assertFails(deleteDoc(ownAlert));
});
