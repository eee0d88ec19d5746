import { after } from "node:test";
import { ports } from "../../dev/emulators/environment.js";
import { startProcess } from "../../dev/emulators/processes.js";
import { READY } from "../../dev/settings.js";

/**
 * Serves the callables from one process until the test file ends, so that concurrent calls
 * share a rate limiter as in production. Returns its `port` and its growing `logLines`.
 */
export const startLoggedInstance = async () => {
  const port = ports().functions + 1;
  const logLines = [];
  const instance = startProcess(
    process.execPath,
    ["dev/commands/instance.js", String(port)],
    { readyText: READY, onLine: (line) => logLines.push(line) },
  );
  after(() => instance.stop());
  await instance.ready;
  return { port, logLines };
};
