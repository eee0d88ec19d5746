import { beforeEach, test } from "node:test";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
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
  clients,
  seedDocuments,
} from "../support/rulesEnvironment.js";

const { guest, bidder, rival, dealer } = clients;
const MAX_BID_PATH = "maxBids/lot_1_bidder";
const MAX_BID = { lotId: "lot_1", userId: "bidder", amount: 5000 };

const listMaxBids = (client, field, value) =>
  getDocs(query(collection(client, "maxBids"), where(field, "==", value)));

beforeEach(() =>
  seedDocuments({
    "lots/lot_1": { dealerId: DEALER_ID },
    [MAX_BID_PATH]: MAX_BID,
  }),
);

test("a bidder can get and list their own maximums", async () => {
  await assertSucceeds(getDoc(doc(bidder, MAX_BID_PATH)));
  await assertSucceeds(listMaxBids(bidder, "userId", "bidder"));
});

test("a bidder can see that they have no maximum on a lot", () =>
  assertSucceeds(getDoc(doc(bidder, "maxBids/lot_2_bidder"))));

for (const [name, client] of Object.entries({ guest, rival, dealer })) {
  test(`a ${name} cannot get or list a bidder's maximum`, async () => {
    await assertFails(getDoc(doc(client, MAX_BID_PATH)));
    await assertFails(listMaxBids(client, "userId", "bidder"));
    await assertFails(listMaxBids(client, "lotId", "lot_1"));
  });
}

test("a rival cannot see that a bidder has no maximum on a lot", () =>
  assertFails(getDoc(doc(rival, "maxBids/lot_2_bidder"))));

test("a bidder cannot create, update or delete their own maximum", async () => {
  await assertFails(setDoc(doc(bidder, "maxBids/lot_2_bidder"), MAX_BID));
  await assertFails(updateDoc(doc(bidder, MAX_BID_PATH), { amount: 1 }));
  await assertFails(deleteDoc(doc(bidder, MAX_BID_PATH)));
});
