import { RECEIPT_VALID_DAYS } from "@morselway/rules/receipts";
import {
  fingerprintReceipt,
  isSameReceipt,
} from "../../receipts/fingerprint.js";

/** Looks at other venues too, since one chain's receipt can match several branches. */
export const wasAlreadyUsed = async (tx, { reading, venueId, receiptDate }) => {
  const used = await tx.rows(
    "select fingerprint from used_receipts where venue_id = $1 or receipt_date = $2",
    [venueId, receiptDate],
  );
  const fingerprint = fingerprintReceipt(reading);
  return used.some((other) => isSameReceipt(fingerprint, other.fingerprint));
};

// Counted from the submission at the earliest, in case an editor passed a misread date.
export const markAsUsed = (
  tx,
  { reading, venueId, receiptDate, submittedOn },
) =>
  tx.run(
    `insert into used_receipts (venue_id, receipt_date, fingerprint, usable_until)
     values ($1, $2, $3, greatest($2::date, $4::date) + $5::integer)`,
    [
      venueId,
      receiptDate,
      JSON.stringify(fingerprintReceipt(reading)),
      submittedOn,
      RECEIPT_VALID_DAYS,
    ],
  );
