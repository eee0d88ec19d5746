import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import { after, before, describe, test } from "node:test";
import { promisify } from "node:util";
import { signIn } from "../../dev/emulators/call.js";
import { HOST, ROOT, ports } from "../../dev/emulators/environment.js";
import { getSavedDataDirectory } from "../../dev/emulators/startEmulators.js";
import {
  BIDDER,
  DEALER,
  NEWCOMER,
  PASSWORD,
} from "../../dev/samples/people.js";
import { READY } from "../../dev/settings.js";
import { nextClose } from "../../functions/auction/calendar.js";
import { DAY_MS } from "../../functions/auction/windows.js";

// A server takes long to start, so the suites run in order on one saved data directory. They use
// their own port offset, which must be set before the support modules connect to Firestore.
process.env.HAMMERDAY_PORT_OFFSET =
  Number(process.env.HAMMERDAY_PORT_OFFSET ?? 10_000) + 250;
const { placeBid } = await import("../support/auctions.js");
const { assertProcessesExit, startDevCommand } =
  await import("../support/devCommand.js");
const { callFunction, readByPath, readWhere, waitUntil } =
  await import("../support/server.js");

const STARTUP_TIMEOUT_MS = 180_000;
const LATER_TIME = nextClose(Date.now()) + 30 * DAY_MS;

let server;
const restartServer = async (...flags) => {
  await server?.sendInterrupt();
  server = startDevCommand("dev", ["--no-app", ...flags]);
};
const runClock = (when) => startDevCommand("clock", [when]).result;
const signInAs = ({ email }) => signIn({ email, password: PASSWORD });
const findLot = async (lotNumber) =>
  (await callFunction("findLot", { lotNumber })).lot;
const bidOnLot4412 = async (person) =>
  placeBid(await signInAs(person), (await findLot("4412")).id, 150_000);
const deleteSavedData = () =>
  fs.rmSync(getSavedDataDirectory(), { recursive: true, force: true });

before(deleteSavedData);
after(async () => {
  await server?.sendInterrupt();
  deleteSavedData();
});

test("a missing prerequisite is named", async () => {
  const command = startDevCommand("dev", ["--no-app"], { PATH: "" });
  const { exitCode, output } = await command.result;
  assert.equal(exitCode, 1);
  assert.match(output, /"firebase" is not on PATH/);
});

describe("with a busy port", () => {
  const listener = net.createServer();
  before(() => once(listener.listen(ports().auth, HOST), "listening"));
  after(() => once(listener.close(), "close"));

  test("the error names the port", async () => {
    await restartServer();
    const { exitCode, output } = await server.result;
    assert.equal(exitCode, 1);
    assert.ok(output.includes(`Port ${ports().auth} (auth) is busy`), output);
  });

  test("--reset deletes nothing", async () => {
    fs.mkdirSync(getSavedDataDirectory(), { recursive: true });
    await restartServer("--reset");
    await server.result;
    assert.ok(fs.existsSync(getSavedDataDirectory()));
  });
});

