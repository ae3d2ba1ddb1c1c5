import { wordsIn } from "@morselway/rules/fold";

const HEADER_LINES = 10;
const LOOKALIKES = { 0: "o", 1: "i", l: "i", 5: "s" };

const AMOUNT =
  /(?<![\d.,:/-])-?(\d{1,3}(?:[.,]\d{3})*|\d{4,6})[.,]\d\d(?![\d%]|[.,:/-]\d)/g;
// Yen, forints and rupiah have no decimals: a whole sum beside a currency sign or a word for "total".
const WHOLE_AMOUNT =
  /(?:\p{Sc}|total|summ[ae]|osszesen|celkem|合计|合計)[\s:]*(\d[\d.,]*\d)/gu;

/** A line in plain lower case. The reader drops accents and sometimes gives full-width signs. */
export const plain = (line) =>
  line
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replaceAll("ı", "i");

export const wordsOf = (text) => wordsIn(plain(text));

export const unspaced = (text) => wordsOf(text).join("");

/** What survives a reading: no spaces, no signs, and no telling 0 from O or 1 from l. */
export const skeleton = (text) =>
  unspaced(text).replace(/[01l5]/g, (sign) => LOOKALIKES[sign]);

export const digitsOf = (text) => text.replace(/\D/g, "");

/** The sums of money on a line, each as a whole number of its smallest unit. */
export const amountsIn = (line) => {
  const text = plain(line);
  const amounts = text.match(AMOUNT) ?? text.match(WHOLE_AMOUNT) ?? [];
  return amounts.map((amount) => Number(digitsOf(amount)));
};

export const isPriced = (line) => amountsIn(line).length > 0;

/** The lines above the first price, where a till prints whose it is. */
export const headerOf = (lines) => {
  const top = lines.slice(0, HEADER_LINES);
  const firstPrice = top.findIndex(isPriced);
  return firstPrice < 0 ? top : top.slice(0, firstPrice);
};
