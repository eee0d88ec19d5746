import { memoize } from "es-toolkit";
import { getDistance } from "geolib";

/**
 * Gives a listing's straight-line distance from `near`, or null if it has no position. Lots stand
 * together in dealers' yards, so each place is measured once.
 */
export const kilometresFrom = (near) => {
  const measure = memoize((lat) =>
    memoize((lng) => getDistance(near, { lat, lng }) / 1000),
  );
  return ({ lat, lng }) =>
    lat === null || lng === null ? null : measure(lat)(lng);
};
