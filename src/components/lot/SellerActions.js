import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors, layout, space } from "../../constants/theme.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useRequireAuth } from "../../hooks/useAuthGuard.js";
import { useIsOnline } from "../../hooks/useConnection.js";
import { useExternalApps } from "../../hooks/useExternalApps.js";
import { useDealer } from "../../hooks/useLotDetails.js";
import { cardStyle } from "../common/Card.js";
import { Icon } from "../common/Icon.js";
import { Text } from "../common/Text.js";
import { Touchable } from "../common/Touchable.js";

const ActionButton = ({ icon, label, ...props }) => (
  <Touchable label={label} style={styles.action} {...props}>
    <Icon name={icon} color={colors.green} />
    <Text variant="label" color={colors.green} isCentered>
      {label}
    </Text>
  </Touchable>
);

export const SellerActions = ({ lot }) => {
  const navigation = useNavigation();
  const requireAuth = useRequireAuth();
  const { callPhone } = useExternalApps();
  const dealer = useDealer(lot.dealerId);
  const isOnline = useIsOnline();
  const { dealerId } = useSession();
  const canMessage =
    dealerId !== lot.dealerId && dealer?.messagingEnabled !== false;

  const handleMessage = () =>
    requireAuth("message", ({ userId }) =>
      navigation.navigate("Thread", { lotId: lot.id, bidderId: userId }),
    );

  return (
    <View style={styles.actions}>
      <ActionButton
        icon="call-outline"
        label="Call seller"
        disabled={!dealer}
        onPress={() => callPhone(dealer.phone)}
      />
      {canMessage && (
        <ActionButton
          icon="chatbubble-outline"
          label="Message seller"
          disabled={!isOnline}
          onPress={handleMessage}
        />
      )}
      <ActionButton
        icon="navigate-outline"
        label="Directions"
        onPress={() => navigation.navigate("Directions", { lotId: lot.id })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: space.sm },
  action: {
    ...cardStyle,
    ...layout.fill,
    ...layout.center,
    gap: space.xs,
    paddingVertical: space.md,
  },
});
