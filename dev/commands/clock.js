import { parseISO } from "date-fns";
import { nextClose } from "../../functions/auction/calendar.js";
import { CLOSING_MS, windowsOf } from "../../functions/auction/windows.js";
import { call } from "../emulators/call.js";
import { runCommand } from "../emulators/processes.js";

const MOMENTS = new Map([
  ["proxy", (endAt) => windowsOf(endAt).proxyOpensAt],
  ["live", (endAt) => windowsOf(endAt).liveOpensAt],
  ["last-minute", (endAt) => endAt - 60_000],
  ["closed", (endAt) => endAt + CLOSING_MS],
]);

const readMoment = (when, now) =>
  MOMENTS.has(when)
    ? [-1, 0, 1, 2]
        .map((week) => MOMENTS.get(when)(nextClose(now, week)))
        .find((time) => time > now)
    : parseISO(when).getTime();

runCommand(async () => {
  const { serverTime } = await call("getServerTime").catch(() => {
    throw new Error(
      "The dev server is not running. Start it with: npm run dev",
    );
  });
  const now = readMoment(process.argv[2] ?? "", serverTime);
  if (!now) {
    throw new Error(
      `Usage: npm run clock -- ISO_TIME | ${[...MOMENTS.keys()].join(" | ")}`,
    );
  }
  await call("devSetClock", { now });
  console.log(`The dev clock runs on from ${new Date(now).toISOString()}`);
});
