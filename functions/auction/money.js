export const MAX_AMOUNT = 10_000_000;

export const CURRENCY_SIGNS = { USD: "US$", CAD: "CA$" };

const grouped = new Intl.NumberFormat("en-US");

export const formatNumber = (number) => grouped.format(number);

export const formatMoney = (amount, currency) =>
  CURRENCY_SIGNS[currency] + formatNumber(amount);

export const isAmount = (amount) =>
  Number.isInteger(amount) && amount >= 1 && amount <= MAX_AMOUNT;

const WHOLE =
  /^(\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?:\s\d{3})+)(?:\.0{0,2})?$/;

/** Reads "45,000", "45 000" or "45000.00". Null for anything else, such as "45,50" or "45.000". */
export const parseWholeNumber = (text) => {
  const digits = WHOLE.exec(text.trim())?.[1];
  return digits ? Number(digits.replace(/\D/g, "")) : null;
};

/** Reads an amount as people type it. Returns `{ amount }`, or `{ problem }` fit to show. */
export const parseAmount = (text) => {
  const figure = text.trim().replace(/^\$|\$$/, "");
  const amount = parseWholeNumber(figure);
  if (isAmount(amount)) return { amount };
  if (figure === "" || amount === 0) return { problem: "Enter an amount" };
  return amount === null
    ? { problem: "Enter whole dollars, such as 45,000" }
    : { problem: `Amounts go up to ${formatNumber(MAX_AMOUNT)}` };
};
