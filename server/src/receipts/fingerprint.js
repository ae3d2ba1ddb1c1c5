import { createHash } from "node:crypto";
import { findDates } from "./dates/findDates.js";
import { amountsIn, plain } from "./print.js";

const TIME = /(?<!:\d?)\d?\d:[0-5]\d/g;
const CARD_NUMBER = /[x*#]{3,}[\s-]*\d+/g;

// Three bytes tell one receipt's figures apart, and are too few to identify a long number.
const digest = (value) =>
  createHash("sha256").update(String(value)).digest().readUIntBE(0, 3);

const digestAll = (values) =>
  [...new Set(values.map(digest))].sort((a, b) => a - b);

/** Digests of the figures on a receipt. It holds no words, and nothing about who paid. */
export const fingerprintReceipt = ({ lines }) => {
  const text = plain(lines.join("\n")).replace(CARD_NUMBER, " ");
  const amounts = lines.flatMap(amountsIn).filter(Boolean);
  return {
    days: digestAll(findDates(lines).flat()),
    times: digestAll((text.match(TIME) ?? []).map((time) => time.slice(-4))),
    amounts: digestAll(amounts),
    numbers: digestAll(text.match(/(?<![\d.,:/])\d{2,}(?![.,:/]?\d)/g) ?? []),
  };
};

const missingFrom = (other, values) =>
  values.filter((value) => !other.includes(value)).length;

/** How many figures contradict each other. One that a photo merely lacks contradicts nothing. */
const conflicts = (a, b) => Math.min(missingFrom(a, b), missingFrom(b, a));

export const isSameReceipt = (a, b) => {
  if (missingFrom(a.amounts, b.amounts) === b.amounts.length) return false;
  return (
    Object.keys(a).filter((kind) => conflicts(a[kind], b[kind]) > 0).length < 2
  );
};
