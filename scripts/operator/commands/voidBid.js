import { Command, InvalidArgumentError } from "commander";
import { voidBid } from "../../../functions/audit/voidBid.js";
import { priceText } from "../../../functions/bids/records.js";
import { requireAuction, requireLot } from "../lookUps.js";
import { closesOption } from "../options.js";
import { openProject } from "../project.js";
import { countOf } from "../wording.js";

const MAX_REASON_LENGTH = 500;

const readBidNumber = (text) => {
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  throw new InvalidArgumentError(
    "Give the bid's number from the first column of audit --lot.",
  );
};

const readReason = (text) => {
  const reason = text.trim();
  if (reason && reason.length <= MAX_REASON_LENGTH) return reason;
  throw new InvalidArgumentError(
    `A reason holds 1 to ${MAX_REASON_LENGTH} characters.`,
  );
};

export const command = new Command("void-bid")
  .summary("take a bogus or mistyped bid off an open lot")
  .description(
    "Takes one bid off an open lot for good, works out the lot again as if that bid had never come, and tells the bidders affected. The bid and the reason stay in the ledger.",
  )
  .argument("<lot-number>", "the lot's number, such as 4412")
  .argument("<bid-number>", "the bid's number in audit --lot", readBidNumber)
  .addOption(closesOption())
  .requiredOption(
    "--reason <text>",
    "why, for the record; bidders do not see it",
    readReason,
  )
  .action(async (lotNumber, place, { closes, reason }) => {
    const { db } = await openProject();
    const auction = await requireAuction(db, closes);
    const { id: lotId } = await requireLot(db, auction, lotNumber);
    const { lot, removed, told } = await voidBid(db, {
      lotId,
      place,
      reason,
    });

    console.log(
      `Bid ${place} is void. Lot ${lot.lotNumber} stands at ${priceText(lot)} with ${countOf(lot.bidCount, "bid")}. Told ${countOf(told.length, "bidder")}.`,
    );
    for (const entry of removed.filter((each) => each.place !== place)) {
      console.log(`Bid ${entry.place} depended on it, and has lapsed.`);
    }
  });
