import { StyleSheet, View } from "react-native";
import { colors, layout, radius, space } from "../../constants/theme.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

export const SegmentedControl = ({ options, value, onChange }) => (
  <View role="tablist" style={styles.track}>
    {options.map((name) => (
      <Touchable
        key={name}
        role="tab"
        label={name}
        aria-selected={name === value}
        onPress={() => onChange(name)}
        style={[styles.segment, name === value && styles.selected]}
      >
        <Text
          variant="strong"
          color={name === value ? colors.greenDeep : colors.textMuted}
        >
          {name}
        </Text>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: space.xs,
    borderRadius: radius.md + space.xs,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { ...layout.fill, ...layout.center, borderRadius: radius.md },
  selected: { backgroundColor: colors.surface },
});
