import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from "firebase/auth";
import { doc } from "firebase/firestore";
import { getUserKey } from "../cache/queryKeys.js";
import { commitWithoutQueueing } from "../firebase/documents.js";
import { rethrowAuthError } from "./authErrors.js";

export const getProfileSubscription = (userId) => ({
  queryKey: getUserKey(userId, "profile"),
  getSource: (db) => doc(db, "users", userId),
});

const getRegistrationDraftKey = (userId) =>
  getUserKey(userId, "registrationDraft");

/** Returns the form values of an interrupted registration, if any. */
export const getRegistrationDraft = ({ queryClient }, userId) =>
  queryClient.getQueryData(getRegistrationDraftKey(userId));

const createAuthUser = async (auth, email, password) => {
  try {
    await createUserWithEmailAndPassword(auth, email, password);
  } catch (error) {
    if (error.code !== "auth/email-already-in-use") rethrowAuthError(error);
    // An earlier attempt may have created the user and lost the response.
    await signInWithEmailAndPassword(auth, email, password).catch(() =>
      rethrowAuthError(error),
    );
  }
};

export const registerAccount = async (
  { auth, callFunction, queryClient },
  { email, password, ...profile },
) => {
  await auth.authStateReady();
  if (!auth.currentUser) await createAuthUser(auth, email, password);
  const queryKey = getRegistrationDraftKey(auth.currentUser.uid);
  queryClient.setQueryData(queryKey, profile);
  await callFunction("completeRegistration", profile);
  queryClient.removeQueries({ queryKey });
};

export const verifyCard = ({ callFunction }, card) =>
  callFunction("verifyBidder", card);

/** Succeeds for an unknown `email` too, so the result does not reveal which accounts exist. */
export const requestPasswordReset = async ({ auth }, { email }) => {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (error.code !== "auth/user-not-found") rethrowAuthError(error);
  }
};

export const updateProfile = (services, changes) =>
  commitWithoutQueueing(services, (transaction) =>
    transaction.update(
      doc(services.db, "users", services.auth.currentUser.uid),
      changes,
    ),
  );

export const deleteAccount = async ({ auth, callFunction }) => {
  await callFunction("deleteAccount");
  await auth.signOut();
};
