import { memo, useDeferredValue } from "react";
import { isFinal } from "../../../functions/auction/windows.js";
import { IconButton } from "../../components/common/IconButton.js";
import { Screen, ScreenBody } from "../../components/common/Screen.js";
import { BidBar } from "../../components/lot/BidBar.js";
import { BidHistory } from "../../components/lot/BidHistory.js";
import { LotDetails } from "../../components/lot/LotDetails.js";
import { LotHeading } from "../../components/lot/LotHeading.js";
import { PricePanel } from "../../components/lot/PricePanel.js";
import { SaleCard } from "../../components/lot/SaleCard.js";
import { SellerActions } from "../../components/lot/SellerActions.js";
import { SimilarSales } from "../../components/lot/SimilarSales.js";
import { LotFallback } from "../../components/lots/LotFallback.js";
import { WatchStar } from "../../components/lots/WatchStar.js";
import { Gallery } from "../../components/media/Gallery.js";
import { useExternalApps } from "../../hooks/useExternalApps.js";
import { useOpenedLot } from "../../hooks/useLot.js";

const DeferredSections = memo(function DeferredSections({ lot }) {
  return (
    <>
      <LotDetails lot={lot} />
      <SimilarSales lot={lot} />
      {lot.bidCount > 0 && <BidHistory lot={lot} />}
    </>
  );
});

export const LotScreen = ({ route }) => {
  const { shareLot } = useExternalApps();
  const query = useOpenedLot(route.params.lotId);
  const lot = query.data;
  // Defers the lower sections, so the price renders first on mount and after each bid.
  const deferredLot = useDeferredValue(lot, null);

  if (!lot) {
    return (
      <Screen title="Lot">
        <LotFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={`Lot ${lot.lotNumber}`}
      actions={
        <>
          <IconButton
            icon="share-outline"
            label="Share"
            onPress={() => shareLot(lot)}
          />
          <WatchStar lot={lot} />
        </>
      }
      footer={!isFinal(lot) && <BidBar lot={lot} />}
    >
      <ScreenBody>
        <Gallery lot={lot} />
        <LotHeading lot={lot} />
        <SaleCard lot={lot} />
        <PricePanel lot={lot} />
        <SellerActions lot={lot} />
        {deferredLot && <DeferredSections lot={deferredLot} />}
      </ScreenBody>
    </Screen>
  );
};
