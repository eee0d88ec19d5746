import assert from "node:assert/strict";
import { test } from "node:test";
import { omit, pick } from "es-toolkit";
import { TERMS_VERSION } from "../../functions/auction/forms.js";
import { startLoggedInstance } from "../support/loggedInstance.js";
import { auth, callFunction, readByPath } from "../support/server.js";
import {
  PROFILE,
  addDealer,
  addDealerUser,
  addLogin,
} from "../support/users.js";

const { port } = await startLoggedInstance();

const completeRegistration = (user, fields) =>
  callFunction(
    "completeRegistration",
    { ...PROFILE, acceptedTerms: true, ...fields },
    { user, port },
  );

const readUser = ({ id }) => readByPath(`users/${id}`);
const readClaims = async ({ id }) => (await auth.getUser(id)).customClaims;

test("registration stores an unverified bidder with every alert enabled", async () => {
  const user = await addLogin();
  await completeRegistration(user);
  assert.deepEqual(
    omit(await readUser(user), [
      "createdAt",
      "termsAcceptedAt",
      "termsVersion",
    ]),
    {
      ...PROFILE,
      id: user.id,
      authId: user.id,
      email: user.email,
      role: "bidder",
      dealerId: null,
      bidderVerified: false,
      alertPrefs: { outbid: true, endingSoon: true, won: true },
      suspendedAt: null,
      deletedAt: null,
    },
  );
});

test("registration sets the bidder role claim", async () => {
  const user = await addLogin();
  await completeRegistration(user);
  assert.deepEqual(await readClaims(user), { role: "bidder" });
});

test("registration records the accepted terms version and the server time", async () => {
  const user = await addLogin();
  const { serverTime: startTime } = await callFunction(
    "getServerTime",
    {},
    { port },
  );
  const { serverTime: endTime } = await completeRegistration(user);
  const { termsVersion, termsAcceptedAt } = await readUser(user);
  assert.equal(termsVersion, TERMS_VERSION);
  assert.ok(startTime <= termsAcceptedAt && termsAcceptedAt <= endTime);
});

test("registration ignores server-owned fields in the request", async () => {
  const user = await addLogin();
  const requested = {
    role: "dealer",
    dealerId: "any",
    bidderVerified: true,
    email: "other@example.com",
  };
  await completeRegistration(user, requested);
  assert.deepEqual(pick(await readUser(user), Object.keys(requested)), {
    role: "bidder",
    dealerId: null,
    bidderVerified: false,
    email: user.email,
  });
});

test("names keep their accents and apostrophes, and phone and place are normalised", async () => {
  const user = await addLogin();
  await completeRegistration(user, {
    firstName: " José María ",
    lastName: "O’Brien-Núñez",
    phone: "(81) 1234-5678",
    country: "México",
    region: "nuevo leon",
  });
  assert.deepEqual(pick(await readUser(user), Object.keys(PROFILE)), {
    firstName: "José María",
    lastName: "O’Brien-Núñez",
    phone: "+528112345678",
    country: "MX",
    region: "Nuevo León",
  });
});

test("a registration interrupted between the claim and the document resumes", async () => {
  const user = await addLogin();
  await auth.setCustomUserClaims(user.id, { role: "bidder" });
  await completeRegistration(user);
  assert.equal((await readUser(user)).role, "bidder");
});

test("concurrent registrations both succeed", async () => {
  const user = await addLogin();
  await Promise.all([completeRegistration(user), completeRegistration(user)]);
  assert.equal((await readUser(user)).firstName, PROFILE.firstName);
});

test("a repeated registration changes neither the document nor the claim", async () => {
  const user = await addDealerUser(await addDealer());
  const expected = await readUser(user);
  await completeRegistration(user, { firstName: "Changed" });
  assert.deepEqual(await readUser(user), expected);
  assert.deepEqual(await readClaims(user), { role: "dealer" });
});

test("a refused registration names its field and stores nothing", async () => {
  const user = await addLogin();
  const error = await completeRegistration(user, {
    acceptedTerms: false,
  }).catch((refusal) => refusal);
  assert.equal(error.message, "Agree to the bidding terms to register");
  assert.deepEqual(pick(error.details, ["reason", "field"]), {
    reason: "invalid",
    field: "acceptedTerms",
  });
  assert.equal(await readUser(user), null);
  assert.equal(await readClaims(user), undefined);
});

test("a guest cannot complete a registration", () =>
  assert.rejects(completeRegistration(null), { reason: "signed-out" }));
