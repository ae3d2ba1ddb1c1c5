export const MAX_STARS = 5;

export const MAX_REVIEW_CHARACTERS = 1000;

export const DAYS_BETWEEN_REVIEWS = 30;

/** How long a receipt's image and text are kept after its review is decided. */
export const RECEIPT_KEPT_DAYS = 90;
