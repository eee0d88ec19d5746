import { Screen } from "../../components/common/Screen.js";
import { LotFallback } from "../../components/lots/LotFallback.js";
import { ZoomGallery } from "../../components/media/ZoomGallery.js";
import { useLot } from "../../hooks/useLot.js";

export const GalleryScreen = ({ route, navigation }) => {
  const query = useLot(route.params.lotId);
  return query.data ? (
    <ZoomGallery
      lot={query.data}
      initialKey={route.params.mediaKey}
      onClose={() => navigation.goBack()}
    />
  ) : (
    <Screen title="Photos">
      <LotFallback query={query} />
    </Screen>
  );
};
