import { createHash } from "node:crypto";
import { findDates } from "./dates/findDates.js";
import { amountsIn, digitsOf, plain } from "./print.js";

// Only the hour's last digit: the one before it may belong to a date that touches the time.
const TIME = /(\d: ?[0-5]\d)(?::\d\d)?/g;
const TO_THE_SECOND = /\d:[0-5]\d:(?!00)[0-5]\d/g;
const NUMBER = /(?<!\d|\d[.,:])\d{2,}(?![.,:]?\d)/g;
const CARD_NUMBER = /[x*]{3}[ -]*\d+/g;

// Three bytes tell one till's figures apart, and are too few to give a long number back.
const digest = (value) =>
  createHash("sha256").update(String(value)).digest().readUIntBE(0, 3);

const digestAll = (values) =>
  [...new Set(values.map(digest))].sort((a, b) => a - b);

/** Two round times on a line are opening hours, which all of a till's receipts share. */
const timesIn = (line) => {
  const times = [...plain(line).matchAll(TIME)].map(([, time]) =>
    digitsOf(time),
  );
  const areOpeningHours =
    times.length > 1 && times.every((time) => /[03]0$/.test(time));
  return areOpeningHours ? [] : times;
};

/** Digests of the figures on a receipt. It holds no words, and nothing about who paid. */
export const fingerprintReceipt = ({ lines }) => {
  const text = plain(lines.join("\n")).replace(CARD_NUMBER, " ");
  const amounts = lines.flatMap(amountsIn).filter(Boolean);
  return {
    days: digestAll(findDates(lines).stamped),
    times: digestAll(lines.flatMap(timesIn)),
    seconds: digestAll(text.match(TO_THE_SECOND) ?? []),
    amounts: digestAll(amounts),
    total: digest(Math.max(0, ...amounts)),
    numbers: digestAll(text.match(NUMBER) ?? []),
  };
};

const share = (a, b) => a.some((value) => b.includes(value));

const disagree = (a, b) => a.length > 0 && b.length > 0 && !share(a, b);

const hasOwn = (a, b) => a.some((value) => !b.includes(value));

const shareMost = (a, b) =>
  2 * a.filter((value) => b.includes(value)).length >
  Math.min(a.length, b.length);

/** One till in one second: enough even when a crease hides the prices. */
const printedAtOnce = (a, b) =>
  share(a.days, b.days) &&
  share(a.seconds, b.seconds) &&
  shareMost(a.numbers, b.numbers);

/**
 * Any one figure may be misread or cropped away, so two receipts count as different only when
 * they contradict each other in two ways.
 */
export const isSameReceipt = (a, b) => {
  if (printedAtOnce(a, b)) return true;

  const contradictions = [
    disagree(a.days, b.days),
    disagree(a.times, b.times),
    !a.amounts.includes(b.total) && !b.amounts.includes(a.total),
    hasOwn(a.numbers, b.numbers) && hasOwn(b.numbers, a.numbers),
  ];
  return (
    share(a.amounts, b.amounts) && contradictions.filter(Boolean).length < 2
  );
};
