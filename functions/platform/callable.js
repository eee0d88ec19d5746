import { HttpsError, onCall } from "firebase-functions/https";
import { RateLimiterMemory } from "rate-limiter-flexible";
import * as z from "zod";

const CODES = {
  "signed-out": "unauthenticated",
  unverified: "permission-denied",
  suspended: "permission-denied",
  "own-lot": "permission-denied",
  forbidden: "permission-denied",
  "no-lot": "not-found",
  invalid: "invalid-argument",
  "too-many": "resource-exhausted",
  busy: "aborted",
};

/** Every instance loads all the functions' modules, which leaves too little of the default 256 MiB. */
const DEFAULT_OPTIONS = {
  cpu: 1,
  memory: "512MiB",
  concurrency: 80,
  timeoutSeconds: 60,
};

/** A "no" whose message is fit to show and whose `reason` is a stable word. */
export class Refusal extends HttpsError {
  constructor({ reason, message, ...details }) {
    super(CODES[reason] ?? "failed-precondition", message, {
      reason,
      ...details,
    });
  }
}

/** An id that a caller supplies and that becomes part of a document's path. */
export const idSchema = (name) => {
  const message = `${name} must be an id of 1 to 128 characters, with no slash`;
  return z
    .string(message)
    .regex(/^(?!\.+$|__)[^/\p{Cc}\p{Cs}]{1,128}$/u, message);
};

const readInput = (schema, data) => {
  const result = schema.safeParse(data ?? {});
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Refusal({ reason: "invalid", message, field: path.join(".") });
};

const limitRate = ({ calls, seconds, message }) => {
  const limiter = new RateLimiterMemory({ points: calls, duration: seconds });
  return (userId) =>
    limiter.consume(userId).catch(({ msBeforeNext }) => {
      throw new Refusal({
        reason: "too-many",
        message,
        retryAfterMs: msBeforeNext,
      });
    });
};

/**
 * A callable that stamps the arrival, checks sign-in, rate and input, and adds `serverTime`
 * to its reply or refusal.
 *
 * - `input`: a zod schema for the request's data
 * - `signedOut`: the message that refuses a guest; without it, guests may call
 * - `rate`: `{ calls, seconds, message }`, for each user on each instance
 * - the rest are Cloud Functions' own options, which override `DEFAULT_OPTIONS`
 */
export const callable = (
  { clock },
  { input, signedOut, rate, ...options },
  handle,
) => {
  const checkRate = rate && limitRate(rate);
  return onCall({ ...DEFAULT_OPTIONS, ...options }, async ({ auth, data }) => {
    const arrivedAt = clock.now();
    try {
      if (signedOut && !auth)
        throw new Refusal({ reason: "signed-out", message: signedOut });
      if (checkRate) await checkRate(auth.uid);
      const reply = await handle({
        input: input && readInput(input, data),
        userId: auth?.uid,
        token: auth?.token,
        arrivedAt,
      });
      return { ...reply, serverTime: clock.now() };
    } catch (error) {
      if (error instanceof Refusal) error.details.serverTime = clock.now();
      throw error;
    }
  });
};
