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
