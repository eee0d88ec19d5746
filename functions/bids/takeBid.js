import * as logger from "firebase-functions/logger";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { refusal } from "../auction/bidRefusals.js";
import { BID_DEADLINE_MS } from "../auction/windows.js";
import { createBatchQueue } from "./batchQueue.js";
import { commitBids } from "./commitBids.js";
import { refuseUnlessAnswered } from "./ledger.js";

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
 * Returns `takeBid(bid)`, which resolves with the bid's ledger entry. Bids are queued by lot, and
 * each transaction resolves all that are queued. `too-many` and `busy` go through the ledger too,
 * so a committed bid is never reported as a failure, and a refused one never commits.
 */
export const createBidTaker = (context) => {
  const rateLimiter = new RateLimiterMemory({
    points: BIDS_PER_MINUTE,
    duration: 60,
  });
  const enqueue = createBatchQueue(
    (lotId, getBids) => commitBids(context, lotId, getBids),
    BIDS_PER_COMMIT,
  );
  const refuseBid = (bid, reason) =>
    refuseUnlessAnswered(context.db, bid, refusal(reason));

  const enqueueBid = async (bid) => {
    const entry = await untilDeadline(enqueue(bid.lotId, bid)).catch((error) =>
      logger.error(`Bid transaction failed for lots/${bid.lotId}`, error),
    );
    return entry ?? refuseBid(bid, "busy");
  };

  return (bid) =>
    rateLimiter.consume(bid.userId).then(
      () => enqueueBid(bid),
      () => refuseBid(bid, "too-many"),
    );
};
