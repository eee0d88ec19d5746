import { StyleSheet, View } from "react-native";
import { colors, layout, size, space } from "../../constants/theme.js";
import { Text } from "./Text.js";

/** Renders `rows` of `[label, value, note]`. A row with a falsy `value` is omitted. */
export const DetailTable = ({ rows }) => (
  <View role="list">
    {rows
      .filter(([, value]) => value)
      .map(([label, value, note], index) => (
        <View
          key={index}
          role="listitem"
          accessible
          style={[styles.row, index > 0 && styles.divider]}
        >
          <View style={layout.shrink}>
            <Text>{label}</Text>
            {note ? <Text variant="caption">{note}</Text> : null}
          </View>
          <Text variant="strong" selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    justifyContent: "space-between",
    paddingVertical: 2 * space.xs,
  },
  divider: { borderTopWidth: size.border, borderTopColor: colors.border },
  value: { maxWidth: "62%", textAlign: "right" },
});
