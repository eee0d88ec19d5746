import { groupBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";

// Exposure is the amount that a user would owe if they won every lot that they lead.

const isLeading = ({ status }) => status === "leading";

const sumBids = (bids) => ({
  lotCount: bids.length,
  currentTotal: sumBy(bids, ({ price }) => price),
  maxTotal: sumBy(bids, ({ amount }) => amount),
});

/** Returns `{ currency, lotCount, currentTotal, maxTotal }` for each currency, USD first. */
export const getExposureByCurrency = (bids) =>
  Object.entries(groupBy(bids.filter(isLeading), ({ currency }) => currency))
    .map(([currency, leadingBids]) => ({ currency, ...sumBids(leadingBids) }))
    .sort((a, b) => b.currency.localeCompare(a.currency));

/** Returns the exposure in the currency of `lot` if the user led it with `maxAmount`, and the `increase`. */
export const getExposureAfterBid = (bids, lot, maxAmount) => {
  const leadingBids = bids.filter(
    (bid) => isLeading(bid) && bid.currency === lot.currency,
  );
  const otherLots = sumBids(
    leadingBids.filter(({ lotId }) => lotId !== lot.id),
  );
  const maxTotal = otherLots.maxTotal + maxAmount;
  const increase = Math.max(0, maxTotal - sumBids(leadingBids).maxTotal);
  return { lotCount: otherLots.lotCount + 1, maxTotal, increase };
};
