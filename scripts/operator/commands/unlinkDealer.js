import { Command } from "commander";
import { requireAccount } from "../lookUps.js";
import { emailArgument } from "../options.js";
import { openAccounts } from "../project.js";
import { setDealerOf } from "../roles.js";

export const command = new Command("unlink-dealer")
  .summary("make a dealer's account a plain bidder's again")
  .description(
    "Ends an account's access to its dealer's messages and sales at once. The account stays, as a bidder's.",
  )
  .addArgument(emailArgument())
  .action(async (email) => {
    const project = await openAccounts();
    const { login, user } = await requireAccount(project, email);
    await setDealerOf(project, login, null);
    console.log(
      user.dealerId
        ? `${login.email} is no longer linked to ${user.dealerId}.`
        : `${login.email} was not linked to a dealer.`,
    );
  });
