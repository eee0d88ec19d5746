import { useNavigation } from "@react-navigation/native";
import { formatPhone } from "../../../functions/auction/phones.js";
import { REFUSAL_MESSAGES } from "../../../functions/auction/bidRefusals.js";
import { AlertToggles } from "../../components/account/AlertToggles.js";
import { DealerLotsRow } from "../../components/account/DealerLotsRow.js";
import { DeleteAccountRow } from "../../components/account/DeleteAccountRow.js";
import { RequireAccount } from "../../components/account/RequireAccount.js";
import { Button } from "../../components/common/Button.js";
import { Card } from "../../components/common/Card.js";
import { DetailTable } from "../../components/common/DetailTable.js";
import { LinkRow } from "../../components/common/LinkRow.js";
import { Notice } from "../../components/common/Notice.js";
import { Screen, ScreenBody } from "../../components/common/Screen.js";
import { Spinner } from "../../components/common/Spinner.js";
import { Text } from "../../components/common/Text.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useRequireAuth } from "../../hooks/useAuthGuard.js";
import { useSignOut } from "../../hooks/useAccount.js";
import { getOptionLabel } from "../../utils/filterLabels.js";

const AccountDetails = () => {
  const navigation = useNavigation();
  const { profile } = useSession();
  const requireAuth = useRequireAuth();
  const signOut = useSignOut();
  return (
    <ScreenBody>
      {profile.suspendedAt && <Notice text={REFUSAL_MESSAGES.suspended} />}
      {!profile.bidderVerified && (
        <Notice
          tone="amber"
          icon="card"
          text={REFUSAL_MESSAGES.unverified}
          onPress={() => requireAuth("verify")}
        />
      )}
      <Card>
        <Text variant="title">
          {profile.firstName} {profile.lastName}
        </Text>
        <DetailTable
          rows={[
            ["Email", profile.email],
            ["Phone", formatPhone(profile.phone)],
            [
              "Location",
              `${getOptionLabel("region", profile.region)}, ${getOptionLabel("country", profile.country)}`,
            ],
            ["Card", profile.bidderVerified && "Verified"],
          ]}
        />
        <Button
          variant="outline"
          title="Edit profile"
          onPress={() => navigation.navigate("EditProfile")}
        />
      </Card>
      <DealerLotsRow />
      <AlertToggles />
      <LinkRow
        icon="document-text-outline"
        title="Bidding terms"
        onPress={() => navigation.navigate("Terms")}
      />
      <LinkRow
        icon="log-out-outline"
        tone="neutral"
        title="Sign out"
        trailing={signOut.isPending && <Spinner />}
        onPress={() => signOut.mutate()}
      />
      <DeleteAccountRow />
    </ScreenBody>
  );
};

export const AccountScreen = () => (
  <Screen isTabRoot title="Account">
    <RequireAccount
      icon="person-outline"
      title="Join Hammerday"
      text="Bid, watch lots and message sellers. There is no buyer's fee."
    >
      <AccountDetails />
    </RequireAccount>
  </Screen>
);
