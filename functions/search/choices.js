const keyOf = (value) => value.trim().toLowerCase();

/** Stands for a blank value, which is never offered as a choice. */
const BLANK = 0;

/**
 * Numbers the values of one list filter, so that a search counts them in an array. Values that
 * differ only in case are one choice, shown in its commonest spelling.
 */
export const createChoices = () => {
  const choices = new Map();

  return {
    /** Notes one more lot with this value, and gives the value's number. */
    add: (value) => {
      if (value === null) return BLANK;
      const key = keyOf(value);
      if (!choices.has(key)) {
        const number = choices.size + 1;
        choices.set(key, { key, number, value, uses: new Map() });
      }
      const choice = choices.get(key);
      const uses = (choice.uses.get(value) ?? 0) + 1;
      choice.uses.set(value, uses);
      if (uses > choice.uses.get(choice.value)) choice.value = value;
      return choice.number;
    },

    /** By number: 1 in `refused` if a filter of these values refuses it, and `counts` to fill. */
    newTally: (values = []) => {
      const refused = new Uint8Array(choices.size + 1);
      if (values.length > 0) refused.fill(1);
      for (const value of values) {
        const choice = choices.get(keyOf(value));
        if (choice) refused[choice.number] = 0;
      }
      return { refused, counts: new Uint32Array(refused.length) };
    },

    /** The choices that a tally counted, most lots first. */
    facetOf: ({ counts }) =>
      [...choices.values()]
        .filter(({ number }) => counts[number] > 0)
        .sort(
          (a, b) =>
            counts[b.number] - counts[a.number] || (a.key < b.key ? -1 : 1),
        )
        .map(({ value, number }) => ({ value, count: counts[number] })),
  };
};
