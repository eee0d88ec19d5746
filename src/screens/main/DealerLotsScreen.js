import { useState } from "react";
import { takesBids } from "../../../functions/auction/windows.js";
import { ChipRadioGroup } from "../../components/common/Chip.js";
import { Screen, ScreenBody } from "../../components/common/Screen.js";
import { StatusCard } from "../../components/common/StatusMessage.js";
import { Tag } from "../../components/common/Tag.js";
import { LotCard } from "../../components/lots/LotCard.js";
import { LotList } from "../../components/lots/LotList.js";
import { PhaseTag, ReserveTag } from "../../components/lots/LotTags.js";
import { BrowsePrompt } from "../../components/lots/BrowsePrompt.js";
import { useSession } from "../../contexts/SessionContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useAuctions, useDealerLots } from "../../hooks/useLotLists.js";
import { useLotPhase } from "../../hooks/useServerTime.js";
import { formatCount } from "../../utils/format.js";

const STATUS_FILTERS = [
  { value: "all", label: "All lots" },
  { value: "noBids", label: "No bids" },
  { value: "underReserve", label: "Under reserve" },
];

const LotStatusTags = ({ lot }) => (
  <>
    {takesBids(useLotPhase(lot)) && <PhaseTag lot={lot} />}
    <Tag
      tone="neutral"
      icon="hammer-outline"
      label={formatCount(lot.bidCount, "bid")}
    />
    <ReserveTag lot={lot} />
  </>
);

const renderRow = (initialLot) => (
  <LotCard
    initialLot={initialLot}
    renderFooter={(lot) => <LotStatusTags lot={lot} />}
  />
);

const DealerLots = () => {
  const { formatDay } = useLocale();
  const { data: auctions = [] } = useAuctions();
  const [endAt, setEndAt] = useState(null);
  const [statusFilter, setStatusFilter] = useState("all");
  const weekOptions = auctions.map((auction) => ({
    value: auction.endAt,
    label: formatDay(auction.endAt),
  }));
  return (
    <>
      <ChipRadioGroup
        options={[{ value: null, label: "All weeks" }, ...weekOptions]}
        value={endAt}
        onChange={setEndAt}
      />
      <ChipRadioGroup
        options={STATUS_FILTERS}
        value={statusFilter}
        onChange={setStatusFilter}
      />
      <LotList
        key={statusFilter + endAt}
        query={useDealerLots({ endAt, [statusFilter]: true })}
        renderRow={renderRow}
        emptyState={
          <StatusCard
            icon="storefront-outline"
            tone="blue"
            title="No lots here"
            text="Try another week, or all lots."
          />
        }
      />
    </>
  );
};

export const DealerLotsScreen = () => (
  <Screen isWide title="Dealer Lots">
    {useSession().dealerId ? (
      <DealerLots />
    ) : (
      <ScreenBody>
        <BrowsePrompt
          icon="storefront-outline"
          tone="blue"
          title="This account isn't linked to a dealer"
        />
      </ScreenBody>
    )}
  </Screen>
);
