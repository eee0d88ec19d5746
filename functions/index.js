import { createFunctions } from "./createFunctions.js";

// Cloud Functions deploys named exports only, so a new function must be added to this list.
export const {
  completeRegistration,
  deleteAccount,
  deliverAlert,
  findLot,
  getServerTime,
  markThreadRead,
  placeBid,
  resolveBid,
  resolveMessage,
  runSchedule,
  searchLots,
  sendMessage,
  similarSales,
  verifyBidder,
} = createFunctions({
  clock: { now: Date.now },
  // The operator's push sender goes here: see docs/going-live.md.
  pushSender: null,
});
