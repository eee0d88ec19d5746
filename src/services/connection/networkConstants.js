export const REQUEST_TIMEOUT_MS = 10_000;

export const NETWORK_ERROR_MESSAGE =
  "No answer from Hammerday. Check your signal and try again";
