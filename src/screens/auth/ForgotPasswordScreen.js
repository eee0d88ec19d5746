import { Button } from "../../components/common/Button.js";
import { Card } from "../../components/common/Card.js";
import { Screen, ScreenBody } from "../../components/common/Screen.js";
import { StatusCard } from "../../components/common/StatusMessage.js";
import {
  FormEmail,
  FormHero,
  FormSubmit,
} from "../../components/forms/Form.js";
import { usePasswordResetForm } from "../../hooks/useAccountForms.js";

export const ForgotPasswordScreen = ({ route, navigation }) => {
  const form = usePasswordResetForm(route.params?.email ?? "");
  return (
    <Screen title="Forgot password">
      <ScreenBody>
        {form.isSuccess ? (
          <StatusCard
            icon="mail-outline"
            title="Check your email"
            text="If that address has an account, a link to choose a new password is on its way."
          >
            <Button
              title="Back to sign in"
              onPress={() => navigation.goBack()}
            />
          </StatusCard>
        ) : (
          <>
            <FormHero
              title="Reset your password"
              text="We'll email you a link to choose a new one."
            />
            <Card>
              <FormEmail form={form} onSubmitEditing={form.submit} />
              <FormSubmit form={form} title="Send reset link" />
            </Card>
          </>
        )}
      </ScreenBody>
    </Screen>
  );
};
