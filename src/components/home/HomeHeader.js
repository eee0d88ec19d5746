import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors, layout, radius, space } from "../../constants/theme.js";
import { useAlerts } from "../../hooks/useAlerts.js";
import { Brand } from "../common/Brand.js";
import { IconButton } from "../common/IconButton.js";
import { Text } from "../common/Text.js";

const AlertsButton = () => {
  const navigation = useNavigation();
  const { unreadIds, hasMoreUnread } = useAlerts();
  const count = hasMoreUnread ? `${unreadIds.length}+` : unreadIds.length;
  return (
    <IconButton
      icon="notifications-outline"
      color={colors.textInverse}
      count={count}
      label={count ? `Alerts, ${count} new` : "Alerts"}
      onPress={() => navigation.navigate("Alerts")}
    />
  );
};

export const HomeHeader = ({ children }) => (
  <View style={styles.header}>
    <View style={styles.column}>
      <View>
        <View style={layout.spaceBetween}>
          <Brand />
          <AlertsButton />
        </View>
        <Text color={colors.greenTint}>
          {"Used equipment, every Wednesday. No buyer's fee."}
        </Text>
      </View>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  header: {
    paddingVertical: space.lg,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
    backgroundColor: colors.greenDeep,
  },
  column: { ...layout.column, ...layout.gutters, ...layout.stack },
});
