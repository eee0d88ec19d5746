import fs from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { Command } from "commander";
import { connect } from "../../functions/platform/context.js";
import { call } from "../emulators/call.js";
import {
  EXPO_CLI,
  EXPO_ENV,
  HOST,
  devPath,
  ports,
} from "../emulators/environment.js";
import { requireFreePort } from "../emulators/prerequisites.js";
import { runCommand, startProcess } from "../emulators/processes.js";
import { startEmulators } from "../emulators/startEmulators.js";
import { restoreClock } from "../server/clock.js";
import { createDevFunctions } from "../server/devFunctions.js";
import { READY } from "../settings.js";

const TICK_MS = 3000;
const WARMED = ["getServerTime", "searchLots", "findLot", "placeBid"];

const options = new Command("npm run dev --")
  .option("--no-app", "start the server only")
  .option("--empty", "start with no data and save none")
  .option("--reset", "delete the saved data first")
  .option("--lan", "listen on every address, for a phone on this network")
  .parse()
  .opts();

const showErrors = (line) => /error/i.test(line) && console.error(line);

/** The emulator never fires `onSchedule`, so this ticks the same handler. */
const tickSchedule = async () => {
  const { runSchedule } = createDevFunctions();
  for (;;) {
    await runSchedule.run().catch(console.error);
    await sleep(TICK_MS);
  }
};

const startApp = async (onExit) => {
  const metro = startProcess(
    process.execPath,
    [
      EXPO_CLI,
      "start",
      "dev",
      `--port=${ports().app}`,
      options.lan ? "--lan" : "--localhost",
    ],
    {
      readyText: "Waiting on",
      env: {
        ...EXPO_ENV,
        EXPO_PUBLIC_PORT_OFFSET: process.env.HAMMERDAY_PORT_OFFSET ?? "0",
      },
      onLine: showErrors,
    },
  );
  onExit(() => metro.stop());
  await metro.ready;
  return metro;
};

runCommand(async (onExit) => {
  const dataFolder = options.empty ? undefined : devPath("data");
  if (options.app) await requireFreePort(ports().app, "app");
  await requireFreePort(ports().firestore, "firestore");
  if (options.reset)
    fs.rmSync(devPath("data"), { recursive: true, force: true });

  console.log("Starting the emulators…");
  const running = await Promise.all([
    startEmulators(onExit, {
      dataFolder,
      host: options.lan ? "0.0.0.0" : HOST,
      onLine: showErrors,
    }),
    ...(options.app ? [startApp(onExit)] : []),
  ]);
  await restoreClock(connect().db);
  await Promise.allSettled(WARMED.map((name) => call(name)));
  tickSchedule();

  const address = options.app
    ? `localhost:${ports().app}`
    : `${HOST}:${ports().functions}`;
  console.log(`${READY} at http://${address}`);

  await Promise.race(running.map(({ exited }) => exited));
  throw new Error("A dev server stopped, so the rest were stopped too.");
});
