import { formatNumber } from "../../functions/auction/money.js";

/** Example: "1 lot", "4,711 lots". */
export const formatCount = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;

/** Joins the truthy `parts` with a middle dot. */
export const joinWithDots = (...parts) => parts.filter(Boolean).join(" · ");

/** Joins the truthy `parts` with commas. */
export const joinWithCommas = (...parts) => parts.filter(Boolean).join(", ");

export const formatLocation = ({ city, region }) =>
  joinWithCommas(city, region);

/** Returns a lot's mileage, or else its hours, or null if it has neither. */
export const formatMeterReading = ({ specs }) => {
  if (specs?.mileage != null) return `${formatNumber(specs.mileage)} mi`;
  return specs?.hours == null ? null : `${formatNumber(specs.hours)} h`;
};

export const getPriceLabel = (lot) => {
  if (lot.state === "sold") return "Sold for";
  if (lot.bidCount === 0) return "Starting price";
  return lot.state === "unsold" || lot.state === "withdrawn"
    ? "Last bid"
    : "Current price";
};
