import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/** Parses `text` as a phone number of `country`. Returns it in E.164 format, or undefined if invalid. */
export const parsePhone = (text, country = "US") => {
  const phone = parsePhoneNumberFromString(text, country);
  return phone?.isPossible() ? phone.number : undefined;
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
