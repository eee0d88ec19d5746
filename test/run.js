import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { Command } from "commander";
import { ROOT } from "../dev/emulators/environment.js";
import { runCommand } from "../dev/emulators/processes.js";
import { startEmulators } from "../dev/emulators/startEmulators.js";
import { exportWebBuild, serveWebBuild } from "./support/webBuild.js";

const NODE_TEST_ARGS = ["--test", "--test-reporter=spec"];
const SERIAL_TEST_ARGS = [...NODE_TEST_ARGS, "--test-concurrency=1"];
const JEST_ARGS = ["node_modules/jest/bin/jest.js", "--runTestsByPath"];

const command = new Command("npm test --")
  .argument(
    "[filters...]",
    "run only the test files whose path contains one of these",
  )
  .option(
    "--attach",
    "use the emulators that are running at HAMMERDAY_PORT_OFFSET",
  )
  .option("--no-build", "reuse the last web build")
  .parse();
const options = command.opts();

process.env.HAMMERDAY_PORT_OFFSET ??= "10000";

const matchesFilters = (file) =>
  command.args.length === 0 ||
  command.args.some((filter) => file.includes(filter));

/** Lists the selected `*.test.js` files in the given subdirectories of `test/`. */
const listTestFiles = (...suiteNames) =>
  suiteNames
    .flatMap((suiteName) =>
      fs
        .readdirSync(path.join(ROOT, "test"), { recursive: true })
        .filter((file) => path.dirname(file) === suiteName),
    )
    .map((file) => path.join("test", file))
    .filter((file) => file.endsWith(".test.js") && matchesFilters(file));

runCommand(async (onExit) => {
  const exitCodes = [];
  const runTestFiles = async (nodeArgs, files) => {
    if (files.length === 0) return;
    const child = spawn(process.execPath, [...nodeArgs, ...files], {
      cwd: ROOT,
      stdio: "inherit",
    });
    onExit(() => child.kill());
    const [exitCode] = await once(child, "exit");
    exitCodes.push(exitCode);
  };

  /** Runs `files` serially, because they share the dev clock, on emulators that stop afterwards. */
  const runOnEmulators = async (files) => {
    if (files.length === 0) return;
    const cleanups = [];
    const stopEmulators = async () => {
      while (cleanups.length > 0) await cleanups.pop()();
    };
    onExit(stopEmulators);
    if (!options.attach)
      await startEmulators((cleanup) => cleanups.push(cleanup));
    await runTestFiles(SERIAL_TEST_ARGS, files);
    await stopEmulators();
  };

  await runTestFiles(NODE_TEST_ARGS, listTestFiles("unit"));
  await runTestFiles(JEST_ARGS, listTestFiles("native"));
  await runTestFiles(SERIAL_TEST_ARGS, listTestFiles("release"));
  await runOnEmulators(listTestFiles("rules", "server", "operator", "faults"));

  // A closed browser's listeners stay in the Firestore emulator and slow its writes, so these get their own.
  const browserTestFiles = listTestFiles("browser");
  if (browserTestFiles.length > 0) {
    if (options.build) await exportWebBuild();
    await serveWebBuild(onExit);
    await runOnEmulators(browserTestFiles);
  }

  if (exitCodes.length === 0)
    throw new Error(
      `No test file path contains any of: ${command.args.join(", ")}`,
    );
  return exitCodes.every((exitCode) => exitCode === 0) ? 0 : 1;
});
