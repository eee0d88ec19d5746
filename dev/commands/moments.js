import { parseISO } from "date-fns/parseISO";
import { nextClose } from "../../functions/auction/calendar.js";
import { CLOSING_MS, windowsOf } from "../../functions/auction/windows.js";

const MOMENTS = new Map([
  ["proxy", (endAt) => windowsOf(endAt).proxyOpensAt],
  ["live", (endAt) => windowsOf(endAt).liveOpensAt],
  ["last-minute", (endAt) => endAt - 60_000],
  ["closed", (endAt) => endAt + CLOSING_MS],
]);

// ISO 8601 would also read "4412" as a year, and the clock cannot come back.
const FULL_DATE = /^\d{4}-\d\d-\d\d/;

/** Reads a moment's name or an ISO time, as a function from the time now to the time meant. */
export const readMoment = (when) => {
  if (MOMENTS.has(when)) {
    return (now) =>
      [-1, 0, 1, 2]
        .map((week) => MOMENTS.get(when)(nextClose(now, week)))
        .find((time) => time > now);
  }
  const time = parseISO(when).getTime();
  if (FULL_DATE.test(when) && time > 0) return () => time;
  throw new Error(
    `Usage: npm run clock -- 2027-03-10T15:59:00Z | ${[...MOMENTS.keys()].join(" | ")}`,
  );
};
