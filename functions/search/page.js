import { attempt, pick } from "es-toolkit";
import * as z from "zod";
import { Refusal } from "../platform/callable.js";

export const BAD_CURSOR =
  "That cursor is not from this search. Start again from the first page";

const NUMBERS = {
  year: z.number(),
  endAt: z.number(),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
};

// A cursor holds the sorted fields of a page's last lot, so it works after that lot has gone.

const writeCursor = ({ name, fields }, { listing }) =>
  Buffer.from(
    JSON.stringify({ order: name, listing: pick(listing, fields) }),
  ).toString("base64url");

const readCursor = ({ name, fields }, cursor) => {
  const [, place] = attempt(() => JSON.parse(Buffer.from(cursor, "base64url")));
  const isSound = (field) =>
    (NUMBERS[field] ?? z.string()).nullable().safeParse(place.listing?.[field])
      .success;
  if (place?.order === name && fields.every(isSound))
    return { listing: place.listing };
  throw new Refusal({
    reason: "invalid",
    message: BAD_CURSOR,
    field: "cursor",
  });
};

/** Is offered every match, and keeps the page that follows `cursor` without sorting the rest. */
export const createPage = (order, { cursor, pageSize }) => {
  const { compare } = order;
  const after = cursor === undefined ? null : readCursor(order, cursor);
  const best = [];
  let total = 0;
  let firstLeftOut;

  const trim = () => {
    firstLeftOut = best.sort(compare).splice(pageSize)[0] ?? firstLeftOut;
  };

  const offer = (entry) => {
    total++;
    if (firstLeftOut && compare(entry, firstLeftOut) > 0) return;
    if (after && compare(entry, after) <= 0) return;
    if (best.push(entry) > 2 * pageSize) trim();
  };

  const finish = () => {
    trim();
    return {
      lots: best.map(({ lot }) => lot),
      total,
      cursor: firstLeftOut ? writeCursor(order, best.at(-1)) : null,
    };
  };

  return { offer, finish };
};
