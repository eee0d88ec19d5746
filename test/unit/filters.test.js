import assert from "node:assert/strict";
import { test } from "node:test";
import { getFilterChips } from "../../src/utils/filterLabels.js";
import { parseRange, setFilter } from "../../src/utils/filters.js";

test("selecting an industry removes filters that do not apply to it", () => {
  assert.deepEqual(
    setFilter({ hours: { max: 500 } }, "industry", ["trucking"]),
    { industry: ["trucking"] },
  );
});

test("an empty value removes its filter", () => {
  assert.deepEqual(setFilter({ category: ["Tractors"] }, "category", []), {});
});

test("a bound of 0 is kept", () => {
  assert.deepEqual(setFilter({}, "hours", { max: 0 }), { hours: { max: 0 } });
});

test("a chip removes only its own value", () => {
  const [chip] = getFilterChips({ country: ["CA", "US"] }, "mi");
  assert.equal(chip.label, "Canada");
  assert.deepEqual(chip.remainingFilters, { country: ["US"] });
});

for (const [inputs, expected] of [
  [{ min: "$2,500", max: "10 000" }, { range: { min: 2500, max: 10_000 } }],
  [{ min: " ", max: "5" }, { range: { min: undefined, max: 5 } }],
  [{ min: "2,50", max: "" }, { error: "Enter whole numbers, such as 2,500" }],
  [{ min: "9", max: "1" }, { error: "The first figure is above the second" }],
]) {
  test(`parseRange reads "${inputs.min}" to "${inputs.max}"`, () => {
    assert.deepEqual(parseRange(inputs), expected);
  });
}
