import { pickBy } from "es-toolkit/object";
import { parseWholeNumber } from "../../functions/auction/money.js";

/** Fields that are not listed apply to every industry. */
const INDUSTRIES_BY_FIELD = {
  kind: ["construction", "farming"],
  hours: ["construction", "farming"],
  mileage: ["trucking"],
};

/** Returns true if `field` applies to at least one industry selected in `filters`. */
export const isFieldApplicable = (
  field,
  { industry: selectedIndustries = [] },
) => {
  const fieldIndustries = INDUSTRIES_BY_FIELD[field];
  if (!fieldIndustries || selectedIndustries.length === 0) return true;
  return selectedIndustries.some((industry) =>
    fieldIndustries.includes(industry),
  );
};

/** `value` is a list of options, a `{ min, max }` range or a number. */
const isFilterSet = (value) => {
  if (value == null) return false;
  return (
    typeof value !== "object" ||
    Object.values(value).some((entry) => entry != null)
  );
};

/** Returns a copy of `filters` with `field` set to `value`, without empty or inapplicable fields. */
export const setFilter = (filters, field, value) => {
  const nextFilters = { ...filters, [field]: value };
  return pickBy(
    nextFilters,
    (filterValue, name) =>
      isFilterSet(filterValue) && isFieldApplicable(name, nextFilters),
  );
};

/** Returns undefined for empty `text`, and null for invalid `text`. */
const parseBound = (text) =>
  text.trim() === "" ? undefined : parseWholeNumber(text.replace("$", ""));

/** Parses the `{ min, max }` input strings. Returns `{ range }`, or a user-facing `{ error }`. */
export const parseRange = (inputs) => {
  const min = parseBound(inputs.min);
  const max = parseBound(inputs.max);
  if (min === null || max === null)
    return { error: "Enter whole numbers, such as 2,500" };
  if (min > max) return { error: "The first figure is above the second" };
  return { range: { min, max } };
};
