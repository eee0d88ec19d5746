import { delay } from "es-toolkit/promise";

const RETRY_DELAY_MS = 1000;

/** Creates a `PushGateway` that long-polls the dev push relay at `relayUrl`. */
export const createRelayGateway = (relayUrl) => {
  const handlers = new Set();
  let abortController;

  const pollRelay = async (token, signal) => {
    while (!signal.aborted) {
      try {
        const response = await fetch(`${relayUrl}/${token}/next`, { signal });
        for (const push of await response.json())
          handlers.forEach((handler) => handler(push));
      } catch {
        await delay(RETRY_DELAY_MS);
      }
    }
  };

  const unregister = async () => abortController?.abort();

  return {
    unregister,
    register: async (token) => {
      unregister();
      abortController = new AbortController();
      pollRelay(token, abortController.signal);
    },
    onReceive: (handler) => {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
};
