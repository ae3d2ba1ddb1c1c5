export const RATING_COLUMNS = {
  appRating: "app_rating",
  externalRating: "external_rating",
};

const TOP_STARS = 4.5;

const THINNING = [
  "cuisine",
  "budget",
  "atmosphere",
  "tags",
  "kinds",
  "prefer",
  "q",
];

/**
 * Narrower searches that often fill a page in a crowded place: the closest venues, or the top rated.
 * Nothing that one leaves out can beat a venue whose shortfall is within its `mostShortfall`.
 */
export const shortcutsFor = (query, after) => {
  const [shortfall, chord] = after ?? [0, 0];
  const isThinned = THINNING.some((field) => query[field]?.length);
  const innerKm = (isThinned ? [2] : [0.16, 0.65, 2]).filter(
    (km) => km * 2 < query.radiusKm,
  );
  if (innerKm.length === 0) return [];

  const shortcuts = RATING_COLUMNS[query.sort]
    ? [{ narrowing: { leastStars: TOP_STARS }, mostShortfall: 5 - TOP_STARS }]
    : innerKm
        .filter((km) => km * 1000 > chord)
        .map((radiusKm) => ({ narrowing: { radiusKm }, mostShortfall: 0 }));
  return shortcuts.filter(({ mostShortfall }) => shortfall <= mostShortfall);
};
