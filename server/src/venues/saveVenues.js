import { CUISINES } from "@morselway/rules/venues/cuisines";
import { DIETS, KINDS } from "@morselway/rules/venues/vocabulary";
import { toOpenColumns } from "./openSql.js";
import { toSearchText } from "./searchText.js";

const snakeCase = (name) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const words = (text) => text.split(/\s+/);

const PUBLIC_AND_QUERIED = words(`name kind status address district city country
  timeZone cuisine priceLevel atmosphere tags phone fetchedAt`);
const ONLY_IN_CARD = words(
  "onlyDiet confirmedByDiners externalSource openingHours photoRefs photoCredits credits website",
);
const ONLY_IN_COLUMNS = words(
  "id lat lng listed externalRating externalRatingCount taxNumber receiptNames",
);

const pick = (venue, fields) =>
  Object.fromEntries(
    [...PUBLIC_AND_QUERIED, ...fields].map((field) => [field, venue[field]]),
  );

// A search for "pub" finds "pubs" too.
const plural = (label) => label.replace(/s?$/, "s");

const toRow = (venue) => ({
  ...pick(venue, ONLY_IN_COLUMNS),
  card: pick(venue, ONLY_IN_CARD),
  ...toOpenColumns(venue),
  searchText: toSearchText([
    venue.name,
    venue.district,
    ...venue.cuisine.map((id) => plural(CUISINES[id])),
    plural(KINDS[venue.kind]),
    ...venue.tags.filter((tag) => DIETS.includes(tag)),
  ]),
});

/** Inserts or replaces built venues. */
export const saveVenues = async (db, venues) => {
  if (venues.length === 0) return;
  const rows = venues.map(toRow);
  const fields = Object.keys(rows[0]);
  const columns = fields.map(snakeCase);
  const records = rows.map((row) =>
    Object.fromEntries(
      fields.map((field, index) => [columns[index], row[field]]),
    ),
  );
  await db.run(
    `insert into venues (${columns})
     select ${columns} from json_populate_recordset(null::venues, $1)
     on conflict (id) do update set ${columns.filter((column) => column !== "id").map((column) => `${column} = excluded.${column}`)}`,
    [JSON.stringify(records)],
  );
};
