import { StyleSheet, View } from "react-native";
import { layout, size, space } from "../../constants/theme.js";
import { joinWithCommas } from "../../utils/format.js";
import { cardStyle } from "./Card.js";
import { CountBadge } from "./CountBadge.js";
import { Icon, IconCircle } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/** A pressable list row. `leading` replaces the `icon`, and `badge` or `trailing` replaces the chevron. */
export const LinkRow = ({
  icon,
  tone,
  leading,
  eyebrow,
  title,
  variant = "heading",
  note,
  badge,
  trailing,
  ...props
}) => (
  <Touchable
    label={joinWithCommas(eyebrow, title, note, badge)}
    style={styles.row}
    {...props}
  >
    {leading ?? <IconCircle name={icon} tone={tone} size={size.touchTarget} />}
    <View style={layout.fill}>
      {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
      <Text variant={variant}>{title}</Text>
      {note ? (
        <Text variant="caption" numberOfLines={3}>
          {note}
        </Text>
      ) : null}
    </View>
    {badge ? (
      <CountBadge count={badge} />
    ) : (
      trailing || <Icon name="chevron-forward" />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  row: { ...cardStyle, ...layout.row, padding: space.md },
});
