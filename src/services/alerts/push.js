import { randomUUID } from "expo-crypto";
import { doc } from "firebase/firestore";
import { Platform } from "react-native";
import { createStorageItem } from "../device/storage.js";
import { commitWithoutQueueing } from "../firebase/documents.js";

/**
 * Delivers pushes to this device. An entry point injects one, or null.
 *
 * @typedef {object} PushGateway
 * @property {(token: string, prefs: object) => Promise<void>} register Routes pushes for `token` to this device.
 * @property {() => Promise<void>} unregister Stops delivery. Must work offline.
 * @property {(handler: (push: object) => void) => () => void} onReceive Returns an unsubscribe function.
 */

const registrationItem = createStorageItem("pushRegistration");

const getTokenRef = (db, token) => doc(db, "pushTokens", token);

/** Each sign-in gets a new token, so two users of one device never share a token. */
export const registerDevice = async (services, userId, prefs) => {
  const registration = await registrationItem.read();
  const token =
    registration?.userId === userId ? registration.token : randomUUID();
  await registrationItem.write({ userId, token });
  await services.pushGateway.register(token, prefs);
  await commitWithoutQueueing(services, (transaction) =>
    transaction.set(getTokenRef(services.db, token), {
      userId,
      token,
      platform: Platform.OS,
      prefs,
    }),
  );
  return token;
};

/** Deletes this device's `pushTokens` document. The rules require the user to be still signed in. */
export const deletePushToken = async (services) => {
  const registration = await registrationItem.read();
  if (!registration) return;
  await commitWithoutQueueing(services, (transaction) =>
    transaction.delete(getTokenRef(services.db, registration.token)),
  );
};

/** Stops push delivery and clears displayed notifications. Works offline. */
export const unregisterDevice = ({ pushGateway, notifier }) =>
  Promise.all([
    registrationItem.remove(),
    pushGateway?.unregister(),
    notifier.clearNotifications(),
  ]);

/** Displays each push addressed to the signed-in user. Returns an unsubscribe function. */
export const subscribeToPushes = ({ auth, pushGateway, notifier }) =>
  pushGateway?.onReceive(async (push) => {
    await auth.authStateReady();
    if (push.userId === auth.currentUser?.uid)
      await notifier.displayNotification(push);
  });
