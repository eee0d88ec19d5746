import fs from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { Command, Option } from "commander";
import { connect } from "../../functions/platform/context.js";
import { callFunction } from "../emulators/call.js";
import { HOST, ports } from "../emulators/environment.js";
import {
  requireEmulators,
  requireFreePort,
} from "../emulators/prerequisites.js";
import { runCommand } from "../emulators/processes.js";
import {
  getSavedDataDirectory,
  startEmulators,
} from "../emulators/startEmulators.js";
import { prebuildWebBundle, startMetro } from "../emulators/startMetro.js";
import { loadSamples } from "../samples/loadSamples.js";
import { LOGINS, PASSWORD } from "../samples/people.js";
import { restoreClock } from "../server/clock.js";
import { createDevFunctions } from "../server/devFunctions.js";
import { READY } from "../settings.js";

const TICK_MS = 3000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** A warm callable holds a process, so those that are seldom called start on demand. */
const LEFT_COLD = [
  "deleteAccount",
  "devSetClock",
  "resolveBid",
  "resolveMessage",
];

const options = new Command("npm run dev --")
  .option("--no-app", "start the server only")
  .option("--empty", "start with no data and save none")
  .addOption(
    new Option("--reset", "delete the saved data first").conflicts("empty"),
  )
  .option("--lan", "listen on every address, for a phone on this network")
  .parse()
  .opts();

const showErrors = (line) =>
  /(?<!not a fatal )error|failed/i.test(line) && console.error(line);

/** Runs `work(signal)`. On exit it is told to stop, and is waited for before the data is saved. */
const untilExit = (onExit, work) => {
  const exit = new AbortController();
  const working = work(exit.signal);
  onExit(() => {
    exit.abort();
    return Promise.race([
      Promise.allSettled([working]),
      sleep(SHUTDOWN_TIMEOUT_MS),
    ]);
  });
  return working;
};

const warmCallables = (functions) =>
  Promise.allSettled(
    Object.keys(functions)
      .filter((name) => functions[name].__endpoint.callableTrigger)
      .filter((name) => !LEFT_COLD.includes(name))
      .map((name) => callFunction(name)),
  );

const announce = () => {
  const address = options.app
    ? `localhost:${ports().app}`
    : `${HOST}:${ports().functions}`;
  const emails = LOGINS.map(({ email }) => email).join(", ");
  const logins = options.empty
    ? "no data"
    : `test logins ${emails} (password: ${PASSWORD})`;
  console.log(`${READY} at http://${address} with ${logins}`);
};

/** Gets the running emulators ready, then ticks the schedule, since they never fire `onSchedule`. */
const serve = async (signal) => {
  const functions = createDevFunctions();
  const tick = () => functions.runSchedule.run().catch(console.error);

  await restoreClock(connect().db);
  await Promise.all([
    warmCallables(functions),
    options.empty || loadSamples(signal),
    options.app && prebuildWebBundle(signal),
  ]);
  await tick();
  signal.throwIfAborted();
  announce();
  for (;;) {
    await sleep(TICK_MS, null, { signal });
    await tick();
  }
};

runCommand(async (onExit) => {
  const dataDirectory = getSavedDataDirectory();
  if (options.app) await requireFreePort(ports().app, "app");
  await requireEmulators();
  if (options.reset) fs.rmSync(dataDirectory, { recursive: true, force: true });

  console.log("Starting the emulators…");
  const running = await Promise.all([
    startEmulators(onExit, {
      dataDirectory: options.empty ? undefined : dataDirectory,
      host: options.lan ? "0.0.0.0" : HOST,
      onLine: showErrors,
    }),
    ...(options.app
      ? [startMetro(onExit, { isLan: options.lan, onLine: showErrors })]
      : []),
  ]);

  await Promise.race([
    untilExit(onExit, serve),
    ...running.map(({ exited }) => exited),
  ]);
  throw new Error("A dev server stopped, so the rest were stopped too.");
});
