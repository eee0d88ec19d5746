import { createStorageItem } from "../device/storage.js";

// Android reports "not asked yet" as denied, so the app records whether it has prompted.
const hasPromptedItem = createStorageItem("hasPromptedForNotifications");

/** Resolves to `granted`, `denied` or `undetermined`. */
export const getNotificationPermission = async ({ notifier }) => {
  if (await notifier.hasPermission()) return "granted";
  return (await hasPromptedItem.read()) ? "denied" : "undetermined";
};

/** Shows the system prompt at most once, and only if there is a `pushGateway` to deliver pushes. */
export const requestNotificationPermission = async (services) => {
  if (!services.pushGateway) return;
  if ((await getNotificationPermission(services)) !== "undetermined") return;
  await services.notifier.requestPermission();
  await hasPromptedItem.write(true);
};
