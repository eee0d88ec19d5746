import { StyleSheet, View } from "react-native";
import { layout, radius, space, tones } from "../../constants/theme.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/** An inline alert. With `onPress` it renders as a button. */
export const Notice = ({
  text,
  tone = "red",
  icon = "alert-circle",
  onPress,
  style,
}) => {
  const { foreground, background } = tones[tone];
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress, label: text } : { role: "alert" };
  useAnnouncement(onPress ? null : text);
  return (
    <Container
      {...containerProps}
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="strong" color={foreground} style={layout.fill}>
        {text}
      </Text>
      {onPress && <Icon name="chevron-forward" color={foreground} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  notice: {
    ...layout.row,
    gap: 2 * space.xs,
    padding: space.md,
    borderRadius: radius.md,
  },
});
