import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from "@notifee/react-native";
import { escape } from "es-toolkit/string";
import { Linking, Platform } from "react-native";
import { palette } from "../../constants/palette.js";

const ANDROID_CHANNEL = {
  id: "auction-alerts",
  name: "Auction alerts",
  importance: AndroidImportance.HIGH,
};

/** On Android, notifee parses the title and body as HTML. */
const escapeText = (text) => (Platform.OS === "android" ? escape(text) : text);

const displayNotification = async (push) =>
  notifee.displayNotification({
    id: push.id,
    title: escapeText(push.title),
    body: escapeText(push.body),
    data: { push: JSON.stringify(push) },
    ios: { sound: "default" },
    android: {
      channelId: await notifee.createChannel(ANDROID_CHANNEL),
      color: palette.greenDeep,
      pressAction: { id: "default" },
    },
  });

const hasPermission = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
};

/**
 * Displays pushes as system notifications and reports presses. Call before the app mounts:
 * notifee requires its background handler by then, and a press may have launched the app.
 */
export const createNotifeeNotifier = () => {
  let pressHandler = null;
  let pendingPush = null;
  let lastPressedId = null;

  const handlePress = (notification) => {
    // On Android, the press that launches the app can arrive as an event and as the initial notification.
    if (!notification?.data?.push || notification.id === lastPressedId) return;
    lastPressedId = notification.id;
    const push = JSON.parse(notification.data.push);
    if (pressHandler) pressHandler(push);
    else pendingPush = push;
  };

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) handlePress(detail.notification);
  };
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  /** Calls `handler(push)` for each press, including one that launched the app. Returns an unsubscribe function. */
  const subscribeToPresses = (handler) => {
    pressHandler = handler;
    if (pendingPush) handler(pendingPush);
    pendingPush = null;
    if (Platform.OS === "android") {
      notifee
        .getInitialNotification()
        .then((initial) => handlePress(initial?.notification));
    }
    return () => {
      pressHandler = null;
    };
  };

  return {
    hasPermission,
    requestPermission: () => notifee.requestPermission(),
    openSettings: () => Linking.openSettings(),
    displayNotification,
    clearNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses,
  };
};