describe("after a first start that was interrupted while loading samples", () => {
  let readyLine;
  before(async () => {
    await restartServer();
    await server.waitForOutput("Loading the samples");
    await waitUntil(async () => {
      assert.notDeepEqual(await readWhere("lots", "state", "sold"), []);
    }, STARTUP_TIMEOUT_MS);
    await restartServer();
    const output = await server.waitForOutput(READY);
    readyLine = output.split("\n").find((line) => line.startsWith(READY));
  });

  test("the ready line has the address and the test logins", () => {
    const emails = [BIDDER.email, NEWCOMER.email, DEALER.email];
    for (const expected of [`:${ports().functions}`, PASSWORD, ...emails]) {
      assert.ok(readyLine.includes(expected), expected);
    }
  });

  test("search has every open and upcoming sample lot", async () => {
    assert.equal((await callFunction("searchLots")).total, 307);
  });

  test("lot 4412 is live, with its sample bids placed", async () => {
    const { state, currentPrice } = await findLot("4412");
    assert.deepEqual([state, currentPrice], ["live", 142_500]);
  });

  test("sample watches have exactly the fields that the rules allow", async () => {
    const watches = await readWhere("watches", "userId", BIDDER.id);
    assert.equal(watches.length, 3);
    for (const { id, ...data } of watches) {
      assert.equal(Object.keys(data).sort().join(), "createdAt,lotId,userId");
    }
  });

  test("every closed sample auction passes the audit", async () => {
    const auctions = await readWhere("auctions", "state", "closed");
    assert.equal(auctions.length, 4);
    for (const { id } of auctions) {
      const { stdout } = await promisify(execFile)(
        process.execPath,
        ["scripts/operator/index.js", "audit", "--closes", id],
        { cwd: ROOT },
      );
      assert.match(stdout, /passed/);
    }
  });

  test("the newcomer login is unverified", () =>
    assert.rejects(bidOnLot4412(NEWCOMER), { reason: "unverified" }));

  test("the dealer login owns lot 4412", () =>
    assert.rejects(bidOnLot4412(DEALER), { reason: "own-lot" }));

  test("the bidder login can bid", async () => {
    assert.equal((await bidOnLot4412(BIDDER)).status, "leading");
  });

  test("dev:instance serves the same data on its own port", async (t) => {
    const port = ports().functions + 1;
    const instance = startDevCommand("instance", [String(port)]);
    t.after(instance.sendInterrupt);
    await instance.waitForOutput(READY);
    assert.equal((await callFunction("searchLots", {}, { port })).total, 307);
  });

  test("`clock closed` settles the live auction", async () => {
    const { id } = await findLot("4412");
    assert.equal((await runClock("closed")).exitCode, 0);
    assert.equal((await readByPath(`lots/${id}`)).state, "sold");
  });

  test("`clock` refuses to move backwards", async () => {
    const { exitCode, output } = await runClock("2020-01-01T00:00Z");
    assert.equal(exitCode, 1);
    assert.match(output, /only goes forward/);
  });

  test("`clock` accepts an ISO time", async () => {
    await runClock(new Date(LATER_TIME).toISOString());
    assert.ok((await callFunction("getServerTime")).serverTime >= LATER_TIME);
  });

  test("Ctrl-C ends every process", async () => {
    const pids = server.listDescendantPids();
    await server.sendInterrupt();
    await assertProcessesExit(pids);
  });
});

test("Ctrl-C during start-up ends every process", async () => {
  await restartServer();
  const firestoreUrl = `http://${HOST}:${ports().firestore}`;
  await waitUntil(() => fetch(firestoreUrl), STARTUP_TIMEOUT_MS);
  const pids = server.listDescendantPids();
  await server.sendInterrupt();
  await assertProcessesExit(pids);
});

describe("with --empty", () => {
  before(async () => {
    await restartServer("--empty");
    await server.waitForOutput(READY);
  });

  test("neither saved data nor samples are loaded", async () => {
    assert.equal(await findLot("4412"), null);
    await assert.rejects(signInAs(BIDDER), /EMAIL_NOT_FOUND/);
  });

  test("an emulator crash ends every process", async () => {
    const pids = server.listDescendantPids();
    const [firebaseCliPid] = pids;
    process.kill(firebaseCliPid, "SIGKILL");
    assert.equal((await server.result).exitCode, 1);
    await assertProcessesExit(pids);
  });
});

describe("on a restart after every sample auction has ended", () => {
  before(async () => {
    await restartServer();
    await server.waitForOutput(READY);
  });

  test("the earlier win of lot 4412 is still stored", async () => {
    const sales = await readWhere("sales", "bidderId", BIDDER.id);
    assert.ok(sales.some(({ id }) => id.endsWith("-4412")));
  });

  test("the clock keeps its offset", async () => {
    const { serverTime } = await callFunction("getServerTime");
    assert.ok(serverTime > LATER_TIME && serverTime < LATER_TIME + DAY_MS);
  });

  test("new sample lots accept bids", async () => {
    assert.equal((await bidOnLot4412(BIDDER)).status, "leading");
  });
});

test("--reset deletes the saved data", async () => {
  const exportDirectory = `${getSavedDataDirectory()}/firestore_export`;
  await server.sendInterrupt();
  assert.ok(fs.existsSync(exportDirectory));
  await restartServer("--reset");
  await server.waitForOutput("Starting the emulators");
  assert.ok(!fs.existsSync(exportDirectory));
});
