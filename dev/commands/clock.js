import { callFunction } from "../emulators/call.js";
import { runCommand } from "../emulators/processes.js";
import { readMoment } from "./moments.js";

runCommand(async () => {
  const momentAfter = readMoment(process.argv.slice(2).join(" "));
  const { serverTime } = await callFunction("getServerTime").catch(() => {
    throw new Error(
      "The dev server is not running. Start it with: npm run dev",
    );
  });
  const now = momentAfter(serverTime);
  await callFunction("devSetClock", { now });
  console.log(`The dev clock runs on from ${new Date(now).toISOString()}`);
});
