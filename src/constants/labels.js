// Display attributes for each enum value. Every status has a `label` and an `icon`, so it never relies on colour.

export const INDUSTRY_DISPLAY = {
  construction: { label: "Construction", icon: "excavator", tone: "amber" },
  farming: { label: "Farming", icon: "tractor", tone: "green" },
  trucking: { label: "Trucking", icon: "truck", tone: "blue" },
};

export const PHASE_DISPLAY = {
  upcoming: { label: "Upcoming", icon: "calendar-outline", tone: "neutral" },
  proxy: { label: "Max bids open", icon: "trending-up", tone: "blue" },
  live: { label: "Live", icon: "radio-outline", tone: "amber" },
  closing: { label: "Closing", icon: "hourglass-outline", tone: "neutral" },
  sold: { label: "Sold", icon: "hammer", tone: "green" },
  unsold: { label: "Unsold", icon: "remove-circle-outline", tone: "neutral" },
  withdrawn: { label: "Withdrawn", icon: "ban", tone: "red" },
};

export const RESERVE_DISPLAY = {
  none: { label: "No reserve", icon: "checkmark-circle", tone: "green" },
  met: { label: "Reserve met", icon: "checkmark-circle", tone: "green" },
  "not-met": { label: "Reserve not met", icon: "lock-closed", tone: "amber" },
};

export const BID_STATUS_DISPLAY = {
  leading: { label: "High bidder", icon: "checkmark-circle", tone: "green" },
  outbid: { label: "Outbid", icon: "alert-circle", tone: "red" },
  won: { label: "Won", icon: "trophy", tone: "green" },
  lost: { label: "Lost", icon: "close-circle", tone: "neutral" },
  "reserve-not-met": RESERVE_DISPLAY["not-met"],
  withdrawn: PHASE_DISPLAY.withdrawn,
};

export const ALERT_DISPLAY = {
  outbid: BID_STATUS_DISPLAY.outbid,
  endingSoon: { label: "Ending soon", icon: "time", tone: "amber" },
  won: BID_STATUS_DISPLAY.won,
  withdrawn: PHASE_DISPLAY.withdrawn,
  message: { label: "Message", icon: "chatbubble", tone: "blue" },
};
