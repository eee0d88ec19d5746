import fs from "node:fs";
import { pipeline } from "node:stream/promises";
import { Command } from "commander";
import { stringify } from "csv-stringify";
import { closeDate } from "../../../functions/auction/calendar.js";
import { isFinal } from "../../../functions/auction/windows.js";
import { requireAuction } from "../lookUps.js";
import { closesOption, readPath } from "../options.js";
import { openProject } from "../project.js";
import { RESULT_COLUMNS, readResultLots, resultRows } from "../resultRows.js";
import { countOf } from "../wording.js";

export const command = new Command("results")
  .summary("print an auction's results as CSV")
  .description(
    "Prints each lot's dealer, outcome, price, currency and winner as CSV. To redirect it, run it as `npm run -s operator`, which keeps npm's own heading out.",
  )
  .addOption(closesOption())
  .option(
    "--output <file>",
    "save it instead, in a file that Excel opens as UTF-8",
    readPath,
  )
  .action(async ({ closes, output }) => {
    const { db } = await openProject();
    const auction = await requireAuction(db, closes);
    const lots = await readResultLots(db, auction);

    await pipeline(
      resultRows(db, lots),
      stringify({
        header: true,
        columns: RESULT_COLUMNS,
        escape_formulas: true,
        // A spreadsheet may split at semicolons and tabs too, which would free the "=" of "a;=1".
        quoted_match: /[;\t\r]/,
        bom: Boolean(output),
      }),
      output ? fs.createWriteStream(output) : process.stdout,
    );
    if (output)
      console.log(`Saved ${countOf(lots.length, "lot")} in ${output}`);

    const open = lots.filter((lot) => !isFinal(lot));
    if (open.length > 0 || auction.state !== "closed") {
      console.warn(
        `warning: the auction of ${closeDate(closes)} has not closed, so these results are not final: ${countOf(open.length, "lot")} still open.`,
      );
    }
  });
