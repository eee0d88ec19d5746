import { delay } from "es-toolkit/promise";

const SLOW_RESPONSE_MS = 3_000;
const RESOLVE_RETRY_DELAY_MS = 1_500;

/** A `busy` refusal is not final, because the server's commit may still be in flight. */
const isFinalRefusal = ({ details }) =>
  Boolean(details) && details.reason !== "busy";

const toRefusalResult = ({ message, details }) => ({
  refusal: { ...details, message },
});

/**
 * Polls the callable `resolveFunctionName` until it returns the recorded result of `requestId`
 * or cancels that id. Returns `{ response }` or `{ refusal }`, or null if `userId` signs out first.
 */
export const resolveRequest = async (
  { auth, callFunction },
  { userId, resolveFunctionName, requestId },
) => {
  await auth.authStateReady();
  while (auth.currentUser?.uid === userId) {
    try {
      return {
        response: await callFunction(resolveFunctionName, { requestId }),
      };
    } catch (error) {
      if (error.details?.recorded) return toRefusalResult(error);
      await delay(RESOLVE_RETRY_DELAY_MS);
    }
  }
  return null;
};

/**
 * Calls `functionName` once with `data`, which includes a `requestId`. The call is never retried:
 * without a response, the result comes from `resolveRequest`. `onResponseOverdue` runs when the
 * response is slow or lost.
 */
export const sendIdempotentRequest = async (
  services,
  { userId, functionName, resolveFunctionName, data, onResponseOverdue },
) => {
  const overdueTimer = setTimeout(onResponseOverdue, SLOW_RESPONSE_MS);
  try {
    return { response: await services.callFunction(functionName, data) };
  } catch (error) {
    if (isFinalRefusal(error)) return toRefusalResult(error);
  } finally {
    clearTimeout(overdueTimer);
  }
  onResponseOverdue();
  return resolveRequest(services, {
    userId,
    resolveFunctionName,
    requestId: data.requestId,
  });
};
