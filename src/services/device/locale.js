import { intlFormat } from "date-fns/intlFormat";
import { isSameDay } from "date-fns/isSameDay";
import { getCalendars, getLocales } from "expo-localization";

const DAY_FORMAT = { month: "short", day: "numeric" };
const TIME_FORMAT = { hour: "numeric", minute: "2-digit" };
const MILE_REGION_CODES = ["US", "GB"];

const formatInDeviceZone = (time, formatOptions) => {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return intlFormat(
    time,
    {
      ...formatOptions,
      timeZone: timeZone ?? undefined,
      hourCycle: uses24hourClock ? "h23" : "h12",
    },
    { locale: "en-US" },
  );
};

/** Example: "Wed, Jan 13, 10:00 AM CST". */
export const formatDateTime = (time) =>
  formatInDeviceZone(time, {
    weekday: "short",
    ...DAY_FORMAT,
    ...TIME_FORMAT,
    timeZoneName: "short",
  });

/** Example: "Jan 13". */
export const formatDay = (time) => formatInDeviceZone(time, DAY_FORMAT);

/** Example: "Jan 13, 2027". */
export const formatDate = (time) =>
  formatInDeviceZone(time, { ...DAY_FORMAT, year: "numeric" });

/** Example: "9:41 AM" if `time` is on the same day as `now`, otherwise "Jan 12, 9:41 AM". */
export const formatTimestamp = (time, now) =>
  formatInDeviceZone(
    time,
    isSameDay(time, now) ? TIME_FORMAT : { ...DAY_FORMAT, ...TIME_FORMAT },
  );

export const getDistanceUnit = () =>
  MILE_REGION_CODES.includes(getLocales()[0].regionCode) ? "mi" : "km";
