import * as z from "zod";
import {
  BID_TYPES,
  REFUSAL_MESSAGES,
  refusal,
} from "../auction/bidRefusals.js";
import { isAmount } from "../auction/money.js";
import { Refusal, callable, idSchema } from "../platform/callable.js";
import { refuseUnlessAnswered } from "./ledger.js";
import { BIDS_PER_MINUTE, createBidTaker } from "./takeBid.js";

const requestId = idSchema("requestId");

export const bidSchema = z
  .object({
    lotId: idSchema("lotId"),
    type: z.enum(BID_TYPES, `type must be one of: ${BID_TYPES.join(", ")}`),
    amount: z.number(REFUSAL_MESSAGES.invalid).nullable().default(null),
    requestId,
  })
  .refine(({ type, amount }) => type === "reserve" || isAmount(amount), {
    path: ["amount"],
    message: REFUSAL_MESSAGES.invalid,
  })
  .refine(({ type, amount }) => type !== "reserve" || amount === null, {
    path: ["amount"],
    message: "A bid that meets the reserve takes no amount",
  });

const isCancelled = (entry) => entry.refusal?.reason === "cancelled";

const isSameBid = (entry, bid) =>
  ["lotId", "type", "amount"].every((field) => entry[field] === bid[field]);

/** Returns a ledger entry's reply, or throws its refusal. */
export const answerFrom = (entry) => {
  if (entry.refusal) throw new Refusal({ ...entry.refusal, recorded: true });
  return entry.reply;
};

export const createBids = (context) => {
  const takeBid = createBidTaker(context);
  const signedOut = REFUSAL_MESSAGES["signed-out"];

  // Few, wide instances put a hot lot's bids in one line. A cold start would make a bid late.
  const placeBid = callable(
    context,
    {
      input: bidSchema,
      signedOut,
      minInstances: 2,
      maxInstances: 40,
      concurrency: 500,
      cpu: 1,
      memory: "1GiB",
      timeoutSeconds: 60,
    },
    async ({ input, userId, arrivedAt }) => {
      const entry = await takeBid({ ...input, userId, arrivedAt });
      if (isCancelled(entry) || isSameBid(entry, input)) {
        return answerFrom(entry);
      }
      throw new Refusal({
        reason: "invalid",
        message: "That requestId was used for a different bid",
        field: "requestId",
      });
    },
  );

  const resolveBid = callable(
    context,
    {
      input: z.object({ requestId }),
      signedOut,
      rate: {
        calls: BIDS_PER_MINUTE,
        seconds: 60,
        message: REFUSAL_MESSAGES["too-many"],
      },
      concurrency: 200,
      cpu: 1,
      memory: "512MiB",
      timeoutSeconds: 60,
    },
    async ({ input, userId, arrivedAt }) => {
      const entry = await refuseUnlessAnswered(
        context.db,
        { ...input, userId, arrivedAt },
        refusal("cancelled"),
      );
      return isCancelled(entry) ? { status: "not-placed" } : answerFrom(entry);
    },
  );

  return { functions: { placeBid, resolveBid } };
};
