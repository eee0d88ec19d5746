// Query key shapes that cache eviction and access checks depend on.

export const LAST_USER_ID_KEY = ["device", "lastUserId"];
export const OPENED_LOTS_KEY = ["device", "openedLots"];

export const getLotKey = (lotId) => ["lot", lotId];

export const getUserKey = (userId, ...segments) => [
  "user",
  userId,
  ...segments,
];

/** Returns the key for data whose read access also depends on the user's `dealerId`. */
export const getViewerKey = ({ userId, dealerId }, ...segments) =>
  getUserKey(userId, "viewer", dealerId, ...segments);

export const isLotKey = ([scope]) => scope === "lot";

export const isPrivateKey = ([scope]) => scope === "user" || scope === "device";

/** Returns true if the key belongs to another user, or to a dealer that `viewer` is no longer linked to. */
export const isUnauthorizedKey = (
  [scope, userId, subscope, dealerId],
  viewer,
) => {
  if (scope !== "user") return false;
  return (
    userId !== viewer.userId ||
    (subscope === "viewer" && dealerId !== viewer.dealerId)
  );
};
