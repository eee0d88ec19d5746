import { openingState } from "../../functions/auction/applyBid.js";
import { HOUR_MS } from "../../functions/auction/windows.js";
import { decideBids } from "../../functions/bids/decideBids.js";

export const END_AT = Date.parse("2027-03-10T16:00Z");

/**
 * A lot with no database behind it. `place(...bids)` decides bids as one turn of the lot's line,
 * keeps what the server would store in `documents`, by path, and returns their ledger entries.
 */
export const paperLot = ({ startingPrice = 1000, reservePrice } = {}) => {
  const secret = { reservePrice };
  const lot = {
    id: "lot",
    lotNumber: "1",
    currency: "USD",
    state: "live",
    endAt: END_AT,
    startingPrice,
    ...openingState({ startingPrice }, secret),
  };
  const documents = { "lots/lot": lot, "lotSecrets/lot": secret };
  const entries = [];
  const now = END_AT - HOUR_MS;

  const place = (...bids) => {
    const users = new Map(
      bids.map(({ userId }) => [userId, { bidderVerified: true }]),
    );
    const decided = decideBids(
      { lot, secret, users, now },
      bids.map((bid) => ({ type: "max", arrivedAt: now, ...bid })),
    );
    for (const { path, data } of decided.records) {
      Object.assign((documents[path] ??= {}), data);
    }
    entries.push(...decided.entries);
    return decided.entries;
  };
  const stored = (collection) =>
    Object.keys(documents)
      .filter((path) => path.startsWith(`${collection}/`))
      .map((path) => documents[path]);

  return { lot, secret, entries, documents, place, stored };
};
