import { randomUUID } from "node:crypto";
import { signIn } from "../../dev/emulators/call.js";
import { auth, callFunction, db } from "./server.js";

export const PASSWORD = "test-password";

export const PROFILE = {
  firstName: "Sample",
  lastName: "Bidder",
  phone: "+13085550142",
  country: "US",
  region: "NE",
};

export const CARD = {
  cardNumber: "4242 4242 4242 4242",
  expiry: `12/${(new Date().getFullYear() + 9) % 100}`,
  securityCode: "123",
};

export const createEmail = () => `sample-${randomUUID()}@example.com`;

/** A login that has not completed its registration. */
export const addLogin = () =>
  signIn({ email: createEmail(), password: PASSWORD }, { signUp: true });

/** A registered bidder, `{ id, email, idToken }`, verified unless told otherwise. */
export const addBidder = async ({ verified = true, port, ...profile } = {}) => {
  const user = await addLogin();
  await callFunction(
    "completeRegistration",
    { ...PROFILE, ...profile, acceptedTerms: true },
    { user, port },
  );
  if (verified) await callFunction("verifyBidder", CARD, { user, port });
  return signIn({ email: user.email, password: PASSWORD });
};

/** A dealer record. Returns its id. */
export const addDealer = async (fields) => {
  const dealer = db.collection("dealers").doc();
  await dealer.set({
    name: "Sample Equipment",
    phone: "+13085550100",
    messagingEnabled: true,
    ...fields,
  });
  return dealer.id;
};

/** An account that belongs to a dealer. */
export const addDealerUser = async (dealerId) => {
  const user = await addBidder({ lastName: "Dealer" });
  await auth.setCustomUserClaims(user.id, { role: "dealer" });
  await db.doc(`users/${user.id}`).update({ role: "dealer", dealerId });
  return signIn({ email: user.email, password: PASSWORD });
};
