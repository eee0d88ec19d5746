import assert from "node:assert/strict";
import { test } from "node:test";
import { redactEvent } from "../../src/services/crashes/redactEvent.js";

for (const [value, expected] of [
  ["No user sample@example.com found", "No user [email] found"],
  ["Bad card 4242 4242-4242 4242", "Bad card [number]"],
  ["Cannot dial +1 (308) 555-0142", "Cannot dial +[number]"],
  ["Lot 4412 is missing", "Lot 4412 is missing"],
]) {
  test(`the exception message "${value}" is sent as "${expected}"`, () => {
    assert.equal(
      redactEvent({ exception: { values: [{ value }] } }).exception.values[0]
        .value,
      expected,
    );
  });
}

test("the user, request, breadcrumbs and extra fields are removed", () => {
  const event = {
    level: "error",
    user: { id: "1" },
    request: {},
    breadcrumbs: [],
    extra: {},
  };
  assert.equal(JSON.stringify(redactEvent(event)), '{"level":"error"}');
});
