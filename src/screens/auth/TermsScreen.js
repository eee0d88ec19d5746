import { TERMS_VERSION } from "../../../functions/auction/forms.js";
import { Card } from "../../components/common/Card.js";
import { Screen, ScreenBody } from "../../components/common/Screen.js";
import { Text } from "../../components/common/Text.js";
import { TERMS } from "../../constants/terms.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useLocale } from "../../hooks/useLocale.js";

export const TermsScreen = () => {
  const { formatDate } = useLocale();
  const { termsVersion, termsAcceptedAt } = useSession().profile ?? {};
  return (
    <Screen title="Bidding terms">
      <ScreenBody>
        <Text variant="caption">
          Version {TERMS_VERSION}.
          {termsVersion &&
            ` You accepted version ${termsVersion} on ${formatDate(termsAcceptedAt)}.`}
        </Text>
        {TERMS.map(([heading, text]) => (
          <Card key={heading} title={heading}>
            <Text>{text}</Text>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
};
