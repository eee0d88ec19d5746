import { once } from "node:events";
import net from "node:net";
import which from "which";
import { HOST } from "./environment.js";

/** The path of the first of these programs on PATH. Throws `advice` if there is none. */
export const requireProgram = (names, advice) => {
  const found = names
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found) throw new Error(`"${names[0]}" is not on PATH. ${advice}`);
  return found;
};

export const requireFreePort = async (port, purpose) => {
  const probe = net.createServer().listen(port, HOST);
  await once(probe, "listening").catch(() => {
    throw new Error(
      `Port ${port} (${purpose}) is busy. Stop what is using it, then try again.`,
    );
  });
  await once(probe.close(), "close");
};
