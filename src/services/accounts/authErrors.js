import { NETWORK_ERROR_MESSAGE } from "../connection/networkConstants.js";

const INVALID_CREDENTIAL = { message: "That email and password don't match" };
const WEAK_PASSWORD = {
  message: "Choose a stronger password",
  field: "password",
};

/** Maps Firebase Auth error codes to a user-facing `message` and the form `field` that shows it. */
const ERRORS_BY_CODE = {
  "auth/invalid-credential": INVALID_CREDENTIAL,
  "auth/wrong-password": INVALID_CREDENTIAL,
  "auth/user-not-found": INVALID_CREDENTIAL,
  "auth/user-disabled": { message: "This account has been disabled" },
  "auth/too-many-requests": {
    message: "Too many tries. Wait a few minutes, or reset your password",
  },
  "auth/network-request-failed": { message: NETWORK_ERROR_MESSAGE },
  "auth/invalid-email": { message: "Check this email", field: "email" },
  "auth/email-already-in-use": {
    message: "This email already has an account. Sign in instead",
    field: "email",
  },
  "auth/weak-password": WEAK_PASSWORD,
  "auth/password-does-not-meet-requirements": WEAK_PASSWORD,
};

/** Rethrows a Firebase Auth `error` with a user-facing message and `details.field`. */
export const rethrowAuthError = (error) => {
  const { message, field } = ERRORS_BY_CODE[error.code] ?? {
    message: `That didn't work (${error.code}). Try again`,
  };
  throw Object.assign(new Error(message, { cause: error }), {
    details: { field },
  });
};
