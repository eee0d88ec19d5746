import { Timestamp } from "firebase-admin/firestore";

/**
 * An alert as `{ path, data }`, to write with the change that causes it. The same `userId`,
 * `type` and `cause` give the same id, so a repeat makes no second alert.
 */
export const alertRecord = ({
  userId,
  type,
  cause,
  now,
  title,
  body,
  ...links
}) => ({
  path: `alerts/${userId}_${type}_${cause}`,
  data: {
    userId,
    type,
    title,
    body,
    ...links,
    createdAt: Timestamp.fromMillis(now),
    readAt: null,
    delivery: "pending",
  },
});
