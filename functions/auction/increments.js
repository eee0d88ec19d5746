/** [price from, increment], highest band first. */
const BANDS = [
  [100_000, 500],
  [25_000, 250],
  [5_000, 100],
  [1_000, 50],
  [0, 25],
];

/** The least amount that beats `amount` by a full increment. */
export const oneStepAbove = (amount) =>
  amount + BANDS.find(([from]) => amount >= from)[1];

/** The least that the next bid on a lot may be. */
export const nextAmount = (lot) =>
  lot.bidCount > 0 ? oneStepAbove(lot.currentPrice) : lot.startingPrice;
