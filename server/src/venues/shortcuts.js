export const RATING_COLUMNS = {
  appRating: "app_tenths",
  externalRating: "external_tenths",
};

export const FIVE_STARS = 50;

const TOP_RATED = 45;

/** SQL, worded so that the `venues_top_rated` index answers it. */
export const isTopRated = (sort) =>
  `greatest(app_tenths, external_tenths) >= ${TOP_RATED} and ${RATING_COLUMNS[sort]} >= ${TOP_RATED}`;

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
  const filterCount = THINNING.filter((field) => query[field]?.length).length;
  const innerKm = (filterCount > 0 ? [2] : [0.16, 0.65, 2]).filter(
    (km) => km * 2 < query.radiusKm,
  );
  if (innerKm.length === 0 || filterCount > 2) return [];

  const shortcuts = RATING_COLUMNS[query.sort]
    ? [
        {
          narrowing: { onlyTopRated: true },
          mostShortfall: FIVE_STARS - TOP_RATED,
        },
      ]
    : innerKm
        .filter((km) => km * 1000 > chord)
        .map((radiusKm) => ({ narrowing: { radiusKm }, mostShortfall: 0 }));
  return shortcuts.filter(({ mostShortfall }) => shortfall <= mostShortfall);
};
