import { test } from "node:test";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import {
  DEALER_ID,
  clients,
  seedDocuments,
} from "../support/rulesEnvironment.js";

const PUBLIC_COLLECTIONS = [
  "auctions",
  "lots",
  "media",
  "dealers",
  "bidEvents",
];
const SERVER_COLLECTIONS = [
  "lotSecrets",
  "bidLedger",
  "messageReceipts",
  "schedule",
  "unknownCollection",
];

/** Names the bidder and the dealer, to show that ownership grants nothing here. */
const OWNED_DATA = { userId: "bidder", dealerId: DEALER_ID, amount: 1000 };

const { guest, bidder, dealer } = clients;

for (const name of PUBLIC_COLLECTIONS) {
  test(`a guest can get and list ${name}`, async () => {
    await seedDocuments({ [`${name}/existing`]: OWNED_DATA });
    await assertSucceeds(getDoc(doc(guest, name, "existing")));
    await assertSucceeds(getDocs(collection(guest, name)));
  });
}

for (const name of SERVER_COLLECTIONS) {
  test(`no client can get or list ${name}`, async () => {
    await seedDocuments({ [`${name}/existing`]: OWNED_DATA });
    for (const client of [guest, bidder, dealer]) {
      await assertFails(getDoc(doc(client, name, "existing")));
      await assertFails(getDocs(collection(client, name)));
    }
  });
}

for (const name of [...PUBLIC_COLLECTIONS, ...SERVER_COLLECTIONS]) {
  test(`no client can create, update or delete ${name}`, async () => {
    await seedDocuments({ [`${name}/existing`]: OWNED_DATA });
    for (const client of [guest, bidder, dealer]) {
      await assertFails(setDoc(doc(client, name, "new"), OWNED_DATA));
      await assertFails(
        updateDoc(doc(client, name, "existing"), { amount: 1 }),
      );
      await assertFails(deleteDoc(doc(client, name, "existing")));
    }
  });
}
