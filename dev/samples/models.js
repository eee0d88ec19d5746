import { CONSTRUCTION } from "./categories/construction.js";
import { FARMING } from "./categories/farming.js";
import { TRUCKING } from "./categories/trucking.js";

/** Makers that are not listed paint their machines yellow. */
const MAKERS_BY_PAINT = {
  green: ["John Deere"],
  red: ["Case IH", "Massey Ferguson", "Brent", "Western"],
  blue: ["New Holland", "Genie", "Kinze"],
  orange: ["Kubota", "Hitachi", "Doosan", "JLG", "NPK"],
  white: ["Bobcat"],
  teal: ["Kobelco"],
  tan: ["Case"],
  charcoal: ["Werk-Brau"],
};

const paintOf = (manufacturer) =>
  Object.keys(MAKERS_BY_PAINT).find((paint) =>
    MAKERS_BY_PAINT[paint].includes(manufacturer),
  ) ?? "yellow";

/** Every sample model, with what it shares with its category. */
export const MODELS = Object.entries({
  construction: CONSTRUCTION,
  farming: FARMING,
  trucking: TRUCKING,
}).flatMap(([industry, categories]) =>
  categories.flatMap(({ models, ...shared }) =>
    models.map(
      ([manufacturer, model, firstYear, lastYear, horsepower, newPrice]) => ({
        industry,
        kind: "equipment",
        paints: [paintOf(manufacturer)],
        ...shared,
        manufacturer,
        model,
        firstYear,
        lastYear,
        horsepower,
        newPrice,
      }),
    ),
  ),
);
