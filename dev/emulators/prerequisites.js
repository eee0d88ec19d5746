import { once } from "node:events";
import net from "node:net";
import which from "which";
import { HOST, ports } from "./environment.js";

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

/** Names a program or port that the emulators lack. Returns the path of the Firebase CLI. */
export const requireEmulators = async () => {
  const firebase = requireProgram(
    ["firebase"],
    "Install the Firebase CLI: npm install -g firebase-tools",
  );
  requireProgram(["java"], "The Firestore emulator needs Java.");
  const { app, ...needed } = ports();
  for (const [name, port] of Object.entries(needed))
    await requireFreePort(port, name);
  return firebase;
};
