import { RequireAccount } from "../../components/account/RequireAccount.js";
import { Screen } from "../../components/common/Screen.js";
import { LotList } from "../../components/lots/LotList.js";
import { BrowsePrompt } from "../../components/lots/BrowsePrompt.js";
import { WatchRow } from "../../components/watchList/WatchRow.js";
import { usePrefetchLots } from "../../hooks/useLot.js";
import { useWatches } from "../../hooks/useWatches.js";

// `key` prevents FlashList from recycling a row's swipe state for another lot.
const renderRow = ({ lotId }) => <WatchRow key={lotId} lotId={lotId} />;

const WatchedLots = () => {
  const watches = useWatches();
  usePrefetchLots(watches.data);
  return (
    <LotList
      query={watches}
      renderRow={renderRow}
      emptyState={
        <BrowsePrompt
          icon="star-outline"
          tone="amber"
          title="Tap the star on any lot"
          text="It shows here with its live price, and we alert you an hour before it closes."
        />
      }
    />
  );
};

export const WatchListScreen = () => (
  <Screen isTabRoot isWide title="Watch List">
    <RequireAccount
      icon="star-outline"
      tone="amber"
      title="Keep an eye on lots"
      text="Star a lot to follow its price without bidding."
    >
      <WatchedLots />
    </RequireAccount>
  </Screen>
);
