import * as z from "zod";
import { createFunctions } from "../../functions/createFunctions.js";
import { Refusal, callable } from "../../functions/platform/callable.js";
import { connect } from "../../functions/platform/context.js";
import { devClock as clock, saveClock } from "./clock.js";
import { relaySender } from "./pushRelay.js";

const hasBids = async (db) =>
  !(await db.collection("bidEvents").limit(1).get()).empty;

/** The product's functions on the dev clock and the local push sender, plus `devSetClock`. */
export const createDevFunctions = () => {
  const { db } = connect();
  const functions = createFunctions({ clock, pushSender: relaySender });

  const devSetClock = callable(
    { clock },
    {
      input: z.object({
        now: z.int("now must be a time in milliseconds").positive(),
      }),
      timeoutSeconds: 540,
    },
    async ({ input: { now }, arrivedAt }) => {
      if (now < arrivedAt && (await hasBids(db))) {
        throw new Refusal({
          reason: "invalid",
          message:
            "The clock only goes forward once there are bids. To start over: npm run dev -- --reset",
        });
      }
      clock.set(now);
      await saveClock(db);
      await functions.runSchedule.run();
    },
  );
  return { ...functions, devSetClock };
};
