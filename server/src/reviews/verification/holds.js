import { RECEIPT_HOLDS } from "@morselway/rules/receipts";

/** Why a review needs a moderator even when its receipt's date and name match. */
export const TRUST_HOLDS = {
  already_used: "This receipt has already verified a review.",
  venue_staff: "The author is on this venue's staff.",
  new_account_burst:
    "Several new accounts reviewed this venue at about the same time.",
  doubted_before:
    "A moderator has turned this review down before, for more than its photo.",
};

export const HOLDS = {
  ...RECEIPT_HOLDS,
  ...TRUST_HOLDS,
  reading_failed: "Reading the photo failed several times.",
};
