import { Timestamp } from "firebase-admin/firestore";
import { alertRecord } from "../alerts/records.js";
import { lotTitle } from "../auction/lots.js";
import { priceText } from "../bids/records.js";

/** A sold lot's sale, which introduces winner and dealer, and the winner's alert. No fee is added. */
export const saleRecords = (lot, { bidder, dealer, now }) => [
  {
    path: `sales/${lot.id}`,
    data: {
      lotId: lot.id,
      auctionId: lot.auctionId,
      bidderId: lot.highBidderId,
      dealerId: lot.dealerId,
      amount: lot.currentPrice,
      currency: lot.currency,
      bidderName: [bidder?.firstName, bidder?.lastName].join(" ").trim(),
      bidderPhone: bidder?.phone ?? "",
      dealerName: dealer?.name ?? "",
      dealerPhone: dealer?.phone ?? "",
      createdAt: Timestamp.fromMillis(now),
    },
  },
  alertRecord({
    userId: lot.highBidderId,
    type: "won",
    cause: lot.id,
    now,
    title: `You won lot ${lot.lotNumber}`,
    body: `${lotTitle(lot)} is yours for ${priceText(lot)}. Contact the seller to arrange payment and pickup.`,
    lotId: lot.id,
  }),
];
