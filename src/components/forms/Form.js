import { useField } from "@tanstack/react-form";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../constants/theme.js";
import { Button } from "../common/Button.js";
import { IconButton } from "../common/IconButton.js";
import { Notice } from "../common/Notice.js";
import { Text } from "../common/Text.js";
import { TextField } from "./Field.js";

// Components bound to a `form` returned by `useSchemaForm`.

export const useFormField = (form, name) => {
  const { state, handleChange } = useField({ form: form.api, name });
  return {
    value: state.value,
    error: state.meta.errors[0]?.message,
    onChange: (value) => handleChange(value),
  };
};

export const FormText = ({ form, name, ...props }) => {
  const { onChange, ...field } = useFormField(form, name);
  return (
    <TextField
      autoCorrect={false}
      onChangeText={onChange}
      {...field}
      {...props}
    />
  );
};

export const FormEmail = (props) => (
  <FormText
    name="email"
    label="Email"
    inputMode="email"
    autoCapitalize="none"
    autoComplete="email"
    {...props}
  />
);

export const FormPassword = (props) => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormText
      name="password"
      label="Password"
      autoCapitalize="none"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={isVisible ? "Hide password" : "Show password"}
          color={colors.textMuted}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
};

/** The form's own error, over its button. */
export const FormSubmit = ({ form, title }) => (
  <>
    {form.error && <Notice text={form.error.message} />}
    <form.api.Subscribe selector={({ isValid }) => isValid}>
      {(isValid) =>
        !isValid && (
          <Text variant="label" color={colors.red} isCentered>
            Check the fields marked above
          </Text>
        )
      }
    </form.api.Subscribe>
    <Button
      title={title}
      isLoading={form.isPending || form.isSuccess}
      onPress={form.submit}
    />
  </>
);

export const FormHero = ({ title, text }) => (
  <View style={styles.hero}>
    <Text variant="headline" color={colors.textInverse}>
      {title}
    </Text>
    <Text color={colors.greenTint}>{text}</Text>
  </View>
);

const styles = StyleSheet.create({
  hero: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.greenDeep,
  },
});
