import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import { HOST } from "../../dev/emulators/environment.js";
import { assertOperatorFails, runOperator } from "./commandLine.js";

const RESULTS_ARGS = ["results", "--closes", "2027-03-10"];
const ENV_WITHOUT_PROJECT = {
  GCLOUD_PROJECT: "",
  GOOGLE_CLOUD_PROJECT: "",
  GOOGLE_APPLICATION_CREDENTIALS: "",
  FIREBASE_CONFIG: "",
};
const HELP_EXCERPTS = {
  "add-dealer": "--messaging",
  "link-dealer": "--dealer",
  "unlink-dealer": "<email>",
  "suspend-bidder": "--lift",
  "import-lots": "50 MB",
  withdraw: "--closes",
  results: "--output",
};

test("--help lists every command", async () => {
  const { stdout } = await runOperator(["--help"], ENV_WITHOUT_PROJECT);
  for (const name of Object.keys(HELP_EXCERPTS)) {
    assert.ok(stdout.includes(`  ${name} `), name);
  }
});

test("each command has its own --help, which needs no project", async () => {
  for (const [name, excerpt] of Object.entries(HELP_EXCERPTS)) {
    const { stdout } = await runOperator([name, "--help"], ENV_WITHOUT_PROJECT);
    assert.ok(stdout.includes(excerpt), name);
  }
});

test("a misspelled command gets a suggestion", () =>
  assertOperatorFails(["import-lot"], /Did you mean import-lots/));

test("a missing required option is named", () =>
  assertOperatorFails(["results"], /required option '--closes/));

test("a missing project setting is named", () =>
  assertOperatorFails(RESULTS_ARGS, /Set GCLOUD_PROJECT/, ENV_WITHOUT_PROJECT));

test("a command times out when Firestore does not respond", async (t) => {
  const unresponsiveServer = net.createServer((socket) =>
    socket.on("error", () => {}).resume(),
  );
  await once(unresponsiveServer.listen(0, HOST), "listening");
  t.after(() => unresponsiveServer.close());
  await assertOperatorFails(RESULTS_ARGS, /Cannot reach Firestore/, {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${unresponsiveServer.address().port}`,
  });
});
