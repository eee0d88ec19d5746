import { test } from "node:test";
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import {
  MAX_NAME_LENGTH,
  profileSchema,
} from "../../functions/auction/forms.js";
import {
  ALERT_PREFS,
  DEALER_ID,
  clients,
} from "../support/rulesEnvironment.js";

const { guest, bidder, rival, dealer, deletedBidder, unregistered } = clients;
const ownProfile = doc(bidder, "users/bidder");

const VALID_PROFILE = profileSchema.parse({
  firstName: "José",
  lastName: "O'Brien-Núñez",
  phone: "81 1234 5678",
  country: "MX",
  region: "Nuevo León",
});

test("a user can get their own document", () =>
  assertSucceeds(getDoc(ownProfile)));

test("an unregistered login can see that its document is missing", () =>
  assertSucceeds(getDoc(doc(unregistered, "users/unregistered"))));

test("nobody else can get a user's document", async () => {
  for (const client of [guest, rival, dealer])
    await assertFails(getDoc(doc(client, "users/bidder")));
});

test("no client can list users", async () => {
  for (const client of [guest, bidder, dealer])
    await assertFails(getDocs(collection(client, "users")));
});

test("a user can save the output of the profile form", () =>
  assertSucceeds(updateDoc(ownProfile, VALID_PROFILE)));

test("a user can save the longest name that the form accepts", () =>
  assertSucceeds(
    updateDoc(ownProfile, { lastName: "é".repeat(MAX_NAME_LENGTH) }),
  ));

test("a user can save their alert toggles", () =>
  assertSucceeds(updateDoc(ownProfile, { alertPrefs: ALERT_PREFS })));

test("nobody else can update a user's profile", async () => {
  for (const client of [guest, rival, dealer])
    await assertFails(updateDoc(doc(client, "users/bidder"), VALID_PROFILE));
});

test("a deleted user cannot update their profile", () =>
  assertFails(
    updateDoc(doc(deletedBidder, "users/deletedBidder"), VALID_PROFILE),
  ));

test("a login cannot create its own document", () =>
  assertFails(setDoc(doc(unregistered, "users/unregistered"), VALID_PROFILE)));

test("a user cannot delete their own document", () =>
  assertFails(deleteDoc(ownProfile)));

const SERVER_FIELDS = {
  role: "dealer",
  dealerId: DEALER_ID,
  bidderVerified: true,
  email: "other@example.com",
  termsVersion: "2000-01",
  suspendedAt: deleteField(),
  deletedAt: new Date(),
};

for (const [field, value] of Object.entries(SERVER_FIELDS)) {
  test(`a user cannot write ${field}`, () =>
    assertFails(updateDoc(ownProfile, { ...VALID_PROFILE, [field]: value })));
}

const INVALID_UPDATES = {
  "a blank firstName": { firstName: "  " },
  "a missing lastName": { lastName: deleteField() },
  "an overlong lastName": { lastName: "x".repeat(MAX_NAME_LENGTH + 1) },
  "a numeric phone": { phone: 3085550142 },
  "an unsupported country": { country: "FR" },
  "an empty region": { region: "" },
  "a missing toggle": { alertPrefs: { outbid: true } },
  "an unknown toggle": { alertPrefs: { ...ALERT_PREFS, news: true } },
  "a non-boolean toggle": { alertPrefs: { ...ALERT_PREFS, won: "yes" } },
};

for (const [description, update] of Object.entries(INVALID_UPDATES)) {
  test(`a profile with ${description} is denied`, () =>
    assertFails(updateDoc(ownProfile, update)));
}
