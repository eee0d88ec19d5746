export const SORTS = [
  "lotNumber",
  "year",
  "manufacturer",
  "model",
  "category",
  "location",
  "timeRemaining",
];

export const LIST_FILTERS = [
  "industry",
  "kind",
  "category",
  "manufacturer",
  "country",
  "region",
];

export const RANGE_FILTERS = [
  "year",
  "price",
  "hours",
  "mileage",
  "horsepower",
];

export const MAX_SEARCH_LENGTH = 200;
export const MAX_PAGE_SIZE = 100;
export const DEFAULT_PAGE_SIZE = 24;
export const MAX_FILTER_VALUES = 500;

/** The one order beside `SORTS`. It needs the user's position. */
export const DISTANCE_SORT = "distance";
