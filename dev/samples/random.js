const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Repeatable choices from a whole-number seed (the Park-Miller generator). */
export const createRandom = (seed) => {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const next = () => (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
  // The first values of neighbouring seeds lie close together.
  next();
  next();

  const between = (low, high) => low + next() * (high - low);
  const whole = (low, high) => Math.floor(between(low, high + 1));
  return {
    between,
    whole,
    chance: (share) => next() < share,
    pick: (choices) => choices[whole(0, choices.length - 1)],
  };
};
