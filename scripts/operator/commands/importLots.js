import { Command } from "commander";
import { closeDate } from "../../../functions/auction/calendar.js";
import { COLUMNS } from "../catalogue/columns.js";
import { listProblems } from "../catalogue/problems.js";
import { readCatalogue } from "../catalogue/readCatalogue.js";
import { MAX_MEGABYTES, MAX_ROWS } from "../catalogue/sheet.js";
import { applyImport } from "../importing/applyImport.js";
import { planImport } from "../importing/planImport.js";
import {
  describeCounts,
  describePlan,
  showProgress,
} from "../importing/report.js";
import { requireDealer } from "../lookUps.js";
import { closesOption, dealerOption, readPath } from "../options.js";
import { openProject } from "../project.js";
import { countOf, quote } from "../wording.js";

const importLots = async (
  file,
  { closes: endAt, dealer: dealerId, dryRun },
) => {
  const { entries, ignored } = await readCatalogue(file);
  console.log(`Read ${countOf(entries.length, "lot")} from ${file}`);
  for (const header of ignored) {
    console.warn(`warning: the column ${quote(header)} is not imported.`);
  }

  const { db } = await openProject();
  const dealer = await requireDealer(db, dealerId);
  const plan = await planImport(db, { endAt, dealerId, entries });
  console.log(
    `For ${dealer.name}, in ${plan.auction ? "the" : "a new"} auction closing ${closeDate(endAt)}`,
  );
  if (!plan.auction && endAt < Date.now()) {
    console.warn(`warning: ${closeDate(endAt)} is in the past.`);
  }
  for (const line of describePlan(plan, { inFull: dryRun })) console.log(line);
  if (dryRun) {
    console.log(`Dry run: ${describeCounts(plan)}. Nothing was written.`);
    return;
  }

  const progress = showProgress(plan.added.length + plan.updated.length);
  const problems = await applyImport(db, plan, progress).catch((error) => {
    throw new Error(
      `${error.message}\nThe import stopped part-way. Each lot is whole, and it is safe to run again.`,
    );
  });
  const refused = new Set(problems.map(({ row }) => row)).size;
  console.log(`Imported: ${describeCounts(plan, refused)}.`);
  if (refused > 0) {
    throw new Error(
      `Left out ${countOf(refused, "row")} that a bid overtook during the import.\n${listProblems(problems)}`,
    );
  }
};

const columnNames = (required) =>
  COLUMNS.filter((column) => column.required === required)
    .map(({ name }) => name)
    .join(", ");

export const command = new Command("import-lots")
  .summary("load or correct a dealer's catalogue")
  .description(
    [
      "Loads a dealer's catalogue into a Wednesday's auction. The whole file is checked first, and nothing is written if any row is bad. Run again, it updates what changed and never disturbs a bid.",
      `Required columns: ${columnNames(true)}.`,
      `Optional columns: ${columnNames(false)}.`,
      "The format is in docs/catalogue.md.",
    ].join("\n\n"),
  )
  .argument(
    "<file>",
    `a CSV file in UTF-8, of at most ${MAX_MEGABYTES} MB and ${countOf(MAX_ROWS, "row")}`,
    readPath,
  )
  .addOption(closesOption())
  .addOption(dealerOption())
  .option(
    "--dry-run",
    "check everything and list each change, but write nothing",
  )
  .action(importLots);
