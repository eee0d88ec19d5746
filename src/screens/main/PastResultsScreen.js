import { useState } from "react";
import { ChipRadioGroup } from "../../components/common/Chip.js";
import { Screen, ScreenBody } from "../../components/common/Screen.js";
import { StatusCard } from "../../components/common/StatusMessage.js";
import { QueryFallback } from "../../components/common/QueryFallback.js";
import { LotList } from "../../components/lots/LotList.js";
import { INDUSTRY_DISPLAY } from "../../constants/labels.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useAuctions, useSoldLots } from "../../hooks/useLotLists.js";

const INDUSTRY_OPTIONS = [
  { value: null, label: "All" },
  ...Object.entries(INDUSTRY_DISPLAY).map(([value, { label }]) => ({
    value,
    label,
  })),
];

const EMPTY_STATE = (
  <StatusCard
    icon="stats-chart-outline"
    title="No sales to show"
    text="Sold lots appear here after each Wednesday's close."
  />
);

const SoldLots = ({ auctions }) => {
  const { formatDay } = useLocale();
  const [auctionId = auctions[0].id, setAuctionId] = useState();
  const [industry, setIndustry] = useState(null);
  const weekOptions = auctions.map(({ id, endAt }) => ({
    value: id,
    label: formatDay(endAt),
  }));
  return (
    <>
      <ChipRadioGroup
        options={weekOptions}
        value={auctionId}
        onChange={setAuctionId}
      />
      <ChipRadioGroup
        options={INDUSTRY_OPTIONS}
        value={industry}
        onChange={setIndustry}
      />
      <LotList
        key={auctionId + industry}
        query={useSoldLots({ auctionId, industry })}
        emptyState={EMPTY_STATE}
      />
    </>
  );
};

export const PastResultsScreen = () => {
  const auctions = useAuctions();
  const closedAuctions = auctions.data?.filter(
    ({ state }) => state === "closed",
  );
  return (
    <Screen isWide title="Auction results">
      {closedAuctions?.length > 0 ? (
        <SoldLots auctions={closedAuctions} />
      ) : (
        <ScreenBody>
          {closedAuctions ? EMPTY_STATE : <QueryFallback query={auctions} />}
        </ScreenBody>
      )}
    </Screen>
  );
};
