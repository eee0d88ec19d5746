import {
  MAX_AMOUNT,
  formatNumber,
  parseWholeNumber,
} from "../../../functions/auction/money.js";
import { BadCell } from "./problems.js";

// Each reader takes a cell's text and the row's values so far, and returns a value or a BadCell.

export const KILOMETRES = /(?<![a-z])(kms?(?![a-z])|kil[oó]m[a-zéè]*)/i;

const KILOMETRES_A_MILE = 1.609344;
const FIRST_YEAR = 1850;
const LAST_YEAR = new Date().getFullYear() + 2;

const CURRENCY_MARKS = new Map([
  ...["US", "USD"].map((mark) => [mark, "USD"]),
  ...["C", "CA", "CAD", "CAN", "CDN"].map((mark) => [mark, "CAD"]),
]);

/** "18 000,00" and "18.000,00" can only be 18000, so their decimal comma is no guess. */
const withoutDecimalComma = (text) =>
  /^(\d[\d\s]*|\d{1,3}(\.\d{3})+),00?$/.exec(text)?.[1].replaceAll(".", "") ??
  text;

const wholeNumber = (text, min, max) => {
  const figure = text.trim();
  const number = parseWholeNumber(withoutDecimalComma(figure));
  if (number !== null && number >= min && number <= max) return number;
  return new BadCell(
    /^\d{1,3}\.\d{3}$/.test(figure)
      ? "is ambiguous: the point could mark thousands or decimals. Write a whole number with no point."
      : `must be a whole number from ${min} to ${formatNumber(max)}.`,
  );
};

export const year = (text) => {
  const number = parseWholeNumber(withoutDecimalComma(text));
  return number >= FIRST_YEAR && number <= LAST_YEAR
    ? number
    : new BadCell(`must be a year from ${FIRST_YEAR} to ${LAST_YEAR}.`);
};

const measure = (unit, max) => (text) =>
  wholeNumber(text.replace(unit, ""), 0, max);

export const hours = measure(/(hours?|hrs?|h)\.?$/i, 500_000);

export const horsepower = measure(/hp$/i, 10_000);

const miles = measure(/(miles?|mi)\.?$/i, 5_000_000);

export const mileage = (text) => {
  if (!KILOMETRES.test(text)) return miles(text);
  const distance = parseWholeNumber(text.replace(KILOMETRES, ""));
  const inMiles = formatNumber(Math.round(distance / KILOMETRES_A_MILE));
  return new BadCell(
    `is in kilometres. Give it in miles${distance ? `: ${inMiles}` : ""}.`,
  );
};

export const price = (text, { currency }) => {
  const [, before, figure, after] =
    /^([a-z$\s]*)(\d(?:[\d.,\s]*\d)?)([a-z$\s]*)$/i.exec(text) ?? [];
  if (!figure) return wholeNumber(text, 1, MAX_AMOUNT);

  for (const mark of `${before} ${after}`.match(/[a-z]+/gi) ?? []) {
    const marked = CURRENCY_MARKS.get(mark.toUpperCase());
    if (!marked) {
      return new BadCell("must be US or Canadian dollars, such as $18,000.");
    }
    if (currency && marked !== currency) {
      return new BadCell(
        `is in ${marked}, but the row's currency is ${currency}.`,
      );
    }
  }
  return wholeNumber(figure, 1, MAX_AMOUNT);
};

export const reserve = (text, values) => {
  if (/^no reserve$/i.test(text)) return null;
  const amount = price(text, values);
  if (amount instanceof BadCell) {
    return new BadCell(`${amount.message} For no reserve, leave it empty.`);
  }
  return amount < values.startingPrice
    ? new BadCell("is below the starting price.")
    : amount;
};

/** Decimal degrees. `positive` and `negative` are the compass letters that may follow them. */
export const degrees = (positive, negative) => {
  const form = new RegExp(
    `^([+−–-]?)(\\d{1,3}(?:[.,]\\d+)?)°?\\s?([${positive}${negative}]?)$`,
  );
  return (text) => {
    const [, sign, figure, letter] = form.exec(text.toUpperCase()) ?? [];
    if (!figure || (sign && letter)) {
      return new BadCell("must be decimal degrees, such as 40.7 or -99.08.");
    }
    const size = Number(figure.replace(",", "."));
    return letter === negative || (sign && sign !== "+") ? -size : size;
  };
};
