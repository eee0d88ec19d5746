import assert from "node:assert/strict";
import { test } from "node:test";
import { FieldValue } from "firebase-admin/firestore";
import { DAY_MS } from "../../functions/auction/windows.js";
import { addLot, addLots, openAuction } from "../support/auctions.js";
import { callFunction, db, readByPath } from "../support/server.js";

const find = async (lotNumber) =>
  (await callFunction("findLot", { lotNumber })).lot;

const setState = (id, state) =>
  db
    .doc(`lots/${id}`)
    .update({ state, updatedAt: FieldValue.serverTimestamp() });

test("a guest finds a lot however its number is typed or stored", async () => {
  const [plain, capitals, mixed] = await addLots(await openAuction(), [
    { lotNumber: "4412" },
    { lotNumber: "GV4300" },
    { lotNumber: "Hd10a" },
  ]);
  assert.deepEqual(await find("4412"), await readByPath(`lots/${plain}`));
  for (const [typed, id] of [
    ["#4412", plain],
    ["lot 4412", plain],
    [" 4412 ", plain],
    ["gv4300", capitals],
    ["hD10A", mixed],
  ]) {
    assert.equal((await find(typed)).id, id);
  }
});

test("a number that no lot has gives null", async () => {
  for (const typed of ["ZZ404", "", "#", "lots/4412", "no such lot anywhere"])
    assert.equal(await find(typed), null);
});

test("the next lot to close is preferred, then the latest closed, and a withdrawn one last", async () => {
  const { endAt } = await openAuction();
  const lotNumber = `W${endAt}`;
  const preferred = [];
  for (const [days, state] of [
    [0, "live"],
    [6, "proxy"],
    [14, "upcoming"],
    [-7, "unsold"],
    [-14, "unsold"],
  ]) {
    const auction = { id: `other${days}`, endAt: endAt + days * DAY_MS };
    preferred.push(await addLot(auction, { lotNumber }));
    await setState(preferred.at(-1), state);
  }

  for (const id of preferred) {
    assert.equal((await find(lotNumber)).id, id);
    await setState(id, "withdrawn");
  }
  const { id, state } = await find(lotNumber);
  assert.deepEqual([id, state], [preferred[0], "withdrawn"]);
});

test("a lot number that is not text, or far too long, is refused", async () => {
  for (const typed of [undefined, ["4412"], "4".repeat(201)])
    await assert.rejects(find(typed), {
      reason: "invalid",
      message: /^A lot number/,
    });
});
