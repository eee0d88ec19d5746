import { Timestamp } from "firebase-admin/firestore";
import { TERMS_VERSION } from "../auction/forms.js";
import { activeUser } from "./activeUser.js";

/** Makes the user's document and role claim. A repeat changes nothing. */
export const completeRegistration = async (
  { db, auth, clock },
  { userId, token, input },
) => {
  const { acceptedTerms, ...profile } = input;
  const ref = db.doc(`users/${userId}`);
  await db.runTransaction(async (transaction) => {
    const existing = await transaction.get(ref);
    if (existing.exists) return activeUser(existing);

    // The claim comes first, because the app refreshes its token when the document appears.
    await auth.setCustomUserClaims(userId, { role: "bidder" });
    const now = Timestamp.fromMillis(clock.now());
    transaction.create(ref, {
      ...profile,
      authId: userId,
      email: token.email ?? "",
      role: "bidder",
      dealerId: null,
      bidderVerified: false,
      alertPrefs: { outbid: true, endingSoon: true, won: true },
      termsVersion: TERMS_VERSION,
      termsAcceptedAt: now,
      createdAt: now,
      suspendedAt: null,
      deletedAt: null,
    });
  });
};

export const verifyBidder = async ({ db }, userId) => {
  const ref = db.doc(`users/${userId}`);
  activeUser(await ref.get());
  await ref.update({ bidderVerified: true });
};
