import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { pathToFileURL } from "node:url";
import { ROOT, pointAtEmulators } from "../../dev/emulators/environment.js";
import { createFunctions } from "../../functions/createFunctions.js";

const deployDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), "hammerday-functions-"),
);
let deployedFunctions;

// A deploy uploads functions/ without node_modules, then installs its production dependencies.
before(async () => {
  pointAtEmulators();
  fs.cpSync(path.join(ROOT, "functions"), deployDirectory, {
    recursive: true,
    filter: (source) => path.basename(source) !== "node_modules",
  });
  execFileSync(
    "npm",
    ["install", "--omit=dev", "--prefer-offline", "--no-audit", "--no-fund"],
    { cwd: deployDirectory, stdio: "pipe" },
  );
  deployedFunctions = await import(
    pathToFileURL(path.join(deployDirectory, "index.js"))
  );
});

after(() => fs.rmSync(deployDirectory, { recursive: true }));

test("the production entry exports exactly the factory's functions", () => {
  const factoryFunctions = createFunctions({ clock: Date, pushSender: null });
  assert.deepEqual(
    Object.keys(deployedFunctions).sort(),
    Object.keys(factoryFunctions).sort(),
  );
});

test("every export is a second-generation Cloud Function", () => {
  for (const [name, cloudFunction] of Object.entries(deployedFunctions))
    assert.equal(cloudFunction?.__endpoint.platform, "gcfv2", name);
});

test("the production entry exports no dev function", () => {
  const devNames = Object.keys(deployedFunctions).filter((name) =>
    /^dev[A-Z]/.test(name),
  );
  assert.deepEqual(devNames, []);
});

test("the production entry uses the system clock", async () => {
  const startTime = Date.now();
  const { serverTime } = await deployedFunctions.getServerTime.run({});
  assert.ok(serverTime >= startTime && serverTime <= Date.now());
});
