import { randomUUID } from "expo-crypto";
import { createStore } from "zustand/vanilla";
import { getLotKey } from "../cache/queryKeys.js";
import {
  resolveRequest,
  sendIdempotentRequest,
} from "../connection/idempotentRequest.js";
import { createStorageItem } from "../device/storage.js";
import { refreshLots } from "../lots/lots.js";

const NOT_PLACED_REFUSAL = {
  reason: "cancelled",
  message: "It never reached us, and now it can't count",
};
const STORAGE_FAILURE_REFUSAL = {
  reason: "cancelled",
  message: "This phone couldn't save it, so it wasn't sent. Free some storage",
};

const getPendingBidItem = (userId) => createStorageItem(`pendingBid.${userId}`);

/** Copies a `placeBid` response into the cached lot, unless the listener has already delivered that bid. */
const applyResponseToLot = (queryClient, { lotId, userId }, response) =>
  queryClient.setQueryData(getLotKey(lotId), (lot) => {
    if (!lot || lot.bidCount >= response.bidCount) return lot;
    const { currentPrice, bidCount, reserveStatus } = response;
    const highBidderId = response.status === "leading" ? userId : null;
    return { ...lot, currentPrice, bidCount, reserveStatus, highBidderId };
  });

/**
 * Submits one bid at a time. `submissionStore` holds that bid with its `stage`: `sending`,
 * `resolving`, or `completed` with a `response` or a `refusal`. The `requestId` is persisted from
 * before the send until the user has seen the result, so a restart resumes it.
 */
export const createBidSubmitter = (services) => {
  const submissionStore = createStore(() => null);

  const updateSubmission = ({ requestId }, changes) => {
    if (submissionStore.getState()?.requestId === requestId)
      submissionStore.setState(changes);
  };

  /** `result` is null if the user signed out before the bid resolved. */
  const completeSubmission = (bid, result) => {
    if (!result) return;
    const isNotPlaced = result.response?.status === "not-placed";
    // After `resolving`, the price in the response may be out of date.
    const isResponseCurrent =
      result.response && submissionStore.getState()?.stage === "sending";
    if (isResponseCurrent)
      applyResponseToLot(services.queryClient, bid, result.response);
    else refreshLots(services, [bid.lotId]);
    updateSubmission(bid, {
      stage: "completed",
      ...(isNotPlaced ? { refusal: NOT_PLACED_REFUSAL } : result),
    });
  };

  /** Ignored while another submission exists, so a double tap places one bid. */
  const submitBid = async ({ userId, lotId, type, amount }) => {
    if (submissionStore.getState()) return;
    const requestId = randomUUID();
    const bid = { lotId, type, amount, requestId };
    submissionStore.setState({ ...bid, userId, stage: "sending" }, true);
    try {
      await getPendingBidItem(userId).write({ requestId, lotId });
    } catch {
      completeSubmission(bid, { refusal: STORAGE_FAILURE_REFUSAL });
      return;
    }
    const result = await sendIdempotentRequest(services, {
      userId,
      functionName: "placeBid",
      resolveFunctionName: "resolveBid",
      data: bid,
      onResponseOverdue: () => updateSubmission(bid, { stage: "resolving" }),
    });
    completeSubmission(bid, result);
  };

  /** Resolves a persisted bid whose result `userId` has not seen. */
  const resumePendingBid = async (userId) => {
    const { requestId, lotId } = (await getPendingBidItem(userId).read()) ?? {};
    if (!requestId || !lotId || submissionStore.getState()) return;
    submissionStore.setState(
      { requestId, lotId, userId, stage: "resolving" },
      true,
    );
    const result = await resolveRequest(services, {
      userId,
      resolveFunctionName: "resolveBid",
      requestId,
    });
    completeSubmission({ requestId, lotId }, result);
  };

  /** Clears the in-memory submission only. A persisted bid resumes at its owner's next sign-in. */
  const clearSubmission = () => submissionStore.setState(null, true);

  /** Deletes a completed submission, once the user has seen its result. */
  const acknowledgeResult = () => {
    const submission = submissionStore.getState();
    if (submission?.stage !== "completed") return;
    clearSubmission();
    getPendingBidItem(submission.userId).remove();
  };

  return {
    submissionStore,
    submitBid,
    resumePendingBid,
    acknowledgeResult,
    clearSubmission,
  };
};
