export const INDUSTRIES = ["construction", "farming", "trucking"];
export const KINDS = ["equipment", "attachment"];

/** Year, manufacturer and model, skipping what the catalogue left blank. */
export const lotTitle = ({ year, manufacturer, model, category }) =>
  [year, manufacturer, model || category].filter(Boolean).join(" ");

/** "#4412", "lot 4412" and " 4412 " all give "4412"; "gv4300" gives "GV4300". */
export const readLotNumber = (text) =>
  text
    .trim()
    .replace(/^(lot(\s*(number|no\b\.?))?[\s#:]+|#\s*)/i, "")
    .toUpperCase();
