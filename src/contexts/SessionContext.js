import { useQuery } from "@tanstack/react-query";
import { createContext, use, useEffect, useMemo, useState } from "react";
import { useSubscription } from "../hooks/useSubscription.js";
import { getProfileSubscription } from "../services/accounts/accounts.js";
import {
  getLastUserId,
  refreshRoleClaim,
  removeUnauthorizedQueries,
  signOut,
  subscribeToUserId,
} from "../services/accounts/session.js";
import { useServices } from "./ServicesContext.js";

const SessionContext = createContext(null);

/**
 * Returns `{ status, userId, dealerId, profile }`. `status` is `guest`, `loading`, `registered`,
 * or `unregistered` for an Auth user whose registration was interrupted.
 */
export const useSession = () => use(SessionContext);

const getSessionStatus = (userId, profile) => {
  if (!userId) return "guest";
  if (profile === undefined || profile?.deletedAt) return "loading";
  return profile ? "registered" : "unregistered";
};

export const SessionProvider = ({ children }) => {
  const services = useServices();
  const [userId, setUserId] = useState(() => getLastUserId(services));
  const { data: profile } = useSubscription(
    userId && getProfileSubscription(userId),
  );
  const { role, deletedAt } = profile ?? {};
  const dealerId = role === "dealer" ? profile.dealerId : null;

  useEffect(() => subscribeToUserId(services, setUserId), [services]);
  useEffect(
    () => removeUnauthorizedQueries(services, { userId, dealerId }),
    [services, userId, dealerId],
  );
  useEffect(() => {
    if (deletedAt) signOut(services);
  }, [services, deletedAt]);

  // A query is used for its retries after a failure and after reconnecting.
  useQuery({
    queryKey: ["roleClaim", userId, role],
    queryFn: () => refreshRoleClaim(services, role),
    enabled: Boolean(role),
    staleTime: 0,
    retry: true,
    meta: { memoryOnly: true },
  });

  const session = useMemo(
    () => ({
      status: getSessionStatus(userId, profile),
      userId,
      dealerId,
      profile,
    }),
    [userId, dealerId, profile],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
};
