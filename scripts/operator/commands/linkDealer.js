import { Command } from "commander";
import { requireAccount, requireDealer } from "../lookUps.js";
import { dealerOption, emailArgument } from "../options.js";
import { openAccounts } from "../project.js";
import { setDealerOf } from "../roles.js";

export const command = new Command("link-dealer")
  .summary("make an account a dealer's")
  .description(
    "Lets a registered account see a dealer's lots and sales and answer its messages. An account that belonged to another dealer moves, and loses that dealer's at once.",
  )
  .addArgument(emailArgument())
  .addOption(dealerOption())
  .action(async (email, options) => {
    const project = await openAccounts();
    const dealer = await requireDealer(project.db, options.dealer);
    const { login, user } = await requireAccount(project, email);
    await setDealerOf(project, login, dealer.id);

    const moved = user.dealerId && user.dealerId !== dealer.id;
    console.log(
      `${login.email} is linked to ${dealer.name} (${dealer.id})${moved ? `, and no longer to ${user.dealerId}` : ""}.`,
    );
  });
