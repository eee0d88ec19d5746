import { lotTitle } from "../../functions/auction/lots.js";
import { formatPhone } from "../../functions/auction/phones.js";
import { useServices } from "../contexts/ServicesContext.js";
import {
  dialPhone,
  openNavigationApp,
  shareLotLink,
} from "../services/device/externalApps.js";
import { showToast } from "./useToast.js";

/** Returns actions that open the dialler, the share sheet and the maps app, each with a toast as its fallback. */
export const useExternalApps = () => {
  const services = useServices();
  return {
    callPhone: async (phone) => {
      const { wasCopied } = await dialPhone(services, phone);
      if (wasCopied) showToast(`Number copied: ${formatPhone(phone)}`);
    },
    shareLot: async (lot) => {
      const caption = `Lot ${lot.lotNumber} on Hammerday: ${lotTitle(lot)}`;
      const { wasCopied } = await shareLotLink(services, lot.id, caption);
      if (wasCopied) showToast("Link copied");
    },
    openInMaps: (lot) =>
      openNavigationApp(services, lot).catch(() =>
        showToast(`No maps app opened. The lot is at ${lot.lat}, ${lot.lng}`),
      ),
  };
};
