import { beforeEach, test } from "node:test";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, getDoc, setDoc } from "firebase/firestore";
import { clients, seedDocuments } from "../support/rulesEnvironment.js";

const { guest, bidder, rival, dealer, deletedBidder } = clients;
const EXISTING_PATH = "watches/bidder_lot_1";
const MISSING_PATH = "watches/bidder_lot_2";

const buildWatch = (userId, lotId) => ({
  userId,
  lotId,
  createdAt: new Date(),
});

beforeEach(() =>
  seedDocuments({ [EXISTING_PATH]: buildWatch("bidder", "lot_1") }),
);

test("a user can create a watch", () =>
  assertSucceeds(
    setDoc(doc(bidder, MISSING_PATH), buildWatch("bidder", "lot_2")),
  ));

test("a user can overwrite their own watch", () =>
  assertSucceeds(
    setDoc(doc(bidder, EXISTING_PATH), buildWatch("bidder", "lot_1")),
  ));

for (const [state, path] of Object.entries({
  existing: EXISTING_PATH,
  missing: MISSING_PATH,
})) {
  test(`a user can get and delete their own ${state} watch`, async () => {
    await assertSucceeds(getDoc(doc(bidder, path)));
    await assertSucceeds(deleteDoc(doc(bidder, path)));
  });

  test(`nobody else can get or delete a user's ${state} watch`, async () => {
    for (const client of [guest, rival, dealer]) {
      await assertFails(getDoc(doc(client, path)));
      await assertFails(deleteDoc(doc(client, path)));
    }
  });
}

test("nobody else can create a watch for a user", async () => {
  for (const client of [guest, rival])
    await assertFails(
      setDoc(doc(client, MISSING_PATH), buildWatch("bidder", "lot_2")),
    );
});

test("a rival cannot overwrite a user's watch with their own", () =>
  assertFails(setDoc(doc(rival, EXISTING_PATH), buildWatch("rival", "lot_1"))));

test("a deleted user cannot create a watch", () =>
  assertFails(
    setDoc(
      doc(deletedBidder, "watches/deletedBidder_lot_1"),
      buildWatch("deletedBidder", "lot_1"),
    ),
  ));

const INVALID_WATCHES = {
  "a lotId that differs from its id": buildWatch("bidder", "lot_3"),
  "an extra field": { ...buildWatch("bidder", "lot_2"), note: "x" },
  "no createdAt": { userId: "bidder", lotId: "lot_2" },
  "a numeric createdAt": { userId: "bidder", lotId: "lot_2", createdAt: 1 },
};

for (const [description, watch] of Object.entries(INVALID_WATCHES)) {
  test(`a watch with ${description} is denied`, () =>
    assertFails(setDoc(doc(bidder, MISSING_PATH), watch)));
}

test("a watch with an empty lotId is denied", () =>
  assertFails(
    setDoc(doc(bidder, "watches/bidder_"), buildWatch("bidder", "")),
  ));
