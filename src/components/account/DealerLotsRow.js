import { useNavigation } from "@react-navigation/native";
import { useSession } from "../../contexts/SessionContext.js";
import { LinkRow } from "../common/LinkRow.js";

/** Links to Dealer Lots. Renders nothing unless the user is a dealer. */
export const DealerLotsRow = () => {
  const navigation = useNavigation();
  return useSession().dealerId ? (
    <LinkRow
      icon="storefront-outline"
      tone="blue"
      title="Dealer Lots"
      note="How your own lots are doing"
      onPress={() => navigation.navigate("DealerLots")}
    />
  ) : null;
};
