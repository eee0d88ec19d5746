import { createBidSubmitter } from "./bids/bidSubmitter.js";
import { createQueryCache } from "./cache/queryCache.js";
import { createConnection } from "./connection/connection.js";
import { createServerClock } from "./connection/serverClock.js";
import { createSubscriptionManager } from "./firebase/subscriptionManager.js";

/** Combines the services injected by an entry point with the app's own long-lived services. */
export const createRuntime = ({ firebase, ...injectedServices }) => {
  const clock = createServerClock();
  const cache = createQueryCache();
  const subscriptionManager = createSubscriptionManager(
    firebase.db,
    cache.queryClient,
  );
  const connection = createConnection({
    functions: firebase.functions,
    clock,
    onReconnect: subscriptionManager.reconnect,
  });
  const services = {
    ...injectedServices,
    ...firebase,
    ...cache,
    clock,
    subscriptionManager,
    connection,
    callFunction: connection.callFunction,
  };
  return { ...services, bidSubmitter: createBidSubmitter(services) };
};
