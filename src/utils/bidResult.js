import { nextAmount } from "../../functions/auction/increments.js";
import { standingOf } from "../../functions/auction/outcome.js";
import { isFinal } from "../../functions/auction/windows.js";
import { BID_STATUS_DISPLAY } from "../constants/labels.js";

const NOT_PLACED_MESSAGE = "Your bid was not placed";
const RETRYABLE_REASONS = [
  "too-low",
  "cancelled",
  "max-not-raised",
  "max-only",
  "below-reserve",
  "busy",
];

const getRefusalText = (reason, message) => {
  if (reason === "cancelled")
    return { title: NOT_PLACED_MESSAGE, text: `${message}.` };
  if (reason === "below-reserve")
    return {
      title: message,
      text: "The price is unchanged, and your max still stands.",
    };
  return { title: message, text: `${NOT_PLACED_MESSAGE}.` };
};

const describeRefusal = (
  lot,
  { reason, message, nextAmount: serverNextAmount = 0 },
) => {
  const isLotStale = serverNextAmount > nextAmount(lot);
  return {
    status: "refused",
    ...getRefusalText(reason, message),
    currentPrice: isLotStale ? null : lot.currentPrice,
    nextAmount: isLotStale ? serverNextAmount : nextAmount(lot),
    canRetry: RETRYABLE_REASONS.includes(reason),
  };
};

const describeStatus = (lot, { userId, response }, isLeading) => {
  if (isFinal(lot)) {
    const status = standingOf(lot, userId);
    return {
      status,
      title: BID_STATUS_DISPLAY[status].label,
      text: "Your bid was placed, and bidding has since ended.",
    };
  }
  if (isLeading) return { status: "leading", title: "You're the high bidder" };
  if (response.status === "outbid") {
    return {
      status: "outbid",
      canRetry: true,
      title: "Outbid by a proxy bid",
      text: "Another bidder's earlier max is at least as high as yours.",
    };
  }
  return {
    status: "outbid",
    canRetry: true,
    title: "You've been outbid",
    text: "Your bid counted, and someone has since bid more.",
  };
};

/**
 * Returns the Bid Sheet's content for a completed `submission`. If `lot` has more bids than the
 * response, the status and amounts come from `lot`.
 */
export const describeBidResult = (lot, submission) => {
  const { userId, response, refusal } = submission;
  if (refusal) return describeRefusal(lot, refusal);

  const isResponseStale = lot.bidCount > response.bidCount;
  const isLeading = isResponseStale
    ? lot.highBidderId === userId
    : response.status === "leading";
  return {
    ...describeStatus(lot, submission, isLeading),
    currentPrice: isResponseStale ? lot.currentPrice : response.currentPrice,
    nextAmount: isResponseStale ? nextAmount(lot) : response.nextAmount,
    maxAmount: response.yourMax,
  };
};
