import { maxBy, median } from "es-toolkit";
import { lotTitle } from "../auction/lots.js";
import { likenessesOf } from "./likenesses.js";

const MIN_SALES_FOR_RANGE = 3;
const MAX_SALES = 20;

const rangeOf = (prices) =>
  prices.length < MIN_SALES_FOR_RANGE
    ? { median: null, low: null, high: null }
    : {
        median: Math.round(median(prices)),
        low: Math.min(...prices),
        high: Math.max(...prices),
      };

/**
 * What a lot's likes sold for, among candidates of its category and currency: by the closest
 * likeness with enough sales for a range, or else by the one with the most.
 */
export const compareSales = (lot, candidates) => {
  const others = candidates
    .filter(({ id, kind }) => id !== lot.id && kind === lot.kind)
    .sort((a, b) => b.endAt - a.endAt);
  const tiers = likenessesOf(lot).map(({ match, fits }) => ({
    match,
    sales: others.filter(fits).slice(0, MAX_SALES),
  }));
  const closest =
    tiers.find((tier) => tier.sales.length >= MIN_SALES_FOR_RANGE) ??
    maxBy(tiers, (tier) => tier.sales.length);
  const { match = lotTitle(lot), sales = [] } = closest ?? {};
  return {
    currency: lot.currency,
    count: sales.length,
    match,
    ...rangeOf(sales.map(({ currentPrice }) => currentPrice)),
    sales,
  };
};
