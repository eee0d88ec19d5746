import { Command } from "commander";
import { FieldValue } from "firebase-admin/firestore";
import { requireAccount } from "../lookUps.js";
import { emailArgument } from "../options.js";
import { openAccounts } from "../project.js";

export const command = new Command("suspend-bidder")
  .summary("stop an account from bidding, or let it bid again")
  .description(
    "Refuses an account's new bids at once. The bids that it has placed stand.",
  )
  .addArgument(emailArgument())
  .option("--lift", "end the suspension")
  .action(async (email, { lift = false }) => {
    const project = await openAccounts();
    const { login, user } = await requireAccount(project, email);
    if (lift || !user.suspendedAt) {
      const suspendedAt = lift ? null : FieldValue.serverTimestamp();
      await project.db.doc(`users/${user.id}`).update({ suspendedAt });
    }
    console.log(
      lift
        ? `${login.email} is not suspended now.`
        : `${login.email} is suspended from bidding. Bids already placed stand.`,
    );
  });
