import { Command } from "commander";
import { FieldValue } from "firebase-admin/firestore";
import { lotTitle } from "../../../functions/auction/lots.js";
import { isFinal } from "../../../functions/auction/windows.js";
import { requireAuction, requireLot } from "../lookUps.js";
import { closesOption } from "../options.js";
import { openProject } from "../project.js";

/** Returns the message to print. The server's scheduled job voids the bids and sends the alerts. */
const withdrawLot = (db, lotId) =>
  db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(db.doc(`lots/${lotId}`));
    const lot = snapshot.data();
    const name = `Lot ${lot.lotNumber} (${lotTitle(lot)})`;
    if (lot.state === "withdrawn") return `${name} was already withdrawn.`;
    if (isFinal(lot)) {
      throw new Error(
        `${name} has closed as ${lot.state}, so it cannot be withdrawn.`,
      );
    }
    transaction.update(snapshot.ref, {
      state: "withdrawn",
      updatedAt: FieldValue.serverTimestamp(),
    });
    return `${name} is withdrawn. Any bids are void, and its bidders and watchers will be told.`;
  });

export const command = new Command("withdraw")
  .summary("take a lot out of its auction")
  .description(
    "Takes a lot out of its auction for good. Its bids are voided, and its bidders and watchers are told.",
  )
  .argument("<lot-number>", "the lot's number, such as 4412")
  .addOption(closesOption())
  .action(async (lotNumber, { closes }) => {
    const { db } = await openProject();
    const auction = await requireAuction(db, closes);
    const lot = await requireLot(db, auction, lotNumber);
    console.log(await withdrawLot(db, lot.id));
  });
