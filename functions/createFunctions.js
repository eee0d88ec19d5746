import { onSchedule } from "firebase-functions/scheduler";
import { createAccounts } from "./accounts/index.js";
import { createAlerts } from "./alerts/index.js";
import { createBids } from "./bids/index.js";
import { createMessages } from "./messages/index.js";
import { callable } from "./platform/callable.js";
import { connect } from "./platform/context.js";
import { createSchedule } from "./schedule/index.js";
import { createSearch } from "./search/index.js";

// Each topic gives its `functions`, and `jobs` that run every minute in this order.
const TOPICS = [
  createBids,
  createSchedule,
  createSearch,
  createMessages,
  createAccounts,
  createAlerts,
];

/** One failing job never holds up the others. */
const runJobs = async (jobs) => {
  const errors = [];
  for (const job of jobs) await job().catch((error) => errors.push(error));
  if (errors.length > 0) throw new AggregateError(errors, errors.join("; "));
};

/** Every Cloud Function, by name. */
export const createFunctions = ({ clock, pushSender }) => {
  const context = { ...connect(), clock, pushSender };
  const topics = TOPICS.map((createTopic) => createTopic(context));
  const jobs = topics.flatMap((topic) => topic.jobs ?? []);

  return Object.assign(
    {
      getServerTime: callable(context, {}, () => ({})),
      runSchedule: onSchedule(
        { schedule: "* * * * *", memory: "1GiB", timeoutSeconds: 540 },
        () => runJobs(jobs),
      ),
    },
    ...topics.map((topic) => topic.functions),
  );
};
