import {
  ATMOSPHERES,
  PREFERENCE_TAGS,
} from "@morselway/rules/venues/vocabulary";
import timeZoneAt from "@photostructure/tz-lookup";

export const OSM_CREDIT = {
  text: "© OpenStreetMap contributors",
  url: "https://www.openstreetmap.org/copyright",
};

// Mappers are the more careful about what a place is; a provider hears sooner of what changes.
const IMPORT_FIRST = [
  "name",
  "lat",
  "lng",
  "kind",
  "address",
  "district",
  "city",
  "country",
  "taxNumber",
  "receiptNames",
  "onlyDiet",
];
const PROVIDER_FIRST = [
  "timeZone",
  "openingHours",
  "phone",
  "website",
  "priceLevel",
  "externalRating",
  "externalRatingCount",
  "externalSource",
  "photoRefs",
  "photoCredits",
];

// From an editor, null means "there is none". From anyone else it means "unknown".
const firstKnown = (fields, editors, others) =>
  Object.fromEntries(
    fields.map((field) => [
      field,
      field in editors
        ? editors[field]
        : others.reduce(
            (known, facts) => known ?? facts?.[field] ?? null,
            null,
          ),
    ]),
  );

const statusOf = ({ editors, import: imported, provider }, standing) => {
  if (editors?.status) return editors.status;
  if (!imported && !provider) return standing.status ?? "open";
  const said = [imported?.status, provider?.status];
  return (
    ["closed_for_good", "closed_for_now"].find((closure) =>
      said.includes(closure),
    ) ?? "open"
  );
};

const labelsOf = (sources, onlyDiet) => {
  const struckOut = sources.editors?.struckOut ?? [];
  const union = (field) =>
    new Set(
      [sources.editors, sources.import, sources.provider, sources.diners]
        .flatMap((facts) => facts?.[field] ?? [])
        .filter((label) => !struckOut.includes(label)),
    );
  const claimed = union("tags");
  if (onlyDiet && !struckOut.includes(onlyDiet)) claimed.add(onlyDiet);
  if (claimed.has("vegan")) claimed.add("vegetarian");

  const moods = union("atmosphere");
  const tags = Object.keys(PREFERENCE_TAGS).filter((tag) => claimed.has(tag));
  const atmosphere = Object.keys(ATMOSPHERES).filter((mood) => moods.has(mood));
  const fromDiners = [sources.diners?.tags, sources.diners?.atmosphere].flat();
  return {
    cuisine: [...union("cuisine")],
    tags,
    atmosphere,
    onlyDiet: claimed.has(onlyDiet) ? onlyDiet : null,
    confirmedByDiners: [...tags, ...atmosphere].filter((label) =>
      fromDiners.includes(label),
    ),
  };
};

/**
 * The visible venue from what each source says, editors first.
 * `standing` is the venue as it was, whose name and position outlive their source.
 */
export const buildVenue = (sources, standing = {}) => {
  const { editors = {}, import: imported, provider } = sources;
  const known = {
    ...firstKnown(IMPORT_FIRST, editors, [imported, provider, standing]),
    ...firstKnown(PROVIDER_FIRST, editors, [provider, imported]),
  };
  const status = statusOf(sources, standing);
  const isVouchedFor = Boolean(imported ?? provider ?? sources.editors);
  return {
    ...known,
    ...labelsOf(sources, known.onlyDiet),
    status,
    listed: isVouchedFor && status !== "closed_for_good",
    kind: known.kind ?? "restaurant",
    timeZone: known.timeZone ?? timeZoneAt(known.lat, known.lng),
    externalRating:
      known.externalRating && Math.round(known.externalRating * 10) / 10,
    photoRefs: known.photoRefs ?? [],
    photoCredits: known.photoCredits ?? [],
    receiptNames: known.receiptNames ?? [],
    credits: [
      ...(imported ? (imported.credits ?? [OSM_CREDIT]) : []),
      ...(provider?.credits ?? []),
    ],
  };
};
