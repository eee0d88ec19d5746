import path from "node:path";
import { Argument, InvalidArgumentError, Option } from "commander";
import { closeOn } from "../../functions/auction/calendar.js";

const readClose = (date) => {
  try {
    return closeOn(date);
  } catch (error) {
    throw new InvalidArgumentError(error.message);
  }
};

/** `--closes YYYY-MM-DD`, which reaches the action as the auction's `endAt`. */
export const closesOption = () =>
  new Option("--closes <YYYY-MM-DD>", "the Wednesday that the auction closes")
    .argParser(readClose)
    .makeOptionMandatory();

/** Checks a dealer's id, which becomes part of a document's path. */
export const readDealerId = (text) => {
  if (/^[a-z\d][\w.-]{0,127}$/i.test(text)) return text;
  throw new InvalidArgumentError(
    "A dealer's id is letters, digits and dashes, such as platte-valley.",
  );
};

export const dealerOption = () =>
  new Option("--dealer <id>", "the dealer's id, as given to add-dealer")
    .argParser(readDealerId)
    .makeOptionMandatory();

/** npm runs a command in the project's root, but a path is meant from where it was typed. */
export const readPath = (text) =>
  path.resolve(process.env.INIT_CWD ?? "", text);

export const emailArgument = () =>
  new Argument("<email>", "the email that the account signs in with");
