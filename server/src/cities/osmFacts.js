import { tidyCuisines } from "@morselway/rules/venues/cuisines";
import { DIETS, KINDS } from "@morselway/rules/venues/vocabulary";
import { toWebsite } from "../venues/website.js";

const MAX_TAG_LENGTH = 255;

const NUMBER_FIRST_COUNTRIES = new Set(
  "AU CA FR GB HK IE IN LU MY NZ PH SG TH US VN ZA".split(" "),
);

const TAG_KEYS = {
  vegan: ["diet:vegan"],
  vegetarian: ["diet:vegetarian"],
  pet_friendly: ["dog", "access:dog", "pets"],
  child_friendly: [
    "kids_area",
    "kids_area:indoor",
    "kids_area:outdoor",
    "highchair",
    "high_chair",
    "changing_table",
  ],
  view: ["view", "scenic"],
};

const ATMOSPHERE_KEYS = {
  outdoor_seating: [
    "outdoor_seating",
    "beer_garden",
    "biergarten",
    "summer_terrace",
  ],
  live_music: ["live_music"],
  fine_dining: ["fine_dining"],
};

/** A tag's value on one line, or "" if it has none. */
export const textOf = (value = "") =>
  value
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .slice(0, MAX_TAG_LENGTH)
    .toWellFormed();

const wordOf = (value) => textOf(value).toLowerCase();

const listOf = (value) =>
  textOf(value)
    .split(";")
    .map((part) => part.trim())
    .filter(Boolean);

// Mappers say yes in many ways: "leashed", "terrace", "2".
const isYes = (value) =>
  !["", "no", "none", "0", "false", "unknown"].includes(wordOf(value));

// Of several, as in "nightclub;restaurant", the first is what the place mainly is.
const kindOf = (tags) => listOf(wordOf(tags.amenity))[0];

/** Whether this is a named place to eat or drink that is still in business. */
export const isVenue = (tags) =>
  Boolean(
    tags.amenity && Object.hasOwn(KINDS, kindOf(tags)) && textOf(tags.name),
  ) && ![tags.disused, tags.abandoned].map(wordOf).includes("yes");

const addressOf = (tags, country) => {
  const part = (key) => textOf(tags[`addr:${key}`]);
  const street = part("street") || part("place");
  if (!street) return part("full") || textOf(tags.address) || null;

  const line = [street, listOf(part("housenumber")).join(", ")];
  const town = [
    part("postcode"),
    /\p{L}/u.test(part("city")) ? part("city") : "",
  ];
  return [line, town]
    .map((words) =>
      (NUMBER_FIRST_COUNTRIES.has(country) ? words.toReversed() : words)
        .join(" ")
        .trim(),
    )
    .filter(Boolean)
    .join(", ");
};

const labelsOf = (tags, kind) => {
  const menu = wordOf(tags.cuisine).replace(/[ _]/g, "").split(/[;,]/);
  // Some mappers put diets and "fine_dining" among the cuisines.
  const found = (keysByLabel) =>
    Object.keys(keysByLabel).filter((label) => {
      const answers = keysByLabel[label].flatMap((key) => tags[key] ?? []);
      return answers.length > 0
        ? answers.some(isYes)
        : menu.includes(label.replace("_", ""));
    });
  return {
    tags: [
      ...found(TAG_KEYS),
      ...(tags.tourism === "viewpoint" ? ["view"] : []),
    ],
    atmosphere: [
      ...found(ATMOSPHERE_KEYS),
      ...(kind === "biergarten" ? ["outdoor_seating"] : []),
    ],
    onlyDiet: DIETS.find((diet) => wordOf(tags[`diet:${diet}`]) === "only"),
  };
};

/** What a venue's OpenStreetMap tags say of it, apart from its hours. */
export const factsFromTags = (tags, country) => {
  const kind = kindOf(tags);
  return {
    name: textOf(tags.name),
    kind,
    country,
    address: addressOf(tags, country),
    cuisine: tidyCuisines(
      `${textOf(tags.cuisine)};${kind === "ice_cream" ? kind : ""}`,
    ),
    ...labelsOf(tags, kind),
    phone: listOf(
      tags.phone ?? tags["contact:phone"] ?? tags["contact:mobile"],
    )[0],
    website: toWebsite(
      listOf(tags.website ?? tags["contact:website"] ?? tags.url)[0],
    ),
    taxNumber: listOf(tags["ref:vatin"])[0],
    receiptNames: listOf(tags.official_name),
  };
};
