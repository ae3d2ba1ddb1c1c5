import { correctVenue } from "../../venues/corrections.js";

/** Saves what the venue prints on its receipts, so that its next one passes by itself. */
export const teachVenue = async (
  context,
  venueId,
  { receiptName, taxNumber },
) => {
  if (!receiptName && !taxNumber) return;
  const { receiptNames } = await context.db.row(
    "select receipt_names from venues where id = $1 for no key update",
    [venueId],
  );
  await correctVenue(context, venueId, {
    ...(receiptName && {
      receiptNames: [...new Set([...receiptNames, receiptName])],
    }),
    ...(taxNumber && { taxNumber }),
  });
};
