import { useNavigation } from "@react-navigation/native";
import { useSignInForm } from "../../hooks/useAccountForms.js";
import { Button } from "../common/Button.js";
import { FormEmail, FormPassword, FormSubmit } from "../forms/Form.js";

export const SignInForm = () => {
  const navigation = useNavigation();
  const form = useSignInForm();
  return (
    <>
      <FormEmail form={form} />
      <FormPassword
        form={form}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} title="Sign in" />
      <Button
        variant="text"
        title="Forgot password"
        onPress={() =>
          navigation.navigate("ForgotPassword", {
            email: form.api.getFieldValue("email"),
          })
        }
      />
    </>
  );
};
