import { pointAtEmulators } from "../emulators/environment.js";
import { runCommand } from "../emulators/processes.js";
import { createDevFunctions } from "../server/devFunctions.js";
import { serveCallables } from "../server/serveCallables.js";

runCommand(async () => {
  const port = Number(process.argv[2]);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error("Usage: npm run dev:instance -- PORT");
  }
  const { FIRESTORE_EMULATOR_HOST: firestore } = pointAtEmulators();
  await fetch(`http://${firestore}`).catch(() => {
    throw new Error(
      `No Firestore emulator at ${firestore}. Start it with: npm run dev:server`,
    );
  });
  await serveCallables(createDevFunctions(), port);
});
