import { fold } from "@morselway/rules/fold";
import { distanceMeters } from "@morselway/rules/geo";
import { queryWith } from "../database/queryWith.js";
import { holdsWords, toSearchText } from "../venues/searchText.js";

const MAX_DISTRICTS = 50;

/** The city's id, and its centre if it was imported before. */
export const saveCity = (db, { name, country }) =>
  db.row(
    `insert into cities (name, folded_name, country) values ($1, $2, $3)
     on conflict (folded_name, country) do update set name = excluded.name
     returning id, (select json_build_object('lat', lat, 'lng', lng) from districts
                    where city_id = cities.id and kind = 'city') as centre`,
    [name, fold(name), country],
  );

export const replaceDistricts = async (db, city, districts) => {
  const rows = districts.map((district, index) => ({
    ...district,
    id: `${city.id}-${index}`,
    searchText: toSearchText([
      district.name,
      city.name,
      ...district.otherNames,
    ]),
  }));
  await db.run("delete from districts where city_id = $1", [city.id]);
  await db.run(
    `insert into districts (city_id, id, kind, name, search_text, lat, lng, reach_meters, venue_count)
     select $1, * from json_to_recordset($2) as district
       (id text, kind text, name text, "searchText" text, lat float8, lng float8, "reachMeters" int, "venueCount" int)`,
    [city.id, JSON.stringify(rows)],
  );
};

export const readImportedFacts = (db, cityId) =>
  db.rows(
    "select source_id, venue_id, facts from venue_facts where source = 'import' and facts ->> 'cityId' = $1",
    [cityId],
  );

/** Cities and districts: those named just as typed, then the nearest, or else the largest. */
export const searchDistricts = async (db, { q, kind, lat, lng }) => {
  const isPlaced = lat !== undefined && lng !== undefined;
  const rows = await queryWith(db, (bind) => {
    const order = [
      q && `starts_with(search_text, ${bind(fold(q))}) desc`,
      isPlaced && `point <-> earth_point(${bind(lat)}, ${bind(lng)})`,
      "kind, venue_count desc, districts.id",
    ];
    return `select districts.id, kind, districts.name, cities.name as city, country, lat, lng, venue_count
      from districts join cities on cities.id = city_id
      where ${holdsWords(q, bind)} and kind = coalesce(${bind(kind)}, kind)
      order by ${order.filter(Boolean)} limit ${MAX_DISTRICTS}`;
  });
  return rows.map((row) =>
    isPlaced
      ? {
          ...row,
          distanceMeters: Math.round(distanceMeters({ lat, lng }, row)),
        }
      : row,
  );
};
