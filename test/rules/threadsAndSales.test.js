import { beforeEach, test } from "node:test";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import {
  DEALER_ID,
  OTHER_DEALER_ID,
  clients,
  seedDocuments,
} from "../support/rulesEnvironment.js";

const { bidder, rival, dealer } = clients;
const PARTIES = { bidderId: "bidder", dealerId: DEALER_ID };
const MESSAGES_PATH = "threads/lot_1_bidder/messages";
const DOCUMENTS = {
  "threads/lot_1_bidder": PARTIES,
  [`${MESSAGES_PATH}/first`]: { senderId: "bidder", body: "Any leaks?" },
  "sales/lot_1": { ...PARTIES, amount: 5000 },
};

const assertReadsAllowed = async (client) => {
  for (const path of Object.keys(DOCUMENTS))
    await assertSucceeds(getDoc(doc(client, path)));
  await assertSucceeds(getDocs(collection(client, MESSAGES_PATH)));
};

const assertReadsDenied = async (client) => {
  for (const path of Object.keys(DOCUMENTS))
    await assertFails(getDoc(doc(client, path)));
  await assertFails(getDocs(collection(client, MESSAGES_PATH)));
  for (const name of ["threads", "sales"]) {
    for (const [field, id] of Object.entries(PARTIES))
      await assertFails(
        getDocs(query(collection(client, name), where(field, "==", id))),
      );
  }
};

beforeEach(() => seedDocuments(DOCUMENTS));

for (const name of ["bidder", "dealer"]) {
  test(`${name} can read their thread, its messages and their sale`, () =>
    assertReadsAllowed(clients[name]));
}

for (const name of [
  "guest",
  "unregistered",
  "rival",
  "otherDealer",
  "unlinkedDealer",
  "demotedDealer",
  "deletedDealer",
]) {
  test(`${name} cannot read the thread, its messages or the sale`, () =>
    assertReadsDenied(clients[name]));
}

test("moving a dealer user ends their access without a new token", async () => {
  await assertReadsAllowed(dealer);
  await seedDocuments({
    "users/dealer": { role: "dealer", dealerId: OTHER_DEALER_ID },
  });
  await assertReadsDenied(dealer);
});

test("deleting a bidder ends their access without a new token", async () => {
  await assertReadsAllowed(bidder);
  await seedDocuments({ "users/bidder": { deletedAt: new Date() } });
  await assertReadsDenied(bidder);
});

test("a bidder can see that their thread does not exist yet", () =>
  assertSucceeds(getDoc(doc(bidder, "threads/lot_2_bidder"))));

test("a rival cannot see that a bidder's thread does not exist", () =>
  assertFails(getDoc(doc(rival, "threads/lot_2_bidder"))));

test("no client can query messages across threads", async () => {
  for (const client of [bidder, dealer])
    await assertFails(getDocs(collectionGroup(client, "messages")));
});

for (const [path, data] of Object.entries(DOCUMENTS)) {
  test(`neither party can create, update or delete ${path}`, async () => {
    for (const client of [bidder, dealer]) {
      const existingRef = doc(client, path);
      await assertFails(setDoc(doc(existingRef.parent, "lot_2_bidder"), data));
      await assertFails(updateDoc(existingRef, { readAt: new Date() }));
      await assertFails(deleteDoc(existingRef));
    }
  });
}
