import { omit } from "es-toolkit/object";

const EMAIL_PATTERN = /[^\s@]+@[^\s@]+/g;

/** Matches seven or more digits with optional separators: a phone or card number. */
const LONG_NUMBER_PATTERN = /\d(?:[\s().-]{0,2}\d){6,}/g;

const redactText = (text) =>
  text
    ?.replace(EMAIL_PATTERN, "[email]")
    .replace(LONG_NUMBER_PATTERN, "[number]");

/** Removes the user, request and breadcrumbs from a Sentry `event`, and redacts its messages. */
export const redactEvent = (event) => ({
  ...omit(event, ["user", "request", "breadcrumbs", "extra"]),
  message: redactText(event.message),
  exception: event.exception && {
    values: event.exception.values?.map((error) => ({
      ...error,
      value: redactText(error.value),
    })),
  },
});
