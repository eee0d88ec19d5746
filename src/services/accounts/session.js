import { onAuthStateChanged, signInWithEmailAndPassword } from "firebase/auth";
import { deletePushToken, unregisterDevice } from "../alerts/push.js";
import { LAST_USER_ID_KEY, isUnauthorizedKey } from "../cache/queryKeys.js";
import { rethrowAuthError } from "./authErrors.js";

/** Returns the user id from the persisted cache. On a weak signal, Auth takes seconds to restore its own. */
export const getLastUserId = ({ queryClient }) =>
  queryClient.getQueryData(LAST_USER_ID_KEY) ?? null;

const clearUserData = (services) => {
  services.bidSubmitter.clearSubmission();
  services.clearCache();
  unregisterDevice(services);
};

/** Calls `onChange(userId)` on each auth change, after clearing the previous user's data from the device. */
export const subscribeToUserId = (services, onChange) =>
  onAuthStateChanged(services.auth, (user) => {
    const userId = user?.uid ?? null;
    const previousUserId = getLastUserId(services);
    if (previousUserId && previousUserId !== userId) clearUserData(services);
    services.queryClient.setQueryData(LAST_USER_ID_KEY, userId);
    if (userId) services.bidSubmitter.resumePendingBid(userId);
    onChange(userId);
  });

export const removeUnauthorizedQueries = ({ queryClient }, viewer) =>
  queryClient.removeQueries({
    predicate: ({ queryKey }) => isUnauthorizedKey(queryKey, viewer),
  });

/** Forces a token refresh if its role claim differs from `role`, since claims change only with a new token. */
export const refreshRoleClaim = async ({ auth }, role) => {
  await auth.authStateReady();
  const token = await auth.currentUser?.getIdTokenResult();
  if (token && token.claims.role !== role)
    await auth.currentUser.getIdToken(true);
  return role;
};

export const signIn = ({ auth }, { email, password }) =>
  signInWithEmailAndPassword(auth, email, password).catch(rethrowAuthError);

export const signOut = async (services) => {
  // Offline, the token stays on the server, but `unregisterDevice` still stops delivery.
  if (services.connection.onlineStore.getState())
    await Promise.allSettled([deletePushToken(services)]);
  await services.auth.signOut();
};
