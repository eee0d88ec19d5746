import { Timestamp, doc } from "firebase/firestore";
import { getUserKey } from "../cache/queryKeys.js";
import { commitWithoutQueueing } from "../firebase/documents.js";
import { buildAlertsQuery } from "../firebase/queries.js";

export const getAlertsSubscription = (userId, count) => ({
  queryKey: getUserKey(userId, "alerts", count),
  getSource: (db) => buildAlertsQuery(db, { userId, count }),
});

export const markAlertsRead = (services, alertIds) =>
  commitWithoutQueueing(services, (transaction) => {
    const readAt = Timestamp.fromMillis(services.clock.now());
    for (const alertId of alertIds)
      transaction.update(doc(services.db, "alerts", alertId), { readAt });
  });
