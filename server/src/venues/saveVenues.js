import { CUISINES } from "@morselway/rules/venues/cuisines";
import { KINDS } from "@morselway/rules/venues/vocabulary";
import { toOpenColumns } from "./openSql.js";
import { toSearchText } from "./searchText.js";

const snakeCase = (name) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const withSearchColumns = (venue) => ({
  ...venue,
  ...toOpenColumns(venue),
  searchText: toSearchText([
    venue.name,
    venue.district,
    ...venue.cuisine.map((id) => CUISINES[id]),
    KINDS[venue.kind],
    ...venue.tags.filter((tag) => tag === "vegan" || tag === "vegetarian"),
  ]),
});

/** Inserts or replaces built venues. */
export const saveVenues = async (db, venues) => {
  if (venues.length === 0) return;
  const rows = venues.map(withSearchColumns);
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
