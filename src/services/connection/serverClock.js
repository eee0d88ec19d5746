import { createStore } from "zustand/vanilla";

/**
 * Estimates server time from the monotonic clock, so changing the device clock has no effect.
 * `tickStore` holds the server time and updates at the start of each second.
 */
export const createServerClock = ({
  getMonotonicTime = () => performance.now(),
  getDeviceTime = () => Date.now(),
} = {}) => {
  let offsetMs = getDeviceTime() - getMonotonicTime();
  let bestRoundTripMs = Infinity;
  let backgroundSkewMs = 0;

  const now = () => Math.round(getMonotonicTime() + offsetMs);
  const tickStore = createStore(now);
  const publishTick = () => tickStore.setState(now());

  /** Returns server time minus device time. */
  const getSkewMs = () => now() - getDeviceTime();

  /** Sets the estimate to device time plus `skewMs`, until the next response replaces it. */
  const applySkew = (skewMs) => {
    offsetMs = getDeviceTime() + skewMs - getMonotonicTime();
    bestRoundTripMs = Infinity;
    publishTick();
  };

  /** Applies a `skewMs` from a previous launch, unless a response has already synced the clock. */
  const restoreSkew = (skewMs) => {
    if (bestRoundTripMs === Infinity) applySkew(skewMs);
  };

  // The monotonic clock pauses while the device sleeps, so the device clock covers that interval.
  const handleBackground = () => {
    backgroundSkewMs = getSkewMs();
  };
  const handleForeground = () => applySkew(backgroundSkewMs);

  /** Call before a request. Returns a function to call with the response's `serverTime`. */
  const startSync = () => {
    const sentAt = getMonotonicTime();
    return (serverTime) => {
      const roundTripMs = getMonotonicTime() - sentAt;
      const errorBoundMs = roundTripMs / 2;
      const measuredOffsetMs = serverTime - (sentAt + errorBoundMs);
      const isMorePrecise = roundTripMs <= bestRoundTripMs;
      const contradictsEstimate =
        Math.abs(measuredOffsetMs - offsetMs) > errorBoundMs;
      if (!isMorePrecise && !contradictsEstimate) return;
      offsetMs = measuredOffsetMs;
      bestRoundTripMs = roundTripMs;
      publishTick();
    };
  };

  /** Returns a function that stops the ticks. */
  const startTicking = () => {
    let timer;
    const runTick = () => {
      publishTick();
      timer = setTimeout(runTick, 1001 - (now() % 1000));
    };
    runTick();
    return () => clearTimeout(timer);
  };

  return {
    now,
    tickStore,
    getSkewMs,
    restoreSkew,
    handleBackground,
    handleForeground,
    startSync,
    startTicking,
  };
};
