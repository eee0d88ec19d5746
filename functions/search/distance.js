import { getDistance } from "geolib";

/** Gives a listing's straight-line distance from `near`, or null if it has no position. */
export const kilometresFrom =
  (near) =>
  ({ lat, lng }) =>
    lat === null || lng === null
      ? null
      : getDistance(near, { lat, lng }) / 1000;
