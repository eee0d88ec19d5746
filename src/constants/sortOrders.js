import { DISTANCE_SORT } from "../../functions/auction/searchOptions.js";

const ALPHABETICAL = { asc: "A to Z", desc: "Z to A" };

/** The label of each sort key and of its two directions. */
export const SORT_LABELS = {
  lotNumber: { name: "Lot number", asc: "lowest first", desc: "highest first" },
  year: { name: "Year", asc: "oldest first", desc: "newest first" },
  manufacturer: { name: "Manufacturer", ...ALPHABETICAL },
  model: { name: "Model", ...ALPHABETICAL },
  category: { name: "Category", ...ALPHABETICAL },
  location: { name: "Location", ...ALPHABETICAL },
  timeRemaining: {
    name: "Time remaining",
    asc: "least first",
    desc: "most first",
  },
};

export const DEFAULT_ORDER = { sort: "timeRemaining", direction: "asc" };
export const NEAREST_ORDER = { sort: DISTANCE_SORT, direction: "asc" };

export const getOrderLabel = ({ sort, direction }) =>
  sort === DISTANCE_SORT
    ? "Nearest"
    : `${SORT_LABELS[sort].name}, ${SORT_LABELS[sort][direction]}`;
