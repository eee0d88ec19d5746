import fs from "node:fs";
import path from "node:path";
import { after, beforeEach } from "node:test";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { mapValues } from "es-toolkit";
import { doc, setLogLevel, writeBatch } from "firebase/firestore";
import { HOST, ROOT, ports } from "../../dev/emulators/environment.js";

// Importing this module resets a separate emulator project to ACCOUNTS before each test.

const PROFILE = {
  firstName: "Sample",
  lastName: "User",
  email: "sample@example.com",
  phone: "+13085550142",
  country: "US",
  region: "NE",
  role: "bidder",
  dealerId: null,
  bidderVerified: false,
  suspendedAt: null,
  deletedAt: null,
};

export const DEALER_ID = "dealer-a";
export const OTHER_DEALER_ID = "dealer-b";
export const ALERT_PREFS = { outbid: true, endingSoon: false, won: true };

/** By user id: the `role` claim in the token, and how the user document differs from PROFILE. */
const ACCOUNTS = {
  bidder: { claim: "bidder" },
  rival: { claim: "bidder" },
  deletedBidder: { claim: "bidder", deletedAt: new Date() },
  dealer: { claim: "dealer", role: "dealer", dealerId: DEALER_ID },
  otherDealer: { claim: "dealer", role: "dealer", dealerId: OTHER_DEALER_ID },
  unlinkedDealer: { claim: "dealer" },
  demotedDealer: { claim: "dealer", dealerId: DEALER_ID },
  deletedDealer: {
    claim: "dealer",
    role: "dealer",
    dealerId: DEALER_ID,
    deletedAt: new Date(),
  },
};

// The SDK otherwise logs every denied write.
setLogLevel("silent");

const environment = await initializeTestEnvironment({
  projectId: "demo-hammerday-rules",
  firestore: {
    host: HOST,
    port: ports().firestore,
    rules: fs.readFileSync(path.join(ROOT, "firestore.rules"), "utf8"),
  },
});

/** A Firestore client for a guest, a login with no user document, and each user id in ACCOUNTS. */
export const clients = {
  guest: environment.unauthenticatedContext().firestore(),
  unregistered: environment.authenticatedContext("unregistered").firestore(),
  ...mapValues(ACCOUNTS, ({ claim }, userId) =>
    environment.authenticatedContext(userId, { role: claim }).firestore(),
  ),
};

/** Writes `documents`, an object of data by path, with the rules disabled. */
export const seedDocuments = (documents) =>
  environment.withSecurityRulesDisabled((context) => {
    const db = context.firestore();
    const batch = writeBatch(db);
    for (const [documentPath, data] of Object.entries(documents))
      batch.set(doc(db, documentPath), data);
    return batch.commit();
  });

beforeEach(async () => {
  await environment.clearFirestore();
  await seedDocuments(
    Object.fromEntries(
      Object.entries(ACCOUNTS).map(([userId, { claim, ...fields }]) => [
        `users/${userId}`,
        { ...PROFILE, ...fields },
      ]),
    ),
  );
});

after(() => environment.cleanup());
