import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { mapValues } from "es-toolkit/object";
import { openingState } from "../auction/applyBid.js";
import { closeDate } from "../auction/calendar.js";
import { lotStateIn, windowsOf } from "../auction/windows.js";

// The catalogue's stored shapes. Each record is `{ path, data }`, ready for a batch.

export const auctionRecord = (endAt, state = "scheduled") => ({
  path: `auctions/${closeDate(endAt)}`,
  data: {
    ...mapValues(windowsOf(endAt), (time) => Timestamp.fromMillis(time)),
    state,
  },
});

export const lotIdOf = (auction, lotNumber) => `${auction.id}-${lotNumber}`;

/** A lot's gallery: its photos, then its videos. */
export const mediaRecords = (lotId, { photos = [], videos = [] }) =>
  [
    ...photos.map((key) => ({ type: "photo", key })),
    ...videos.map((key) => ({ type: "video", key })),
  ].map((item, order) => ({
    path: `media/${lotId}_${order}`,
    data: { lotId, ...item, order, width: null, height: null },
  }));

/** A new lot, then its secret, then its media. `auction` is `{ id, endAt, state }`. */
export const newLotRecords = (
  auction,
  { reservePrice = null, photos, videos, ...listing },
) => {
  const id = lotIdOf(auction, listing.lotNumber);
  const secret = { reservePrice };
  const lot = Object.assign(listing, openingState(listing, secret), {
    photoKey: photos?.[0] ?? null,
    auctionId: auction.id,
    endAt: Timestamp.fromMillis(auction.endAt),
    state: lotStateIn(auction.state),
    updatedAt: FieldValue.serverTimestamp(),
  });
  return [
    { path: `lots/${id}`, data: lot },
    { path: `lotSecrets/${id}`, data: secret },
    ...mediaRecords(id, { photos, videos }),
  ];
};
