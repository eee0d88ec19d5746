import { createFunctions } from "./createFunctions.js";

export const { getServerTime, runSchedule } = createFunctions({
  clock: { now: Date.now },
  // The operator's push sender goes here: see docs/going-live.md.
  pushSender: null,
});
