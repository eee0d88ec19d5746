// A server instance for the fault tests: the dev callables, plus callables that run the schedule
// and that make this process kill itself at a chosen commit.

import * as z from "zod";
import { runCommand } from "../../dev/emulators/processes.js";
import { devClock as clock } from "../../dev/server/clock.js";
import { createDevFunctions } from "../../dev/server/devFunctions.js";
import { serveCallables } from "../../dev/server/serveCallables.js";
import { callable } from "../../functions/platform/callable.js";
import { db } from "../support/server.js";

const waitForever = () => new Promise(() => {});
const killProcess = () => process.kill(process.pid, "SIGKILL");

/**
 * Kills the process after `commitCount` more transactions commit, before the last one's bids are
 * answered. Transactions that have read but not committed are rolled back first. Firestore would
 * do that itself, but only after their locks had been idle for 60 s.
 */
const crashAfterTransactions = (commitCount) => {
  const runTransaction = db.runTransaction.bind(db);
  const transactions = [];
  let remainingCount = commitCount;

  db.runTransaction = async (updateFunction, options) => {
    if (remainingCount <= 0) return waitForever();
    const transaction = runTransaction(async (attempt) => {
      const result = await updateFunction(attempt);
      if (remainingCount <= 0) throw new Error("Injected crash");
      return result;
    }, options);
    transactions.push(transaction);

    await Promise.allSettled([transaction]);
    remainingCount -= 1;
    if (remainingCount > 0) return transaction;

    await Promise.allSettled(transactions);
    // The SDK does not await its rollbacks. One more round trip flushes them.
    await db.doc("dev/clock").get();
    return killProcess();
  };
};

/** Kills the process after `commitCount` more write batches commit. Later ones are never sent. */
const crashAfterBatches = (commitCount) => {
  const createBatch = db.batch.bind(db);
  const commits = [];

  db.batch = () => {
    const batch = createBatch();
    const commit = batch.commit.bind(batch);
    batch.commit = async () => {
      if (commits.length === commitCount) return waitForever();
      commits.push(commit());
      if (commits.length < commitCount) return commits.at(-1);
      await Promise.all(commits);
      return killProcess();
    };
    return batch;
  };
};

const createCrashCallable = (crashAfter) =>
  callable(
    { clock },
    { input: z.object({ commitCount: z.int().positive() }) },
    ({ input }) => crashAfter(input.commitCount),
  );

const functions = createDevFunctions();
const faultFunctions = {
  runScheduleNow: callable({ clock }, {}, () => functions.runSchedule.run()),
  crashAfterTransactions: createCrashCallable(crashAfterTransactions),
  crashAfterBatches: createCrashCallable(crashAfterBatches),
};

runCommand(() =>
  serveCallables({ ...functions, ...faultFunctions }, Number(process.argv[2])),
);
