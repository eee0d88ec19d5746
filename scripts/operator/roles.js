/**
 * Makes an account a dealer's, or with a null `dealerId` a bidder's. The claim comes first,
 * because the open app refreshes its token as soon as the document changes.
 */
export const setDealerOf = async ({ db, auth }, login, dealerId) => {
  const role = dealerId ? "dealer" : "bidder";
  await auth.setCustomUserClaims(login.uid, { ...login.customClaims, role });
  await db.doc(`users/${login.uid}`).update({ role, dealerId });
};
