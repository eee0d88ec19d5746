import { readLotNumber } from "../../../functions/auction/lots.js";
import { formatNumber } from "../../../functions/auction/money.js";
import { readCountry, readRegion } from "../../../functions/auction/places.js";
import { quote } from "../wording.js";
import { BadCell } from "./problems.js";

// Each reader takes a cell's text and the row's values so far, and returns a value or a BadCell.

const MONTH = "(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)";
const DATE = new RegExp(`^(\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`);
const LOT_NUMBER = /^[A-Z\d][A-Z\d-]{0,19}$/;
const MEDIA_KEY = /^(?!.*\.\.)\w[\w./-]{0,199}$/;
const KEY_SEPARATOR = /[|;,\n]|(?<=\.\w{3,4})\s/;

const either = new Intl.ListFormat("en-GB", { type: "disjunction" });

export const paragraphs = (maxLength) => (text) =>
  text.length > maxLength
    ? new BadCell(`is longer than ${formatNumber(maxLength)} characters.`)
    : text.replace(/\r\n?/g, "\n").replaceAll("\u00A0", " ");

/** A name on one line. Autocorrect's F–350 and O’Neill are the same names as F-350 and O'Neill. */
export const line = (maxLength) => (text) =>
  paragraphs(maxLength)(
    text
      .replace(/\s+/g, " ")
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/\p{Pd}/gu, "-"),
  );

/** Text that a spreadsheet takes for a number or a date, unless it is typed `'0042` or `="0042"`. */
export const code = (read) => (text) =>
  DATE.test(text)
    ? new BadCell(
        "was turned into a date by the spreadsheet. Format the column as text and type it again.",
      )
    : read(text.replace(/^="(.+)"$|^'(\w+)$/, "$1$2"));

export const lotNumber = code((text) => {
  const number = readLotNumber(text);
  return LOT_NUMBER.test(number)
    ? number
    : new BadCell("must be 1 to 20 letters, digits or dashes.");
});

export const oneOf = (choices) => (text) =>
  choices.find((choice) => choice.toLowerCase() === text.toLowerCase()) ??
  new BadCell(`must be ${either.format(choices)}.`);

export const country = (text) =>
  readCountry(text) ?? new BadCell("must be US, CA or MX, or their names.");

export const region = (text, values) =>
  values.country &&
  (readRegion(values.country, text) ??
    new BadCell(`is not a state or province of ${values.country}.`));

export const mediaKeys = (maxCount) => (text) => {
  const keys = text
    .split(KEY_SEPARATOR)
    .map((key) => key.trim())
    .filter(Boolean);
  if (keys.length > maxCount) {
    return new BadCell(`has more than ${maxCount} keys.`);
  }
  const bad = keys.find((key) => !MEDIA_KEY.test(key));
  return bad
    ? new BadCell(
        `must be keys such as 4412/front.jpg, with | between them. ${quote(bad)} is not one.`,
      )
    : keys;
};
