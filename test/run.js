import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { Command } from "commander";
import { ROOT } from "../dev/emulators/environment.js";
import { runCommand } from "../dev/emulators/processes.js";
import { startEmulators } from "../dev/emulators/startEmulators.js";

const command = new Command("npm test --")
  .argument("[words...]", "run only the test files whose path has one of these")
  .option(
    "--attach",
    "use emulators that are running, at HAMMERDAY_PORT_OFFSET",
  )
  .parse();

process.env.HAMMERDAY_PORT_OFFSET ??= "10000";

const filesIn = (...folders) =>
  folders
    .map((folder) => path.join("test", folder))
    .filter((folder) => fs.existsSync(path.join(ROOT, folder)))
    .flatMap((folder) =>
      fs
        .readdirSync(path.join(ROOT, folder))
        .map((name) => path.join(folder, name)),
    )
    .filter((file) => file.endsWith(".test.js"))
    .filter(
      (file) =>
        command.args.length === 0 ||
        command.args.some((word) => file.includes(word)),
    );

runCommand(async (onExit) => {
  const codes = [];
  const runNode = async (flags, files) => {
    if (files.length === 0) return;
    const child = spawn(process.execPath, [...flags, ...files], {
      cwd: ROOT,
      stdio: "inherit",
    });
    onExit(() => child.kill());
    codes.push((await once(child, "exit"))[0]);
  };
  const NODE_TEST = ["--test", "--test-reporter=spec"];

  await runNode(NODE_TEST, filesIn("unit", "release"));

  const served = filesIn("rules", "server", "operator", "faults", "browser");
  if (served.length > 0 && !command.opts().attach) await startEmulators(onExit);
  // These share one clock, so they take turns.
  await runNode([...NODE_TEST, "--test-concurrency=1"], served);

  if (codes.length === 0) throw new Error("No test file matches.");
  return codes.every((code) => code === 0) ? 0 : 1;
});
