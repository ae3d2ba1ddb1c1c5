import { judgeDate } from "./dates/judgeDate.js";
import { isPriced } from "./print.js";
import { findPrintedName, matchNames } from "./venue/names.js";
import { matchPremises } from "./venue/premises.js";
import { findPrintedTaxNumber, printsTaxNumber } from "./venue/taxNumbers.js";

const judgeVenue = (lines, venue) => {
  const match = printsTaxNumber(lines, venue.taxNumber)
    ? "sure"
    : matchNames(venue, lines);
  if (!match) return "venue_not_found";

  const { atTheDoor, maybeElsewhere } = matchPremises(venue, lines);
  if (match === "weak" && !atTheDoor) return "weak_name";
  return maybeElsewhere ? "other_branch" : null;
};

/** Whether a receipt proves a recent visit. `holds` lists the reasons to ask an editor instead. */
export const judgeReceipt = ({ reading: { lines }, venue, submittedOn }) => {
  const { receiptDate, hold: dateHold } = judgeDate(
    lines,
    venue.country,
    submittedOn,
  );
  const hasAmount = lines.some(isPriced);
  const holds = [dateHold, judgeVenue(lines, venue), !hasAmount && "no_amount"];

  return {
    receiptDate,
    holds: lines.length === 0 ? ["no_text"] : holds.filter(Boolean),
    printedName: findPrintedName(venue, lines),
    printedTaxNumber: findPrintedTaxNumber(lines),
  };
};
