import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cardStyle } from "../components/common/Card.js";
import { CountBadge } from "../components/common/CountBadge.js";
import { Icon } from "../components/common/Icon.js";
import { Text } from "../components/common/Text.js";
import { Touchable } from "../components/common/Touchable.js";
import { colors, layout, radius, size, space } from "../constants/theme.js";
import { useUnreadMessageCount } from "../hooks/useMessages.js";
import { useOutbidCount } from "../hooks/useMyBids.js";

const Tab = ({ title, icon, count, countLabel, isSelected, onPress }) => {
  const color = isSelected ? colors.green : colors.textMuted;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={count ? `${title}, ${count} ${countLabel}` : title}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
      <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
};

/** A floating tab bar with badges for outbid lots and unread messages. */
export const TabBar = ({ state, navigation }) => {
  const { bottom } = useSafeAreaInsets();
  const tabs = {
    Browse: { title: "Browse", icon: "search" },
    MyBids: {
      title: "My Bids",
      icon: "hammer",
      count: useOutbidCount(),
      countLabel: "outbid",
    },
    WatchList: { title: "Watch List", icon: "star" },
    Messages: {
      title: "Messages",
      icon: "chatbubbles",
      count: useUnreadMessageCount(),
      countLabel: "unread",
    },
    Account: { title: "Account", icon: "person" },
  };

  const handlePress = ({ key, name }, isSelected) => {
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name);
  };

  return (
    <View
      style={[styles.container, { paddingBottom: Math.max(bottom, space.md) }]}
    >
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            {...tabs[route.name]}
            isSelected={index === state.index}
            onPress={() => handlePress(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.md,
    pointerEvents: "box-none",
  },
  // Hides content that scrolls into the gap below the bar.
  backdrop: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    top: size.tabBar / 2,
    backgroundColor: colors.background,
  },
  bar: {
    ...cardStyle,
    ...layout.column,
    flexDirection: "row",
    height: size.tabBar,
    borderRadius: radius.xl,
    borderWidth: size.border,
    borderColor: colors.border,
  },
  tab: { ...layout.fill, ...layout.center, gap: space.xs },
  badge: { position: "absolute", top: space.xs, left: "55%" },
});
