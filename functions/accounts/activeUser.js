import { Refusal } from "../platform/callable.js";
import { readDocument } from "../platform/documents.js";

/** The user in a snapshot. Refuses a deleted one, whose token outlives the account by an hour. */
export const activeUser = (snapshot) => {
  const user = readDocument(snapshot);
  if (!user)
    throw new Refusal({
      reason: "unregistered",
      message: "Finish registering first",
    });
  if (user.deletedAt) {
    throw new Refusal({
      reason: "signed-out",
      message: "This account has been deleted",
    });
  }
  return user;
};
