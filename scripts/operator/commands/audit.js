import { Command } from "commander";
import { sortBy, sumBy, uniq, unzip } from "es-toolkit";
import { lotTitle } from "../../../functions/auction/lots.js";
import { formatMoney } from "../../../functions/auction/money.js";
import {
  auditAuction,
  auditLot,
  readLotFiles,
} from "../../../functions/audit/auditLots.js";
import { inOrder, replayLedger } from "../../../functions/audit/replay.js";
import { requireAuction, requireLot } from "../lookUps.js";
import { closesOption } from "../options.js";
import { openProject } from "../project.js";
import { countOf } from "../wording.js";

const timeText = (time) => new Date(time).toISOString();

const printTable = (rows) => {
  const widths = unzip(rows).map((column) =>
    column.reduce((width, cell) => Math.max(width, cell.length), 0),
  );
  for (const row of rows) {
    const cells = row.map((cell, index) => cell.padEnd(widths[index]));
    console.log(cells.join("  ").trimEnd());
  }
};

/** Each bidder's email, or their id once the account is anonymised. */
const readBidderNames = async (db, entries) => {
  const refs = uniq(entries.map(({ userId }) => userId)).map((id) =>
    db.doc(`users/${id}`),
  );
  const users = refs.length > 0 ? await db.getAll(...refs) : [];
  return new Map(users.map((user) => [user.id, user.get("email") || user.id]));
};

/** Requests that the rules judged come in the lot's order, then those turned away before that. */
const printLedger = async (db, { lot, secret, entries }) => {
  const money = (amount) => (amount ? formatMoney(amount, lot.currency) : "");
  const names = await readBidderNames(db, entries);
  const { steps } = replayLedger({ lot, secret: secret ?? {}, entries });
  const standing = new Set(steps.map(({ entry }) => entry));
  const answerText = (entry) => {
    if (entry.refusal) return `refused: ${entry.refusal.reason}`;
    if (entry.type === "void") {
      return `voids bid ${entry.voids}: ${JSON.stringify(entry.reason)}`;
    }
    const answer = `${entry.reply.status} at ${money(entry.reply.currentPrice)}`;
    return standing.has(entry) ? answer : `${answer} (no longer stands)`;
  };
  const barred = entries.filter(({ place }) => place === undefined);

  console.log(
    `Lot ${lot.lotNumber} (${lotTitle(lot)}): ${lot.state} at ${money(lot.currentPrice)}, reserve ${money(secret?.reservePrice) || "none"}, ends ${timeText(lot.endAt)}`,
  );
  printTable([
    ["Bid", "Arrived", "Bidder", "Type", "Amount", "Answer"],
    ...[...inOrder(entries), ...sortBy(barred, ["arrivedAt"])].map((entry) => [
      entry.refusal ? "" : String(entry.place),
      timeText(entry.arrivedAt),
      names.get(entry.userId),
      entry.type,
      money(entry.amount),
      answerText(entry),
    ]),
  ]);
};

const auditOneLot = async (db, auction, lotNumber) => {
  const { id } = await requireLot(db, auction, lotNumber);
  const [file] = await readLotFiles(db, [id]);
  await printLedger(db, file);
  return [auditLot(auction, file)];
};

export const command = new Command("audit")
  .summary("check an auction's prices and outcomes against its bid ledger")
  .description(
    "Replays every lot's bid ledger through the rules, and names whatever disagrees with it: an answer, leader, price, history, maximum, outcome or sale. It changes nothing, and can run while bids come in.",
  )
  .addOption(closesOption())
  .option("--lot <lot-number>", "audit one lot, and print its ledger")
  .action(async ({ closes, lot }) => {
    const { db } = await openProject();
    const auction = await requireAuction(db, closes);
    const audits = await (lot === undefined
      ? auditAuction(db, auction)
      : auditOneLot(db, auction, lot));

    const failed = audits.filter(({ problems }) => problems.length > 0);
    for (const { lotNumber, problems } of failed) {
      for (const problem of problems)
        console.error(`Lot ${lotNumber}: ${problem}.`);
    }
    const lots = countOf(audits.length, "lot");
    if (failed.length > 0) {
      throw new Error(`The audit failed on ${failed.length} of ${lots}.`);
    }
    const requests = sumBy(audits, (audit) => audit.requests);
    console.log(`The audit passed: ${lots}, ${countOf(requests, "request")}.`);
  });
