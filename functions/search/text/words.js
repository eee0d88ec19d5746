import { deburr } from "es-toolkit";

const WORD = /[\p{L}\d]+(?:[\p{Pd}./'’&][\p{L}\d]+)*/gu;
const PIECE = /\p{L}+|\d+/gu;
const THOUSANDS_COMMA = /(?<=\d),(?=\d{3}(?!\d))/g;
const FOOT_MARK = /(?<=\d)['’′](?!\p{L})/gu;

export const hasDigit = (term) => /\d/.test(term);

export const endsInDigit = (term) => /\d$/.test(term);

export const isNumber = (term) => /^\d+$/.test(term);

/** A text's words, each as its runs of letters and of digits: "F-350 Súper" gives [[f, 350], [super]]. */
export const wordsOf = (text) =>
  (
    deburr(String(text ?? "").normalize("NFKC"))
      .toLowerCase()
      .replace(THOUSANDS_COMMA, "")
      .replace(FOOT_MARK, " ft ")
      .match(WORD) ?? []
  ).map((word) => word.match(PIECE));

/** Runs pieces together as one term. Two numbers stay apart, so that a 30.5 is no 305. */
export const termOf = (pieces) =>
  pieces.reduce(
    (term, piece) =>
      endsInDigit(term) && /^\d/.test(piece)
        ? `${term}-${piece}`
        : term + piece,
    "",
  );
