import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { CardForm } from "../../components/account/CardForm.js";
import { RegisterForm } from "../../components/account/RegisterForm.js";
import { SignInForm } from "../../components/account/SignInForm.js";
import { Card } from "../../components/common/Card.js";
import { Screen, ScreenBody } from "../../components/common/Screen.js";
import { SegmentedControl } from "../../components/common/SegmentedControl.js";
import { FormHero } from "../../components/forms/Form.js";
import { layout } from "../../constants/theme.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useResumeWhenAuthorized } from "../../hooks/useAuthGuard.js";

const TITLES_BY_PURPOSE = {
  bid: "Sign in to bid",
  watch: "Sign in to watch this lot",
  message: "Sign in to message the seller",
};

const FORMS = { "Sign in": SignInForm, Register: RegisterForm };

const SignInOrRegister = ({ purpose }) => {
  const isUnregistered = useSession().status === "unregistered";
  const [mode, setMode] = useState("Sign in");
  if (isUnregistered && mode !== "Register") setMode("Register");

  return (
    <>
      <FormHero
        title={
          isUnregistered
            ? "Finish registering"
            : (TITLES_BY_PURPOSE[purpose] ?? "Welcome to Hammerday")
        }
        text="Joining is free, and there is no buyer's fee."
      />
      <Card>
        {!isUnregistered && (
          <SegmentedControl
            options={Object.keys(FORMS)}
            value={mode}
            onChange={setMode}
          />
        )}
        {/* Both forms stay mounted, so switching keeps their input. */}
        {Object.entries(FORMS).map(([name, Form]) => (
          <View key={name} style={name === mode ? layout.stack : styles.hidden}>
            <Form />
          </View>
        ))}
      </Card>
    </>
  );
};

/** Shows the steps that `route.params.purpose` still requires: sign-in, registration, card verification. */
export const SignInScreen = ({ route }) => {
  const purpose = route.params?.purpose;
  const isAuthorized = useResumeWhenAuthorized(purpose);
  const needsCard = useSession().status === "registered" && !isAuthorized;
  // Latched, so the card form stays rendered during the closing transition.
  const [isCardStep, setIsCardStep] = useState(false);
  if (needsCard && !isCardStep) setIsCardStep(true);

  return (
    <Screen title={isCardStep ? "Verify your card" : "Your account"}>
      <ScreenBody key={isCardStep}>
        {isCardStep ? <CardForm /> : <SignInOrRegister purpose={purpose} />}
      </ScreenBody>
    </Screen>
  );
};

const styles = StyleSheet.create({ hidden: { display: "none" } });
