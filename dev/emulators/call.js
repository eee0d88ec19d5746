import { PROJECT_ID, REGION } from "../settings.js";
import { HOST, ports } from "./environment.js";

/**
 * Calls a callable over Firebase's protocol, as `user` (`{ idToken }`) or as a guest.
 * A refusal is thrown with its `details` and their `reason`.
 */
export const callFunction = async (
  name,
  data = {},
  { user, port = ports().functions } = {},
) => {
  const response = await fetch(
    `http://${HOST}:${port}/${PROJECT_ID}/${REGION}/${name}`,
    {
      method: "POST",
      headers: {
        "Content-Type": "application/json",
        ...(user && { Authorization: `Bearer ${user.idToken}` }),
      },
      body: JSON.stringify({ data }),
    },
  );
  const { result, error } = await response.json();
  if (!error) return result;
  throw Object.assign(new Error(error.message), error, {
    reason: error.details?.reason,
  });
};

/** Signs in at the Auth emulator, or with `signUp` makes the login first. Returns `{ id, email, idToken }`. */
export const signIn = async ({ email, password }, { signUp = false } = {}) => {
  const action = signUp ? "signUp" : "signInWithPassword";
  const response = await fetch(
    `http://${HOST}:${ports().auth}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=dev`,
    {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
    },
  );
  const { localId, idToken, error } = await response.json();
  if (error) throw new Error(error.message);
  return { id: localId, email, idToken };
};
