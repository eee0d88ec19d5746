import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { ROOT } from "../../dev/emulators/environment.js";
import {
  descendantsOf,
  listProcesses,
} from "../../dev/emulators/processTree.js";
import { waitUntil } from "./server.js";

/** Spawns `dev/commands/<name>.js`. `result` resolves with its `exitCode` and combined `output`. */
export const startDevCommand = (name, args, env) => {
  const child = spawn(process.execPath, [`dev/commands/${name}.js`, ...args], {
    cwd: ROOT,
    env: { ...process.env, ...env },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (chunk) => (output += chunk));
  }
  const result = once(child, "close").then(([exitCode]) => ({
    exitCode,
    output,
  }));

  /** Resolves with the output so far once it contains `text`. Rejects if the command exits first. */
  const waitForOutput = (text) =>
    new Promise((resolve, reject) => {
      const checkOutput = () => {
        if (output.includes(text)) resolve(output);
      };
      checkOutput();
      child.stdout.on("data", checkOutput);
      result.then(() =>
        reject(
          new Error(`${name} exited before printing "${text}":\n${output}`),
        ),
      );
    });

  const listDescendantPids = () =>
    descendantsOf(child.pid).map(({ pid }) => pid);

  /** Sends SIGINT, as Ctrl-C does, and resolves with `result`. */
  const sendInterrupt = () => {
    child.kill("SIGINT");
    return result;
  };

  return { result, waitForOutput, listDescendantPids, sendInterrupt };
};

/** Asserts that `pids` is not empty and that each of those processes exits. */
export const assertProcessesExit = async (pids) => {
  assert.notDeepEqual(pids, []);
  await waitUntil(() =>
    assert.deepEqual(
      listProcesses().filter(({ pid }) => pids.includes(pid)),
      [],
    ),
  );
};
