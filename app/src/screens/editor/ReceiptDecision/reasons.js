import { RECEIPT_VALID_DAYS } from "@morselway/rules/receipts";

/** What the author is told, and the holds for which each reason is likeliest. */
const REASONS = [
  {
    title: "Already used",
    text: "This receipt has already been used for a review.",
    holds: ["already_used"],
  },
  {
    title: "Staff",
    text: "Staff can't review the place where they work.",
    holds: ["venue_staff"],
  },
  {
    title: "Too old",
    text: `The receipt is more than ${RECEIPT_VALID_DAYS} days old.`,
    holds: ["too_old"],
  },
  {
    title: "Unreadable",
    text: "We can't read the name and date. Send a sharper photo of the whole receipt.",
    holds: ["no_text", "no_date", "reading_failed"],
  },
  {
    title: "Another place",
    text: "The receipt is from another place.",
    holds: ["venue_not_found"],
  },
  {
    title: "Another branch",
    text: "The receipt is from another branch.",
    holds: ["other_branch"],
  },
  {
    title: "Not a receipt",
    text: "The photo doesn't show a receipt.",
    holds: ["no_amount"],
  },
];

export const REASON_CHIPS = REASONS.map(({ title, text }) => ({
  title,
  value: text,
}));

export const suggestReason = (holds) =>
  REASONS.find((reason) => holds.some(({ id }) => reason.holds.includes(id)))
    ?.text ?? "";

export const isOwnWording = (reason) =>
  reason !== "" && REASONS.every(({ text }) => text !== reason);
