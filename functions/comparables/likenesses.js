import { termOf, wordsOf } from "../search/text/words.js";

const YEARS_EITHER_WAY = 3;
const POWER_EITHER_WAY = 0.15;

/** "F-350" of "F-350 Crew Cab", "320" of "320D" and "35" of "35G". A size such as 72" is none. */
const SERIES = /^(\p{L}+[ -]?\d+|\d{3,}|\d+(?=\p{L}))/u;

const isSpecific = (name) =>
  Boolean(name) && !/^(other|misc|unknown)/i.test(name);

const keyOf = (name) => termOf(wordsOf(name).flat());

const seriesOf = ({ model }) => SERIES.exec(model ?? "")?.[0];

const isBetween = (value, low, high) => value >= low && value <= high;

/** Sales from the lot's manufacturer for which `nameOf` gives the same, however it is spelled. */
const sameName = (lot, nameOf) => (sale) =>
  keyOf(sale.manufacturer) === keyOf(lot.manufacturer) &&
  keyOf(nameOf(sale)) === keyOf(nameOf(lot));

const sameModel = (lot) =>
  isSpecific(lot.model) &&
  [lot.manufacturer, lot.category].some(isSpecific) && {
    match: [lot.manufacturer, lot.model].filter(Boolean).join(" "),
    fits: sameName(lot, ({ model }) => model),
  };

const sameSeries = (lot) =>
  isSpecific(lot.manufacturer) &&
  seriesOf(lot) && {
    match: `${lot.manufacturer} ${seriesOf(lot)} series`,
    fits: sameName(lot, seriesOf),
  };

const samePower = ({ category, specs }) => {
  if (!isSpecific(category) || !specs?.horsepower) return null;
  const margin = Math.round(specs.horsepower * POWER_EITHER_WAY);
  const [low, high] = [specs.horsepower - margin, specs.horsepower + margin];
  return {
    match: `${category} of ${low} to ${high} hp`,
    fits: (sale) => isBetween(sale.specs?.horsepower, low, high),
  };
};

const ofLikeAge = ({ year, endAt }, likeness) => {
  if (!likeness || !year) return null;
  const newest = Math.max(year, new Date(endAt).getUTCFullYear());
  const first = year - YEARS_EITHER_WAY;
  const last = Math.min(year + YEARS_EITHER_WAY, newest);
  return {
    match: `${likeness.match}, ${first} to ${last}`,
    fits: (sale) => likeness.fits(sale) && isBetween(sale.year, first, last),
  };
};

/**
 * The ways in which a sale in a lot's category can be like it, closest first, as `{ match, fits }`.
 * A manufacturer alone is none: one maker's excavators weigh from 1 to 90 tonnes.
 */
export const likenessesOf = (lot) =>
  [
    ofLikeAge(lot, sameModel(lot)),
    ofLikeAge(lot, sameSeries(lot)),
    sameModel(lot),
    sameSeries(lot),
    ofLikeAge(lot, samePower(lot)),
  ].filter(Boolean);
