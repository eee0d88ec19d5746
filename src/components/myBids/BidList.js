import { usePrefetchLots } from "../../hooks/useLot.js";
import { useCurrentBids, usePreviousBids } from "../../hooks/useMyBids.js";
import { getExposureByCurrency } from "../../utils/exposure.js";
import { LotList } from "../lots/LotList.js";
import { BrowsePrompt } from "../lots/BrowsePrompt.js";
import { BidRow } from "./BidRow.js";
import { ExposurePanel } from "./ExposurePanel.js";

const EMPTY_TITLES = {
  Current: "No bids on open lots",
  Previous: "None of your lots has closed yet",
};

const renderRow = (bid) => <BidRow bid={bid} />;

/** Renders one `tab` of My Bids. Both tabs are fetched, so both are available offline. */
export const BidList = ({ tab }) => {
  const queriesByTab = {
    Current: useCurrentBids(),
    Previous: usePreviousBids(),
  };
  usePrefetchLots(queriesByTab.Current.data);
  usePrefetchLots(queriesByTab.Previous.data);
  const hasBid = Object.values(queriesByTab).some(
    ({ data }) => data?.length > 0,
  );
  const totals =
    tab === "Current"
      ? getExposureByCurrency(queriesByTab.Current.data ?? [])
      : [];

  return (
    <LotList
      key={tab}
      query={queriesByTab[tab]}
      renderRow={renderRow}
      header={totals.length > 0 ? <ExposurePanel totals={totals} /> : null}
      emptyState={
        <BrowsePrompt
          icon="hammer-outline"
          title={hasBid ? EMPTY_TITLES[tab] : "You haven't bid yet"}
          text="Lots you bid on show here, with where you stand."
        />
      }
    />
  );
};
