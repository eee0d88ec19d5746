import { spawn } from "node:child_process";
import readline from "node:readline";
import { ROOT } from "./environment.js";
import { requireProgram } from "./prerequisites.js";
import { descendantsOf, signalGroup } from "./processTree.js";

const KEPT_LINES = 30;

/**
 * Starts a program in a process group of its own, so that a Ctrl-C reaches it once, from us.
 * `ready` resolves when it prints `readyText`, and rejects with its last lines if it ends first.
 * However it ends, what it started ends with it.
 */
export const startProcess = (command, args, { readyText, env, onLine }) => {
  requireProgram(["ps"], "Install procps.");
  const child = spawn(command, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "pipe"],
    detached: true,
  });
  let lastLines = [];
  let starting = true;
  const groups = new Set([child.pid]);

  const endStartUp = () => {
    starting = false;
    // The Firebase CLI gives Java a process group of its own.
    for (const { group } of descendantsOf(child.pid)) groups.add(group);
  };
  const exited = new Promise((resolve) => {
    child.on("error", resolve);
    child.on("exit", (code) => {
      for (const group of groups) signalGroup(group, "SIGKILL");
      resolve(code);
    });
  }).finally(() => (starting = false));

  const ready = new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      readline.createInterface({ input }).on("line", (line) => {
        lastLines = [...lastLines.slice(-KEPT_LINES), line];
        if (starting && line.includes(readyText)) {
          endStartUp();
          resolve();
        }
        onLine?.(line);
      });
    }
    child.on("error", reject);
    child.on("close", () =>
      reject(new Error([`${command} stopped:`, ...lastLines].join("\n"))),
    );
  });

  const stop = (signal = "SIGINT") => {
    if (starting) {
      // Asked politely, half-started emulators would save what little they hold over the real data.
      signalGroup(child.pid, "SIGSTOP");
      endStartUp();
      child.kill("SIGKILL");
    }
    if (!child.killed) child.kill(signal);
    return exited;
  };
  return { pid: child.pid, ready, exited, stop };
};

/**
 * Runs a command's `main(onExit)`. Whether it returns, throws or is interrupted, the
 * clean-ups that it gave `onExit` run once, last first. A returned number is the exit code.
 */
export const runCommand = (main) => {
  const cleanUps = [];
  let finishing = false;
  const finish = async (code, error) => {
    if (finishing) return;
    finishing = true;
    if (error)
      console.error(error.constructor === Error ? error.message : error);
    while (cleanUps.length > 0) {
      try {
        await cleanUps.pop()();
      } catch (failure) {
        console.error(failure);
      }
    }
    process.exit(code);
  };
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => finish(130));
  process.on("uncaughtException", (error) => finish(1, error));
  main((cleanUp) => cleanUps.push(cleanUp)).then(
    (code = 0) => finish(code),
    (error) => finish(1, error),
  );
};
