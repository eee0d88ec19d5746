import fs from "node:fs";
import { Command } from "commander";
import { camelCase } from "es-toolkit/string";

const program = new Command("npm run operator --")
  .description("Runs a week's auction. The manual is docs/operator.md.")
  .showHelpAfterError("Add --help to see how to use this command.");

// Every file in commands/ exports one commander `command`. For a quick start, the file that is
// named after the command being run is the only one loaded.
const commandsDirectory = new URL("commands/", import.meta.url);
const files = fs
  .readdirSync(commandsDirectory)
  .filter((file) => file.endsWith(".js"));
const requestedFile = `${camelCase(process.argv[2] ?? "")}.js`;
for (const file of files.includes(requestedFile) ? [requestedFile] : files) {
  const { command } = await import(new URL(file, commandsDirectory));
  program.addCommand(command.copyInheritedSettings(program));
}

/** Exits outright, since the Admin SDK would go on retrying a server that is not there. */
const fail = (error) =>
  process.stderr.write(`error: ${error.message}\n`, () => process.exit(1));

process.on("uncaughtException", fail);
await program.parseAsync().catch(fail);
