import { useNavigation } from "@react-navigation/native";
import { colors, layout, size } from "../../constants/theme.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useRegistrationForm } from "../../hooks/useAccountForms.js";
import { Button } from "../common/Button.js";
import { Icon } from "../common/Icon.js";
import { Text } from "../common/Text.js";
import { Touchable } from "../common/Touchable.js";
import { Field } from "../forms/Field.js";
import {
  FormEmail,
  FormPassword,
  FormSubmit,
  useFormField,
} from "../forms/Form.js";
import { ProfileFields } from "./ProfileFields.js";

const TERMS_LABEL = "I agree to the bidding terms";

const TermsCheckbox = ({ form }) => {
  const { value, error, onChange } = useFormField(form, "acceptedTerms");
  return (
    <Field error={error}>
      <Touchable
        role="checkbox"
        aria-checked={value}
        label={TERMS_LABEL}
        onPress={() => onChange(!value)}
        style={layout.row}
      >
        <Icon
          name={value ? "checkbox" : "square-outline"}
          size={size.iconLarge}
          color={colors.green}
        />
        <Text style={layout.fill}>{TERMS_LABEL}</Text>
      </Touchable>
    </Field>
  );
};

export const RegisterForm = () => {
  const navigation = useNavigation();
  const { userId } = useSession();
  const form = useRegistrationForm();
  return (
    <>
      <ProfileFields form={form} />
      {!userId && (
        <>
          <FormEmail form={form} />
          <FormPassword
            form={form}
            autoComplete="new-password"
            placeholder="At least 8 characters"
          />
        </>
      )}
      <TermsCheckbox form={form} />
      <FormSubmit form={form} title="Create account" />
      <Button
        variant="text"
        title="Read the bidding terms"
        onPress={() => navigation.navigate("Terms")}
      />
    </>
  );
};
