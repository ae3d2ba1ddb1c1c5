import { RECEIPT_VALID_DAYS } from "@morselway/rules/receipts";
import { addDays } from "@morselway/rules/venues/clock";
import { findDates } from "./findDates.js";

// Beside a later date, one this old is a founding day or a version number.
const ANCIENT_DAYS = 3650;

/** A receipt is recent only if it is so by every way of reading each of its dates. */
export const judgeDate = (lines, country, submittedOn) => {
  const within = (age) => (day) => day >= addDays(submittedOn, -age);
  const isRecent = within(RECEIPT_VALID_DAYS);

  const { stamped, mentioned } = findDates(lines, country);
  if (stamped.length === 0) return { receiptDate: null, hold: "no_date" };

  // It can't have been printed on a day that is still to come.
  const past = stamped.filter((day) => day <= submittedOn);
  if (past.length === 0)
    return { receiptDate: stamped[0], hold: "future_date" };
  if (!past.some(isRecent)) return { receiptDate: past[0], hold: "too_old" };

  const plausible = [...past, ...mentioned].filter(within(ANCIENT_DAYS));
  return {
    receiptDate: plausible[0],
    hold: plausible.every(isRecent) ? null : "unclear_date",
  };
};
