// Masks for react-native-mask-input. No mask drops a digit of a valid typed or pasted value.

const UNGROUPED_DIGITS = "9".repeat(20);

/** Converts `pattern` to a mask, where "9" is any digit and other characters are literals. */
const createMask = (pattern) =>
  [...pattern].map((character) => (character === "9" ? /\d/ : character));

/** Groups a ten-digit national number. A number with a country code is left ungrouped. */
export const getPhoneMask = (text = "") => {
  if (text.includes("+")) return [/\+/, ...createMask(UNGROUPED_DIGITS)];
  const digits = text.replace(/\D/g, "");
  const hasCountryCode = digits.startsWith("1") || digits.length > 10;
  return createMask(hasCountryCode ? UNGROUPED_DIGITS : "(999) 999-9999");
};

export const CARD_NUMBER_MASK = createMask("9999 9999 9999 9999 9999");

/** Accepts "0429", "4/29" and "04/2029". */
export const getExpiryMask = (text = "") => {
  const hasOneDigitMonth = /^([2-9]|1\D)/.test(text);
  return createMask(hasOneDigitMonth ? "9/9999" : "99/9999");
};
