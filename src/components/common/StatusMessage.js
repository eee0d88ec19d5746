import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/theme.js";
import { Card } from "./Card.js";
import { IconCircle } from "./Icon.js";
import { Text } from "./Text.js";

/** A centred icon, `title` and explanatory `text`. */
export const StatusMessage = ({ icon, tone, title, text }) => (
  <View style={styles.message}>
    <IconCircle name={icon} tone={tone} />
    <Text variant="title" role="heading" aria-level={2} isCentered>
      {title}
    </Text>
    {text ? (
      <Text color={colors.textMuted} isCentered>
        {text}
      </Text>
    ) : null}
  </View>
);

/** An empty or error state. `children` holds its action buttons. */
export const StatusCard = ({ children, ...statusProps }) => (
  <Card style={styles.card}>
    <StatusMessage {...statusProps} />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  message: { alignItems: "center", gap: space.sm },
  card: { padding: space.xl, gap: space.lg },
});
