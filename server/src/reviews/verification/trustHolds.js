import { isStaffOf } from "../../perks/staff.js";
import { wasAlreadyUsed } from "./usedReceipts.js";

const NEW_ACCOUNT_DAYS = 7;
const BURST_HOURS = 24;
const FRIENDS_AT_ONE_TABLE = 3;

const isPartOfBurst = async (tx, { reviewId, venueId, createdAt }) => {
  const byNewAccounts = await tx.rows(
    `select reviews.id from reviews join users on users.id = user_id
     where venue_id = $1
       and reviews.created_at between $2::timestamptz - make_interval(hours => $3)
         and $2::timestamptz + make_interval(hours => $3)
       and users.created_at > reviews.created_at - make_interval(days => $4)`,
    [venueId, createdAt, BURST_HOURS, NEW_ACCOUNT_DAYS],
  );
  return (
    byNewAccounts.length > FRIENDS_AT_ONE_TABLE &&
    byNewAccounts.some(({ id }) => id === reviewId)
  );
};

/** The reasons for doubt that the receipt's own text can't show. */
export const findTrustHolds = async (tx, receipt) =>
  [
    receipt.reading && (await wasAlreadyUsed(tx, receipt)) && "already_used",
    (await isStaffOf(tx, receipt.userId, receipt.venueId)) && "venue_staff",
    (await isPartOfBurst(tx, receipt)) && "new_account_burst",
    receipt.doubted && "doubted_before",
  ].filter(Boolean);
