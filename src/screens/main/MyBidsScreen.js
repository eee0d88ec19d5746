import { useState } from "react";
import { RequireAccount } from "../../components/account/RequireAccount.js";
import { AlertsOffNotice } from "../../components/alerts/AlertsOffNotice.js";
import { Screen, ScreenTools } from "../../components/common/Screen.js";
import { SegmentedControl } from "../../components/common/SegmentedControl.js";
import { BidList } from "../../components/myBids/BidList.js";

export const MyBidsScreen = () => {
  const [tab, setTab] = useState("Current");
  return (
    <Screen isTabRoot isWide title="My Bids">
      <RequireAccount
        icon="hammer-outline"
        title="Follow your bids"
        text="See at a glance where you lead and where you're outbid."
      >
        <ScreenTools>
          <SegmentedControl
            options={["Current", "Previous"]}
            value={tab}
            onChange={setTab}
          />
          <AlertsOffNotice />
        </ScreenTools>
        <BidList tab={tab} />
      </RequireAccount>
    </Screen>
  );
};
