import { formatNumber } from "../../../functions/auction/money.js";
import { countOf } from "../wording.js";
import { describeChange } from "./compareLot.js";

const LISTED = 20;

const someOf = (items) =>
  items.length > LISTED
    ? [
        ...items.slice(0, LISTED),
        `and ${formatNumber(items.length - LISTED)} more`,
      ]
    : items;

/** What a plan changes and leaves alone, a line each. With `inFull`, no change is left out. */
export const describePlan = ({ updated, final, absent }, { inFull }) => {
  const changes = updated.flatMap(({ values, changes }) =>
    changes.map(
      (change) =>
        `Lot ${values.lotNumber}: ${change.column} ${describeChange(change)}`,
    ),
  );
  const leftAlone = (why, lotNumbers) =>
    lotNumbers.length > 0
      ? [`${why}, so left alone: ${someOf(lotNumbers).join(", ")}`]
      : [];
  return [
    ...(inFull ? changes : someOf(changes)),
    ...leftAlone(
      "Withdrawn or closed",
      final.map(({ values }) => values.lotNumber),
    ),
    ...leftAlone("Not in this file", absent),
  ];
};

export const describeCounts = (
  { added, updated, unchanged, final },
  refused = 0,
) =>
  [
    `${countOf(added.length, "lot")} added`,
    `${formatNumber(updated.length - refused)} updated`,
    `${formatNumber(unchanged.length + final.length)} unchanged`,
  ].join(", ");

/** Returns a function to call with each number of lots written. It prints at every tenth. */
export const showProgress = (total) => {
  const tenths = (count) => Math.floor((10 * count) / total);
  let done = 0;
  return (count) => {
    done += count;
    if (tenths(done) > tenths(done - count)) {
      console.log(`Writing: ${formatNumber(done)} of ${countOf(total, "lot")}`);
    }
  };
};
