import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { devPath } from "../../dev/emulators/environment.js";
import { PASSWORD } from "../../dev/samples/people.js";
import { PROJECT_ID } from "../../dev/settings.js";
import { PRODUCTION_ENV } from "../support/productionEnvironment.js";
import { runExpo } from "../support/webBuild.js";

const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const OUTPUT_DIRECTORY = devPath("native");

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler =
  process.platform !== "linux" || process.arch === "x64";

await runExpo(
  [
    "export",
    "--platform=ios",
    "--platform=android",
    "--source-maps",
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ],
  PRODUCTION_ENV,
);

const readOutputFile = (relativePath) =>
  fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
const { fileMetadata } = JSON.parse(readOutputFile("metadata.json"));

for (const platform of ["ios", "android"]) {
  const bundle = readOutputFile(fileMetadata[platform].bundle);
  const { sources } = JSON.parse(
    readOutputFile(`${fileMetadata[platform].bundle}.map`),
  );

  test(
    `the ${platform} bundle is Hermes bytecode`,
    { skip: !hasHermesCompiler },
    () => {
      assert.equal(bundle.toString("hex", 0, 8), HERMES_MAGIC_NUMBER);
    },
  );

  test(`the ${platform} bundle has no module from dev/, test/ or scripts/`, () => {
    assert.ok(
      sources.includes("/App.js"),
      "source paths are not relative to the project root",
    );
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|scripts)\//.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle has neither the dev project id nor the test password`, () => {
    assert.equal(bundle.includes(PROJECT_ID), false);
    assert.equal(bundle.includes(PASSWORD), false);
  });
}
