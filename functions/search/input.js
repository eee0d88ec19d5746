import * as z from "zod";
import {
  DEFAULT_PAGE_SIZE,
  DISTANCE_SORT,
  LIST_FILTERS,
  MAX_FILTER_VALUES,
  MAX_PAGE_SIZE,
  MAX_SEARCH_LENGTH,
  RANGE_FILTERS,
  SORTS,
} from "../auction/searchOptions.js";
import { BAD_CURSOR } from "./page.js";

/** Firebase's client sends undefined as null, so both mean absent. */
const optional = (schema, fallback) =>
  schema.nullish().transform((value) => value ?? fallback);

const oneOf = (name, values) =>
  z.enum(values, `${name} must be one of: ${values.join(", ")}`);

const only = (name, shape) =>
  z.strictObject(shape, `${name} takes only: ${Object.keys(shape).join(", ")}`);

const between = (name, min, max) => {
  const message = `${name} must be a number from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
};

const typed = (name) =>
  z
    .string(`${name} must be text`)
    .max(
      MAX_SEARCH_LENGTH,
      `${name} holds at most ${MAX_SEARCH_LENGTH} characters`,
    );

const list = (field) => {
  const message = `The ${field} filter takes a list of up to ${MAX_FILTER_VALUES} names`;
  return z.array(z.string(message), message).max(MAX_FILTER_VALUES, message);
};

const range = (field) => {
  const bound = z.number(`The ${field} filter's min and max must be numbers`);
  return only(`The ${field} filter`, {
    min: optional(bound, -Infinity),
    max: optional(bound, Infinity),
  }).refine(
    ({ min, max }) => min <= max,
    `The ${field} filter's min is above its max`,
  );
};

const each = (fields, schemaOf) =>
  Object.fromEntries(fields.map((field) => [field, optional(schemaOf(field))]));

const BAD_RADIUS = "withinKm must be a number above 0";

export const searchSchema = only("A search", {
  text: optional(typed("A search"), ""),
  filters: optional(
    only("filters", {
      ...each(LIST_FILTERS, list),
      ...each(RANGE_FILTERS, range),
      withinKm: optional(z.number(BAD_RADIUS).positive(BAD_RADIUS)),
    }),
    {},
  ),
  sort: optional(oneOf("sort", [...SORTS, DISTANCE_SORT]), "timeRemaining"),
  direction: optional(oneOf("direction", ["asc", "desc"]), "asc"),
  cursor: optional(z.string(BAD_CURSOR)),
  pageSize: optional(
    between("pageSize", 1, MAX_PAGE_SIZE).int("pageSize must be whole"),
    DEFAULT_PAGE_SIZE,
  ),
  near: optional(
    only("near", {
      lat: between("lat", -90, 90),
      lng: between("lng", -180, 180),
    }),
  ),
}).refine(
  ({ near, sort, filters }) =>
    near || (sort !== DISTANCE_SORT && !filters.withinKm),
  { path: ["near"], message: "Searching by distance needs your position" },
);

export const findLotSchema = z.object(
  { lotNumber: typed("A lot number") },
  "findLot takes a lotNumber",
);
