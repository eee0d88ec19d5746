import { execFileSync } from "node:child_process";

/** Every running process, as `{ pid, parent, group }`. */
export const listProcesses = () =>
  execFileSync("ps", ["-A", "-o", "pid,ppid,pgid,stat"], { encoding: "utf8" })
    .trim()
    .split("\n")
    .slice(1)
    .map((row) => row.trim().split(/\s+/))
    .filter(([, , , state]) => !state.startsWith("Z"))
    .map((row) => row.map(Number))
    .map(([pid, parent, group]) => ({ pid, parent, group }));

export const descendantsOf = (ancestor, processes = listProcesses()) =>
  processes
    .filter(({ parent }) => parent === ancestor)
    .flatMap((child) => [child, ...descendantsOf(child.pid, processes)]);

export const signalGroup = (group, signal) => {
  try {
    process.kill(-group, signal);
  } catch {
    // The group has ended already.
  }
};
