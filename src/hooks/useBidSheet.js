import { create, useStore } from "zustand";
import { nextAmount } from "../../functions/auction/increments.js";
import { lotPhaseAt, takesBids } from "../../functions/auction/windows.js";
import { useServices } from "../contexts/ServicesContext.js";
import { useSession } from "../contexts/SessionContext.js";
import { useRequireAuth } from "./useAuthGuard.js";
import { useRequestNotificationPermission } from "./usePush.js";

/**
 * `draftBid` is the `{ type, amount }` awaiting confirmation, or null at the amount step.
 * `dismissedRequestId` identifies a submission whose sheet was closed before its result arrived.
 */
const CLOSED_STATE = { lotId: null, draftBid: null, dismissedRequestId: null };
const useSheetStore = create(() => CLOSED_STATE);

const createDraftBid = (lot, bidType) => {
  if (bidType === "live") return { type: "live", amount: nextAmount(lot) };
  return bidType === "reserve" ? { type: "reserve" } : null;
};

/** Returns `openBidSheet(lot, bidType)`. A `max` bid opens at the amount step, other types at the confirm step. */
export const useOpenBidSheet = () => {
  const { clock } = useServices();
  const requireAuth = useRequireAuth();
  return (lot, bidType = "max") => {
    const showSheet = () =>
      useSheetStore.setState({
        ...CLOSED_STATE,
        lotId: lot.id,
        draftBid: createDraftBid(lot, bidType),
      });
    // Outside the bidding windows the sheet only shows the refusal, which needs no sign-in.
    if (takesBids(lotPhaseAt(lot, clock.now()))) requireAuth("bid", showSheet);
    else showSheet();
  };
};

/** Returns the Bid Sheet's state and actions. The sheet reopens for a result that the user has not seen. */
export const useBidSheet = () => {
  const { bidSubmitter } = useServices();
  const { userId } = useSession();
  const requestNotificationPermission = useRequestNotificationPermission();
  const submission = useStore(bidSubmitter.submissionStore);
  const sheetState = useSheetStore();

  const lotId = submission?.lotId ?? sheetState.lotId;
  const draftBid =
    submission?.stage === "sending" ? submission : sheetState.draftBid;
  const isDismissed =
    submission?.requestId === sheetState.dismissedRequestId &&
    submission.stage !== "completed";

  const setDraftBid = (nextDraftBid) => {
    useSheetStore.setState({ lotId, draftBid: nextDraftBid });
    bidSubmitter.acknowledgeResult();
  };
  const confirmBid = () =>
    bidSubmitter.submitBid({ userId, lotId, ...draftBid });
  const closeSheet = () => {
    useSheetStore.setState({
      ...CLOSED_STATE,
      dismissedRequestId: submission?.requestId ?? null,
    });
    bidSubmitter.acknowledgeResult();
    if (submission?.response) requestNotificationPermission();
  };

  return {
    isOpen: lotId !== null && !isDismissed,
    lotId,
    draftBid,
    submission,
    setDraftBid,
    confirmBid,
    closeSheet,
  };
};
