import { ScrollView, StyleSheet } from "react-native";
import { colors, layout, radius, size, space } from "../../constants/theme.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/** A pill-shaped button. With `checked` its role is `checkbox`, unless `role` overrides it. */
export const Chip = ({
  title,
  note,
  checked,
  isFilled = checked,
  icon,
  trailingIcon,
  ...props
}) => {
  const color = isFilled ? colors.textInverse : colors.greenDeep;
  const leadingIcon = checked ? "checkmark" : icon;
  return (
    <Touchable
      role={checked === undefined ? "button" : "checkbox"}
      aria-checked={checked}
      label={title}
      style={[styles.chip, isFilled && styles.filled]}
      {...props}
    >
      {leadingIcon && (
        <Icon name={leadingIcon} size={size.iconSmall} color={color} />
      )}
      <Text variant="label" color={color} style={layout.shrink}>
        {title}
      </Text>
      {note && (
        <Text variant="caption" color={color}>
          {note}
        </Text>
      )}
      {trailingIcon && (
        <Icon name={trailingIcon} size={size.iconSmall} color={color} />
      )}
    </Touchable>
  );
};

export const ChipRow = ({ children }) => (
  <ScrollView
    horizontal
    testID="chip-row"
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.row}
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
);

/** A single-select over `options`, each `{ value, label }`. */
export const ChipRadioGroup = ({ options, value, onChange }) => (
  <ChipRow>
    {options.map((option) => (
      <Chip
        key={option.label}
        role="radio"
        title={option.label}
        checked={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipRow>
);

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    ...layout.shrink,
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.greenTint,
  },
  filled: { backgroundColor: colors.green },
  row: { flexGrow: 0, flexShrink: 0, marginBottom: space.sm },
  chips: { ...layout.gutters, gap: space.sm },
});
