import { Command, Option } from "commander";
import { MAX_NAME_LENGTH } from "../../../functions/auction/forms.js";
import { parsePhone } from "../../../functions/auction/phones.js";
import { readDealerId } from "../options.js";
import { openProject } from "../project.js";

/** Validates the given options and returns the dealer fields that they set. */
const parseDealerFields = ({ name, phone, messaging }) => {
  const fields = {};
  if (name !== undefined) {
    fields.name = name.trim().replace(/\s+/g, " ");
    if (!fields.name || fields.name.length > MAX_NAME_LENGTH) {
      throw new Error(`--name must be 1 to ${MAX_NAME_LENGTH} characters.`);
    }
  }
  if (phone !== undefined) {
    fields.phone = parsePhone(phone);
    if (!fields.phone) {
      throw new Error(
        `--phone "${phone}" is not a phone number with its area code.`,
      );
    }
  }
  if (messaging) fields.messagingEnabled = messaging === "on";
  return fields;
};

const saveDealer = (db, id, fields) =>
  db.runTransaction(async (transaction) => {
    const stored = await transaction.get(db.doc(`dealers/${id}`));
    const dealer = { messagingEnabled: true, ...stored.data(), ...fields };
    if (!stored.exists && !(dealer.name && dealer.phone)) {
      throw new Error(`"${id}" is a new dealer, so give --name and --phone.`);
    }
    transaction.set(stored.ref, dealer);
    return { dealer, isNew: !stored.exists };
  });

export const command = new Command("add-dealer")
  .summary("add or update a dealer")
  .description(
    "Adds a dealer, or updates one. A new dealer needs a name and a phone, and takes messages. An update keeps what it is not given.",
  )
  .argument(
    "<id>",
    "a short id of your choice, such as platte-valley",
    readDealerId,
  )
  .option("--name <name>", "the name that bidders see")
  .option(
    "--phone <phone>",
    "the number that bidders call; in Mexico, with +52",
  )
  .addOption(
    new Option(
      "--messaging <setting>",
      "whether bidders can send messages",
    ).choices(["on", "off"]),
  )
  .action(async (id, options) => {
    const fields = parseDealerFields(options);
    const { db } = await openProject();
    const { dealer, isNew } = await saveDealer(db, id, fields);
    console.log(
      `${isNew ? "Added" : "Updated"} dealer ${id}: ${dealer.name}, ${dealer.phone}, messaging ${dealer.messagingEnabled ? "on" : "off"}.`,
    );
  });
