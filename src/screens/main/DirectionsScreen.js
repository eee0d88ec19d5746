import { Button } from "../../components/common/Button.js";
import { Screen } from "../../components/common/Screen.js";
import { LotMap } from "../../components/directions/LotMap.js";
import { LotFallback } from "../../components/lots/LotFallback.js";
import { useExternalApps } from "../../hooks/useExternalApps.js";
import { useLot } from "../../hooks/useLot.js";

export const DirectionsScreen = ({ route }) => {
  const { openInMaps } = useExternalApps();
  const query = useLot(route.params.lotId);
  const lot = query.data;
  return (
    <Screen
      title="Directions"
      footer={
        lot && (
          <Button
            icon="navigate"
            title="Open in maps"
            onPress={() => openInMaps(lot)}
          />
        )
      }
    >
      {lot ? <LotMap lot={lot} /> : <LotFallback query={query} />}
    </Screen>
  );
};
