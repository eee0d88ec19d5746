import { formatNumber } from "../../functions/auction/money.js";

const QUOTED_LENGTH = 40;

/** "1 lot", "4,711 lots". */
export const countOf = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;

/** A file's text in quotes: short, on one line, and with no control character left to act. */
export const quote = (text) =>
  JSON.stringify(
    text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text,
  );
