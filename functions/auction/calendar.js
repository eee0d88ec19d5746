import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";

const ZONE = "America/Chicago";
const WEDNESDAY = 3;
const CLOSING_HOUR = 10;

const closeOnDay = (year, month, day) =>
  new TZDate(year, month, day, CLOSING_HOUR, ZONE);

/** The day of a close as YYYY-MM-DD, in Central time. */
export const closeDate = (endAt) =>
  format(new TZDate(endAt, ZONE), "yyyy-MM-dd");

/** The close on a YYYY-MM-DD day, in milliseconds. Throws unless it is a Wednesday. */
export const closeOn = (date) => {
  const [, year, month, day] = /^(\d{4})-(\d\d)-(\d\d)$/.exec(date) ?? [];
  const close = year && closeOnDay(Number(year), month - 1, Number(day));
  if (!close || closeDate(close.getTime()) !== date) {
    throw new RangeError(`"${date}" is not a date in the form YYYY-MM-DD.`);
  }
  if (close.getDay() !== WEDNESDAY) {
    throw new RangeError(
      `${date} is a ${format(close, "EEEE")}. Auctions close on a Wednesday.`,
    );
  }
  return close.getTime();
};

/** The first close after `now`, or the one `weeks` later or earlier than that. */
export const nextClose = (now, weeks = 0) => {
  const today = new TZDate(now, ZONE);
  const wednesday = today.getDate() + WEDNESDAY - today.getDay();
  const closeIn = (week) =>
    closeOnDay(
      today.getFullYear(),
      today.getMonth(),
      wednesday + 7 * week,
    ).getTime();
  return closeIn(closeIn(0) > now ? weeks : weeks + 1);
};
