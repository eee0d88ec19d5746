import * as logger from "firebase-functions/logger";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { refusal } from "../auction/bidRefusals.js";
import { BID_DEADLINE_MS } from "../auction/windows.js";
import { commitBids } from "./commitBids.js";
import { refuseUnlessAnswered } from "./ledger.js";
import { createLines } from "./line.js";

/** For each user on each instance. */
export const BIDS_PER_MINUTE = 300;

/** Keeps a commit far below Firestore's 10 MiB. */
const BIDS_PER_COMMIT = 200;

/** What `work` resolves with, or null once the bid deadline has passed. */
const untilDeadline = (work) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, BID_DEADLINE_MS, null);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/**
 * Returns `takeBid(bid)`, which resolves with the bid's ledger entry. Bids for one lot wait in
 * line, and each transaction resolves all that are waiting. `too-many` and `busy` go through the
 * ledger too, so a bid that counted is never called a failure, and a refused one never counts.
 */
export const createBidTaker = (context) => {
  const rate = new RateLimiterMemory({ points: BIDS_PER_MINUTE, duration: 60 });
  const joinLine = createLines(
    (lotId, bids) => commitBids(context, lotId, bids),
    BIDS_PER_COMMIT,
  );
  const refuse = (bid, reason) =>
    refuseUnlessAnswered(context.db, bid, refusal(reason));

  const waitInLine = async (bid) => {
    const entry = await untilDeadline(joinLine(bid.lotId, bid)).catch((error) =>
      logger.error(`A bid on lot ${bid.lotId} could not commit`, error),
    );
    return entry ?? refuse(bid, "busy");
  };

  return (bid) =>
    rate.consume(bid.userId).then(
      () => waitInLine(bid),
      () => refuse(bid, "too-many"),
    );
};
