const UNITS = [
  { suffix: "d", seconds: 86_400, modulus: Infinity },
  { suffix: "h", seconds: 3_600, modulus: 24 },
  { suffix: "m", seconds: 60, modulus: 60 },
  { suffix: "s", seconds: 1, modulus: 60 },
];

/** Splits `durationMs` into its largest `unitCount` units as `{ digits, suffix }`, rounding down. */
export const splitDuration = (durationMs, unitCount) => {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return UNITS.filter(({ seconds }) => seconds <= Math.max(1, totalSeconds))
    .slice(0, unitCount)
    .map(({ suffix, seconds, modulus }, index) => {
      const value = Math.floor(totalSeconds / seconds) % modulus;
      return {
        digits: String(value).padStart(index === 0 ? 1 : 2, "0"),
        suffix,
      };
    });
};

/** Example: "4h 12m". */
export const formatDuration = (durationMs) =>
  splitDuration(durationMs, 2)
    .map(({ digits, suffix }) => digits + suffix)
    .join(" ");
