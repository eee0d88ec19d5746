import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { ROOT, pointAtEmulators } from "../../dev/emulators/environment.js";
import { closeDate } from "../../functions/auction/calendar.js";
import { writeTemporaryFile } from "./catalogues.js";

pointAtEmulators();

export const spawnOperator = (args, env) =>
  spawn(process.execPath, ["scripts/operator/index.js", ...args], {
    cwd: ROOT,
    env: { ...process.env, ...env },
  });

const collectOutput = async (child) => {
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  return { stdout, stderr, exitCode };
};

/** Runs an operator command and asserts exit code 0. Returns its `stdout` and `stderr`. */
export const runOperator = async (args, env) => {
  const { exitCode, stdout, stderr } = await collectOutput(
    spawnOperator(args, env),
  );
  assert.equal(exitCode, 0, stderr);
  return { stdout, stderr };
};

/** Asserts that a command exits with code 1, `expectedMessage` and no stack trace. Returns its stderr. */
export const assertOperatorFails = async (args, expectedMessage, env) => {
  const { exitCode, stderr } = await collectOutput(spawnOperator(args, env));
  assert.equal(exitCode, 1);
  assert.match(stderr, expectedMessage);
  assert.doesNotMatch(stderr, /^\s+at /m);
  return stderr;
};

/** Writes `csvText` to a file and returns the arguments that import it into `auction`. */
export const buildImportArgs = (csvText, auction, dealerId) => [
  "import-lots",
  writeTemporaryFile(csvText),
  `--closes=${closeDate(auction.endAt)}`,
  `--dealer=${dealerId}`,
];

export const buildWithdrawArgs = (auction, lotNumber) => [
  "withdraw",
  lotNumber,
  `--closes=${closeDate(auction.endAt)}`,
];
