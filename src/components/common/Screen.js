import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { use } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, layout, size, space } from "../../constants/theme.js";
import { IconButton } from "./IconButton.js";
import { StaleBanner } from "./StaleBanner.js";
import { Text } from "./Text.js";

/** Returns the bottom padding that keeps scrolled content above the tab bar and the home indicator. */
export const useBottomPadding = () => {
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    useSafeAreaInsets().bottom +
    space.lg +
    (hasTabBar ? size.tabBar + space.md : 0)
  );
};

/** The screen layout: header, stale banner, content, and a `footer` that stays above the keyboard. */
export const Screen = ({
  title,
  isTabRoot,
  isWide,
  actions,
  footer,
  children,
}) => {
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.container,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[styles.column, isWide && styles.wide]}>
        <View style={styles.header}>
          {!isTabRoot && (
            <IconButton
              icon="chevron-back"
              label="Back"
              onPress={() => navigation.goBack()}
            />
          )}
          <Text
            variant={isTabRoot ? "headline" : "title"}
            role="heading"
            numberOfLines={2}
            style={layout.fill}
          >
            {title}
          </Text>
          {actions}
        </View>
        <StaleBanner style={styles.banner} />
        {children}
      </View>
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}
        >
          <View style={styles.footerColumn}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

/** The scrollable content of a screen. */
export const ScreenBody = ({ children }) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.body, { paddingBottom: useBottomPadding() }]}
  >
    {children}
  </ScrollView>
);

/** Fixed content between a screen's header and its list. */
export const ScreenTools = ({ children }) => (
  <View style={styles.tools}>{children}</View>
);

const styles = StyleSheet.create({
  container: { ...layout.fill, backgroundColor: colors.background },
  column: { ...layout.fill, ...layout.column },
  wide: { maxWidth: size.gridMaxWidth },
  header: {
    ...layout.row,
    ...layout.gutters,
    minHeight: size.touchTarget + space.xl,
    paddingVertical: space.md,
  },
  banner: {
    marginHorizontal: space.lg,
    marginBottom: space.md,
    paddingVertical: space.sm,
  },
  body: {
    ...layout.column,
    ...layout.gutters,
    ...layout.stack,
    paddingTop: space.xs,
  },
  tools: { ...layout.gutters, ...layout.stack, paddingBottom: space.md },
  footer: {
    paddingTop: space.md,
    borderTopWidth: size.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerColumn: { ...layout.column, ...layout.gutters, gap: space.sm },
});
