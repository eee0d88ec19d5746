import { partition } from "es-toolkit/array";
import { useMemo } from "react";
import { useServices } from "../contexts/ServicesContext.js";
import { useSession } from "../contexts/SessionContext.js";
import {
  getOwnBidSubscription,
  getPreviousBidsOptions,
  getRecentBidsSubscription,
} from "../services/bids/myBids.js";
import { useOnChange } from "./useOnChange.js";
import { usePaginatedQuery } from "./usePaginatedQuery.js";
import { useLotPhase, useServerTime } from "./useServerTime.js";
import { useSubscription } from "./useSubscription.js";

const isOutbid = ({ status }) => status === "outbid";

/** Returns the user's recent bids, and `latestCloseTime`, the `closesAt` of the last one that closed or was voided. */
const useRecentBids = () => {
  const services = useServices();
  const { userId } = useSession();
  const query = useSubscription(
    userId && getRecentBidsSubscription(services, userId),
  );
  const latestCloseTime = useServerTime((now) => {
    const lastClosedBid = query.data?.findLast(
      ({ closesAt, status }) => closesAt <= now || status === "void",
    );
    return lastClosedBid?.closesAt ?? 0;
  });
  return { ...query, latestCloseTime };
};

/** Returns the user's max bids on open lots, outbid ones first. */
export const useCurrentBids = () => {
  const { data: recentBids, isError, latestCloseTime } = useRecentBids();
  const data = useMemo(() => {
    const openBids = recentBids?.filter(
      ({ closesAt }) => closesAt > latestCloseTime,
    );
    return openBids && partition(openBids, isOutbid).flat();
  }, [recentBids, latestCloseTime]);
  return { data, isError };
};

export const useOutbidCount = () => {
  const { data: bids = [] } = useCurrentBids();
  return bids.filter(isOutbid).length;
};

export const usePreviousBids = () => {
  const { userId } = useSession();
  const { latestCloseTime } = useRecentBids();
  const query = usePaginatedQuery(
    getPreviousBidsOptions(useServices(), userId, latestCloseTime),
  );
  useOnChange(latestCloseTime, () => query.refetch());
  return query;
};

/** Returns the user's max bid on `lotId`, or null if they have none. */
export const useOwnBid = (lotId) => {
  const { userId } = useSession();
  return useSubscription(userId && getOwnBidSubscription(userId, lotId)).data;
};

export const useIsHighBidder = (lot) => {
  const { userId } = useSession();
  return userId !== null && lot.highBidderId === userId;
};

/** Returns true if a one-tap bid is offered: `lot` is in its live window and the user does not lead it. */
export const useCanBidNextAmount = (lot) => {
  const phase = useLotPhase(lot);
  const isHighBidder = useIsHighBidder(lot);
  return phase === "live" && !isHighBidder;
};
