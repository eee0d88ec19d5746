import { READY } from "../settings.js";
import { startProcess } from "./processes.js";

/**
 * Starts a process that serves callables on `port`, beside running emulators, and resolves
 * with `{ port, pid, exited, stop }` once it answers. `entryFile` gets the port as its argument.
 */
export const startInstance = async (
  onExit,
  port,
  entryFile = "dev/commands/instance.js",
) => {
  const { ready, ...instance } = startProcess(
    process.execPath,
    [entryFile, String(port)],
    { readyText: READY },
  );
  onExit(() => instance.stop());
  await ready;
  return { port, ...instance };
};
