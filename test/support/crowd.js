import { range } from "es-toolkit";
import pMap from "p-map";
import { setRecordGroups } from "../../functions/platform/batches.js";
import { db } from "./server.js";
import { PROFILE, addLogin } from "./users.js";

/** Many signed-in, verified bidders. Their records are written directly, which is far quicker. */
export const addBidders = async (count) => {
  const users = await pMap(range(count), addLogin, { concurrency: 8 });
  const fields = { ...PROFILE, role: "bidder", bidderVerified: true };
  await setRecordGroups(
    db,
    users.map(({ id, email }) => [
      { path: `users/${id}`, data: { ...fields, authId: id, email } },
    ]),
  );
  return users;
};
