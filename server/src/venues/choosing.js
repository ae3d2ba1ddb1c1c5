import { PRICE_LEVELS } from "@morselway/rules/venues/vocabulary";

const TYPICAL_RATING = 4;
// A rating counts in full only once it rests on many more votes than this.
const DOUBT_VOTES = 20;
const VOTES_PER_VERIFIED_REVIEW = 10;
const MOST_OUTSIDE_VOTES = 100;

/** Stars above or below a typical venue, trusting verified reviews most. An unrated venue has 0. */
export const merit = ({
  appRating,
  verifiedCount,
  externalRating,
  externalRatingCount,
}) => {
  const verified =
    appRating === null ? 0 : verifiedCount * VOTES_PER_VERIFIED_REVIEW;
  const outside =
    externalRating === null
      ? 0
      : Math.min(externalRatingCount ?? 1, MOST_OUTSIDE_VOTES);
  const surplus =
    verified * (appRating - TYPICAL_RATING) +
    outside * (externalRating - TYPICAL_RATING);
  return surplus / (verified + outside + DOUBT_VOTES);
};

/** The price levels that a default budget allows; none if there is no budget. */
export const withinBudget = (budget) =>
  PRICE_LEVELS.filter((level) => level <= budget);

export const distinct = (venues) => [
  ...new Map(venues.map((venue) => [venue.id, venue])).values(),
];
