const MOST_MEGABYTES = 15;
const MOST_MEGAPIXELS = 64;

export const RECEIPT_MAX_BYTES = MOST_MEGABYTES * 1024 * 1024;

// A camera sold as "64 megapixels" takes 9248 × 6944, a little over 64 million.
export const RECEIPT_MAX_PIXELS = (MOST_MEGAPIXELS + 0.5) * 1_000_000;

/** A receipt counts from its own day until this many days later, that day included. */
export const RECEIPT_VALID_DAYS = 30;

/** A shorter number could be a postcode or a bill's number. */
export const FEWEST_TAX_DIGITS = 7;

export const RECEIPT_REFUSALS = {
  receipt_too_large: `That photo is over ${MOST_MEGABYTES} MB. Take it again, or choose a smaller one.`,
  receipt_too_many_pixels: `That photo is over ${MOST_MEGAPIXELS} megapixels. Take it again at a lower resolution.`,
  receipt_wrong_type: "The receipt must be a JPEG, PNG or WebP photo.",
  receipt_damaged: "That photo is damaged and can't be opened. Take it again.",
};

/** Why a receipt waits for an editor, in the words the editor sees. */
export const RECEIPT_HOLDS = {
  no_text: "No text could be read in the photo.",
  no_amount: "No amount was found, so it may not be a receipt.",
  no_date: "No date could be read.",
  too_old: `It is dated more than ${RECEIPT_VALID_DAYS} days before the review.`,
  future_date: "It is dated after the review was sent.",
  unclear_date: "Its date can be read in more than one way.",
  venue_not_found: "Neither the venue's name nor its tax number was found.",
  weak_name:
    "The name is too short or common to count without the venue's street or phone number.",
  other_branch: "It may be from another branch.",
};
