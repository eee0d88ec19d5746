import { getDistance } from "geolib";
import { formatNumber } from "../../functions/auction/money.js";

const KM_PER_UNIT = { km: 1, mi: 1.609344 };

export const convertToKm = (distance, unit) => distance * KM_PER_UNIT[unit];

export const formatDistance = (distanceKm, unit) =>
  `${formatNumber(Math.round(distanceKm / KM_PER_UNIT[unit]))} ${unit}`;

/** Returns the great-circle distance between two `{ lat, lng }` points. */
export const getDistanceKm = (origin, { lat, lng }) =>
  getDistance(origin, { lat, lng }) / 1000;
