import {
  isPossiblePhoneNumber,
  parsePhoneNumberFromString,
} from "libphonenumber-js/min";

/** Mexico dropped these dialling prefixes in 2019, but saved contacts still carry them. */
const LEGACY_MEXICAN_PREFIX = /^\+52(?:044|045|01|1)(?=\d{10}$)/;

/** libphonenumber accepts 7 digits after +1, because of Canada's 310 service numbers. */
const MISSING_AREA_CODE = /^\+1\d{7}$/;

/** Parses `text` as a phone number of `country`. Returns it in E.164 format, or undefined if invalid. */
export const parsePhone = (text, country = "US") => {
  const parsed = parsePhoneNumberFromString(text, country);
  if (!parsed) return undefined;
  const number = parsed.number.replace(LEGACY_MEXICAN_PREFIX, "+52");
  const isComplete =
    isPossiblePhoneNumber(number) && !MISSING_AREA_CODE.test(number);
  return isComplete ? number : undefined;
};

export const formatPhone = (phone) =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;

/** Splits the E.164 `phone` into `{ country, digits }`. Outside US, CA and MX, `digits` is the whole number. */
export const splitPhone = (phone) => {
  const parsed = parsePhoneNumberFromString(phone);
  return ["US", "CA", "MX"].includes(parsed?.country)
    ? { country: parsed.country, digits: parsed.nationalNumber }
    : { digits: phone };
};
