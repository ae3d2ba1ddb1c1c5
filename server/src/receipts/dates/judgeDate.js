import { RECEIPT_VALID_DAYS } from "@morselway/rules/receipts";
import { findDates } from "./findDates.js";

const DAY_MS = 86_400_000;

/** A receipt is recent only if it is so by every way of reading each of its dates. */
export const judgeDate = (lines, country, submittedOn) => {
  const ageOf = (day) => (Date.parse(submittedOn) - Date.parse(day)) / DAY_MS;
  const isRecent = (day) => ageOf(day) <= RECEIPT_VALID_DAYS;

  const days = findDates(lines, country).flat();
  if (days.length === 0) return { receiptDate: null, hold: "no_date" };

  // It can't have been printed on a day that is still to come.
  const possible = days.filter((day) => ageOf(day) >= 0);
  if (possible.length === 0)
    return { receiptDate: days[0], hold: "future_date" };

  const [receiptDate] = possible;
  if (possible.every(isRecent)) return { receiptDate, hold: null };
  return {
    receiptDate,
    hold: possible.some(isRecent) ? "unclear_date" : "too_old",
  };
};
