const keyOf = (value) => value.trim().toLowerCase();

/** Stands for a blank value, which is never offered as a choice. */
const BLANK = 0;

/**
 * The filter on one field that takes a list of values. It numbers the choices, so that a search
 * counts them in an array. Values that differ only in case are one choice, in its commonest spelling.
 */
export const createListFilter = (field) => {
  const choices = new Map();
  const numberBySlot = [];

  const numberOf = (value) => {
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
  };

  const add = (slot, { [field]: value }) => {
    numberBySlot[slot] = value === null ? BLANK : numberOf(value);
  };

  /** For one search: which slots it `refuses`, and the `facet` of those it is told to `count`. */
  const newTally = ({ [field]: values = [] }) => {
    const counts = new Uint32Array(choices.size + 1);
    const refused = new Uint8Array(counts.length).fill(values.length > 0);
    for (const value of values) {
      const choice = choices.get(keyOf(value));
      if (choice) refused[choice.number] = 0;
    }
    return {
      field,
      refuses: (slot) => refused[numberBySlot[slot]] === 1,
      count: (slot) => counts[numberBySlot[slot]]++,
      facet: () =>
        [...choices.values()]
          .filter(({ number }) => counts[number] > 0)
          .sort(
            (a, b) =>
              counts[b.number] - counts[a.number] || (a.key < b.key ? -1 : 1),
          )
          .map(({ value, number }) => ({ value, count: counts[number] })),
    };
  };

  return { add, newTally };
};
