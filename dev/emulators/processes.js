import { spawn } from "node:child_process";
import readline from "node:readline";
import { ROOT } from "./environment.js";

const KEPT_LINES = 30;

/**
 * Starts a program in a process group of its own, so that a Ctrl-C reaches it once, from us.
 * `ready` resolves when it prints `readyText`, and rejects with its last lines if it ends first.
 */
export const startProcess = (command, args, { readyText, env, onLine }) => {
  const child = spawn(command, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "pipe"],
    detached: true,
  });
  const exited = new Promise((resolve) => child.on("exit", resolve));
  let lastLines = [];

  const ready = new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      readline.createInterface({ input }).on("line", (line) => {
        lastLines = [...lastLines.slice(-KEPT_LINES), line];
        if (line.includes(readyText)) resolve();
        onLine?.(line);
      });
    }
    child.on("error", reject);
    child.on("close", () =>
      reject(new Error([`${command} stopped:`, ...lastLines].join("\n"))),
    );
  });

  const stop = (signal = "SIGINT") => {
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
    while (cleanUps.length > 0) await cleanUps.pop()();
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
