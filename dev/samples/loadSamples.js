import { nextClose } from "../../functions/auction/calendar.js";
import { HOUR_MS, windowsOf } from "../../functions/auction/windows.js";
import { createFunctions } from "../../functions/createFunctions.js";
import { Refusal } from "../../functions/platform/callable.js";
import { connect } from "../../functions/platform/context.js";
import { devClock, saveClock } from "../server/clock.js";
import { addPeople } from "./addPeople.js";
import { planWeeks } from "./planWeeks.js";
import { playWeek } from "./playWeek.js";

const FIRST_CLOSE_IN_MS = 5 * HOUR_MS;

/** Names the last week whose samples were loaded in full. */
const PROGRESS = "dev/samples";

/** The product's own handlers, in this process and on a clock that stands wherever it is set. */
const createServer = (signal) => {
  let time;
  const clock = { now: () => time, set: (now) => (time = now) };
  const functions = createFunctions({ clock, pushSender: null });

  // A refusal stands: the account may since have been deleted, or the lot withdrawn.
  const callAs = async ({ id: uid, email }, name, data) => {
    signal.throwIfAborted();
    await functions[name]
      .run({ auth: { uid, token: { email } }, data })
      .catch((error) => {
        if (!(error instanceof Refusal)) throw error;
      });
  };
  return {
    ...connect(),
    clock,
    callAs,
    runSchedule: functions.runSchedule.run,
  };
};

/**
 * Gives the dev clock's week its samples, unless it has them, with closed weeks before it and
 * the next one upcoming. The first load also sets the clock. A load that `signal` cuts short
 * is finished by the next.
 */
export const loadSamples = async (signal) => {
  const server = createServer(signal);
  const progress = await server.db.doc(PROGRESS).get();
  const inUse = progress.exists;

  const endAt = nextClose(devClock.now());
  if (progress.get("endAt") === endAt) return;
  console.log("Loading the samples…");

  // No auction takes bids for an hour each autumn, when the week is 169 hours long.
  const earliest = inUse
    ? windowsOf(endAt).proxyOpensAt
    : endAt - FIRST_CLOSE_IN_MS;
  if (!inUse || devClock.now() < earliest) devClock.set(earliest);
  const now = devClock.now();
  const weeks = planWeeks(endAt);

  server.clock.set(windowsOf(weeks[0].endAt).proxyOpensAt);
  if (!inUse) await addPeople(server);
  for (const week of weeks) {
    if (inUse && week.endAt <= progress.get("endAt")) continue;
    await playWeek(server, week, { now, inUse });
  }
  await saveClock(server.db);
  await progress.ref.set({ endAt });
};
