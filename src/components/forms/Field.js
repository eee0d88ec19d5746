import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import {
  colors,
  layout,
  radius,
  size,
  space,
  typography,
} from "../../constants/theme.js";
import { Icon } from "../common/Icon.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { Text } from "../common/Text.js";
import { Touchable } from "../common/Touchable.js";

const PICKER_PLACEHOLDER = "Choose";

/** Wraps a control with a `label` above it and an `error` below it. */
export const Field = ({ label, error, style, children }) => {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {error && (
        <Text role="alert" variant="label" color={colors.red}>
          {error}
        </Text>
      )}
    </View>
  );
};

/** A text input. `Input` overrides the input component, as a bottom sheet or a mask requires. */
export const TextField = ({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  Input = TextInput,
  style,
  ...props
}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={!isLabelHidden && label} error={error} style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
};

/** Displays the selected `value`. `onPress` opens the picker. */
export const PickerField = ({ label, value, error, onPress }) => (
  <Field label={label} error={error}>
    <Touchable
      label={`${label}: ${value ?? PICKER_PLACEHOLDER}`}
      onPress={onPress}
      style={[styles.box, styles.picker, error && styles.invalid]}
    >
      <Text
        variant="input"
        color={value ? colors.text : colors.textMuted}
        style={layout.fill}
      >
        {value ?? PICKER_PLACEHOLDER}
      </Text>
      <Icon name="chevron-down" color={colors.textMuted} />
    </Touchable>
  </Field>
);

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    ...layout.row,
    gap: space.sm,
    minHeight: size.control + space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: size.border,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  picker: { paddingRight: space.md },
  focused: {
    borderColor: colors.green,
    boxShadow: `0 0 0 ${size.border}px ${colors.green}`,
  },
  invalid: {
    borderColor: colors.red,
    boxShadow: `0 0 0 ${size.border}px ${colors.red}`,
  },
  input: {
    ...layout.fill,
    minWidth: 0,
    minHeight: size.touchTarget,
    maxHeight: 3 * size.touchTarget,
    paddingVertical: space.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
