import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { create } from "zustand";
import { LinkRow } from "../../src/components/common/LinkRow.js";
import { layout, space } from "../../src/constants/theme.js";
import { createStorageItem } from "../../src/services/device/storage.js";

const DISPLAY_DURATION_MS = 5000;

const useBannerStore = create(() => ({ push: null, onPress: null }));
const hideBanner = () => useBannerStore.setState({ push: null });

/** The simulated system prompt grants permission, unless "denied" is already stored in this item. */
const permissionItem = createStorageItem("dev.notifications");

/** A notifier that displays an in-app banner instead of a system notification. */
export const bannerNotifier = {
  hasPermission: async () => (await permissionItem.read()) === "granted",
  requestPermission: async () =>
    permissionItem.write((await permissionItem.read()) ?? "granted"),
  openSettings: () => permissionItem.write("granted"),
  displayNotification: async (push) => useBannerStore.setState({ push }),
  clearNotifications: async () => hideBanner(),
  subscribeToPresses: (onPress) => {
    useBannerStore.setState({ onPress });
    return () => useBannerStore.setState({ onPress: null });
  },
};

export const NotificationBanner = () => {
  const { push, onPress } = useBannerStore();
  useEffect(() => {
    const timer = setTimeout(hideBanner, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);
  if (!push) return null;

  const handlePress = () => {
    hideBanner();
    onPress(push);
  };
  return (
    <View style={styles.container}>
      <LinkRow
        icon="notifications"
        tone="amber"
        eyebrow="Notification"
        title={push.title}
        note={push.body}
        onPress={handlePress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    ...layout.column,
    position: "absolute",
    top: initialWindowMetrics?.insets.top ?? 0,
    padding: space.sm,
  },
});
