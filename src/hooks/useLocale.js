import { useServices } from "../contexts/ServicesContext.js";
import {
  formatDate,
  formatDateTime,
  formatDay,
  formatTimestamp,
  getDistanceUnit,
} from "../services/device/locale.js";

/** Returns formatters for the device's time zone and region. `formatTimestamp` uses server time as "now". */
export const useLocale = () => {
  const { clock } = useServices();
  return {
    formatDate,
    formatDateTime,
    formatDay,
    formatTimestamp: (time) => formatTimestamp(time, clock.now()),
    getDistanceUnit,
  };
};
