import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, layout, radius, size, space } from "../../constants/theme.js";
import { hideToast, useToast } from "../../hooks/useToast.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

const DISPLAY_DURATION_MS = 6000;

export const Toast = () => {
  const toast = useToast();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    const timer = toast && setTimeout(hideToast, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const handleAction = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <View
      style={[styles.container, { bottom: bottom + size.tabBar + space.xl }]}
    >
      <View role="status" style={styles.toast}>
        <Text color={colors.textInverse} style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && (
          <Touchable
            label={toast.action.label}
            onPress={handleAction}
            style={layout.center}
          >
            <Text variant="strong" color={colors.amber}>
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    ...layout.column,
    ...layout.gutters,
    position: "absolute",
    pointerEvents: "box-none",
  },
  toast: {
    ...layout.row,
    ...layout.gutters,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  message: { ...layout.fill, paddingVertical: space.md },
});
