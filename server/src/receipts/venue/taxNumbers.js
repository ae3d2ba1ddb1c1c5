import { FEWEST_TAX_DIGITS } from "@morselway/rules/receipts";
import { digitsOf, plain } from "../print.js";

const LABEL =
  /\b(vat|gst|tax ?(id|no|number|reg)|ust|uid|st(euer)?\W*n(umme)?r|tva|btw|sire[nt]|[cn]\.?i\.?f|nip|p\W*iva|org\W*n|y-tunnus|kmkr|abn|vkn|afm)/;
const NUMBER = /(?:\b[a-z]{1,3})?\d(?:[ ./-]?\d){6,}(?:[a-z]\d*\b)?/;

/** The number's digits in order, however they are grouped, and not inside a longer number. */
export const printsTaxNumber = (lines, taxNumber) => {
  const digits = digitsOf(taxNumber ?? "");
  if (digits.length < FEWEST_TAX_DIGITS) return false;
  const printed = new RegExp(`(?<!\\d)${[...digits].join("[ ./b-]?")}(?!\\d)`);
  return lines.some((line) => printed.test(plain(line)));
};

const numberAfterLabel = (line) => {
  const label = LABEL.exec(line);
  if (!label) return null;
  const rest = line
    .slice(label.index + label[0].length)
    .replace(/^(\W*(reg|id|no|nr))+/, " ");
  return NUMBER.exec(rest)?.[0];
};

export const findPrintedTaxNumber = (lines) =>
  lines.map(plain).map(numberAfterLabel).find(Boolean)?.toUpperCase() ?? null;
