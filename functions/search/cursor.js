import { attempt } from "es-toolkit";
import * as z from "zod";
import { Refusal } from "../platform/callable.js";

export const BAD_CURSOR =
  "That cursor is not from this search. Start again from the first page";

const schema = z.object({
  order: z.string(),
  values: z.array(z.union([z.string(), z.number()]).nullable()),
});

/** A lot's place in an order. It holds the sorted values, so it outlasts the lot. */
export const writeCursor = (order, listing) =>
  Buffer.from(
    JSON.stringify({
      order: order.name,
      values: order.fields.map((field) => listing[field]),
    }),
  ).toString("base64url");

/** The sorted fields of the lot that ended the page before. */
export const readCursor = (order, cursor) => {
  const [, place] = attempt(() =>
    schema.parse(JSON.parse(Buffer.from(cursor, "base64url"))),
  );
  if (
    place?.order !== order.name ||
    place.values.length !== order.fields.length
  ) {
    throw new Refusal({
      reason: "invalid",
      message: BAD_CURSOR,
      field: "cursor",
    });
  }
  return Object.fromEntries(
    order.fields.map((field, index) => [field, place.values[index]]),
  );
};
