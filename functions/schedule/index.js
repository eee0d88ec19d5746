import { auctionStateAt } from "../auction/windows.js";
import { readDocument } from "../platform/documents.js";
import { advanceLots, followChangedLots } from "./lots.js";
import { unclosedAuctions } from "./queries.js";
import { revise } from "./revise.js";
import { finishWithdrawals } from "./withdrawals.js";

/** Gives auctions the state due now, except that one stays `closing` until it is `settled`. */
const moveAuctions = ({ db, clock }, snapshots, { settled }) =>
  revise(db, snapshots, (auctions) =>
    auctions.map((auction) => {
      const due = auctionStateAt(auction.endAt, clock.now());
      const state = due === "closed" && !settled ? "closing" : due;
      const stays = [state, "closed"].includes(auction.state);
      return stays ? null : { changes: { state } };
    }),
  );

/**
 * Does all that is due. A run takes no lease and finds its work in the documents themselves,
 * so it can repeat, resume or overlap another, and when it returns the work is done.
 */
export const advanceAuctions = async (context) => {
  const now = context.clock.now();
  const { docs: auctions } = await unclosedAuctions(context.db).get();
  const endOf = (auction) => readDocument(auction).endAt;

  await moveAuctions(context, auctions, { settled: false });
  await advanceLots(context, now).finally(() =>
    finishWithdrawals(context, Math.min(now, ...auctions.map(endOf))),
  );
  await moveAuctions(
    context,
    auctions.filter((each) => auctionStateAt(endOf(each), now) === "closed"),
    { settled: true },
  );
};

export const createSchedule = (context) => ({
  functions: {},
  jobs: [() => advanceAuctions(context), () => followChangedLots(context)],
});
