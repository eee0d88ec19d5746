import { without } from "es-toolkit/array";
import { formatNumber } from "../../functions/auction/money.js";
import { COUNTRIES } from "../../functions/auction/places.js";
import { RANGE_FILTERS } from "../../functions/auction/searchOptions.js";
import { INDUSTRY_DISPLAY } from "../constants/labels.js";
import { formatDistance } from "./distance.js";
import { setFilter } from "./filters.js";

export const FILTER_TITLES = {
  industry: "Industry",
  kind: "Equipment or attachment",
  category: "Category",
  manufacturer: "Manufacturer",
  year: "Year",
  price: "Price",
  hours: "Hours",
  mileage: "Mileage",
  horsepower: "Horsepower",
  country: "Country",
  region: "State or province",
};

const KIND_LABELS = { equipment: "Equipment", attachment: "Attachments" };
const REGIONS = COUNTRIES.flatMap(({ regions }) => regions);

const OPTION_FORMATTERS = {
  industry: (value) => INDUSTRY_DISPLAY[value]?.label,
  kind: (value) => KIND_LABELS[value],
  country: (value) => COUNTRIES.find(({ code }) => code === value)?.name,
  region: (value) => REGIONS.find((region) => region.value === value)?.label,
};

export const getOptionLabel = (field, value) =>
  OPTION_FORMATTERS[field]?.(value) ?? value;

const BOUND_FORMATTERS = {
  year: String,
  price: (bound) => `$${formatNumber(bound)}`,
  hours: (bound) => `${formatNumber(bound)} h`,
  mileage: (bound) => `${formatNumber(bound)} mi`,
  horsepower: (bound) => `${formatNumber(bound)} hp`,
};

const getRangeLabel = (field, { min, max }) => {
  const formatBound = BOUND_FORMATTERS[field];
  if (max == null)
    return field === "year" ? `${min} and newer` : `${formatBound(min)} and up`;
  if (min == null)
    return field === "year" ? `${max} and older` : `Up to ${formatBound(max)}`;
  return `${formatBound(min)} to ${formatBound(max)}`;
};

/** Returns `{ key, label, remainingFilters }` for each active filter value. */
export const getFilterChips = (filters, distanceUnit) => {
  const createChip = (field, label, remainingValue) => ({
    key: field + label,
    label,
    remainingFilters: setFilter(filters, field, remainingValue),
  });
  return Object.entries(filters).flatMap(([field, value]) => {
    if (field === "withinKm")
      return createChip(field, `Within ${formatDistance(value, distanceUnit)}`);
    if (RANGE_FILTERS.includes(field))
      return createChip(field, getRangeLabel(field, value));
    return value.map((option) =>
      createChip(field, getOptionLabel(field, option), without(value, option)),
    );
  });
};
