import { useNavigation } from "@react-navigation/native";
import { Button } from "../common/Button.js";
import { StatusCard } from "../common/StatusMessage.js";

/** An empty state with a button to the Browse tab. */
export const BrowsePrompt = (statusProps) => {
  const navigation = useNavigation();
  return (
    <StatusCard {...statusProps}>
      <Button
        title="Browse lots"
        onPress={() =>
          navigation.navigate("Tabs", { screen: "Browse" }, { pop: true })
        }
      />
    </StatusCard>
  );
};
