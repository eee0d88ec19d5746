import { HOUR_MS } from "../../functions/auction/windows.js";

export const USER_ID = "user-1";

const now = Date.now();

export const LOT = {
  id: "lot-1",
  lotNumber: "4412",
  dealerId: "dealer-1",
  industry: "farming",
  category: "Tractors",
  manufacturer: "John Deere",
  model: "8320R",
  year: 2019,
  city: "Kearney",
  region: "NE",
  country: "US",
  lat: 40.6995,
  lng: -99.0815,
  currency: "USD",
  startingPrice: 1000,
  currentPrice: 2050,
  bidCount: 2,
  highBidderId: "rival-1",
  reserveStatus: "none",
  photoKey: "tractors/front view.webp",
  state: "live",
  // Under an hour away, so the countdown changes every second.
  endAt: now + 0.9 * HOUR_MS,
  updatedAt: now,
};

/** Firestore documents by path. */
export const DOCUMENTS = {
  "lots/lot-1": LOT,
  "dealers/dealer-1": { name: "Sample Equipment", phone: "+13085550100" },
  "media/media-1": { type: "photo", key: LOT.photoKey },
  "users/user-1": {
    firstName: "Sample",
    lastName: "Bidder",
    phone: "+13085550142",
    country: "US",
    region: "NE",
    role: "bidder",
    bidderVerified: true,
    alertPrefs: { outbid: true, endingSoon: true, won: true },
  },
  "maxBids/lot-1_user-1": {
    lotId: LOT.id,
    amount: 2000,
    currency: "USD",
    status: "outbid",
    closesAt: LOT.endAt,
  },
  "watches/user-1_lot-1": { userId: USER_ID, lotId: LOT.id, createdAt: now },
  "threads/lot-1_user-1": {
    lotId: LOT.id,
    bidderId: USER_ID,
    dealerName: "Sample Equipment",
    lastMessage: "It starts cold.",
    lastMessageAt: now,
    bidderUnread: 0,
  },
  "threads/lot-1_user-1/messages/message-1": {
    side: "bidder",
    body: "Does it start cold?",
    createdAt: now,
  },
};

/** Callable responses by function name. */
export const RESPONSES = {
  searchLots: {
    lots: [LOT],
    total: 1,
    cursor: null,
    facets: {
      industry: [{ value: "farming", count: 1 }],
      endAt: [{ value: LOT.endAt, count: 1 }],
    },
  },
  similarSales: { count: 0, sales: [] },
};
