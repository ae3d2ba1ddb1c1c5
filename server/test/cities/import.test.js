import assert from "node:assert/strict";
import { after, test } from "node:test";
import { describeOpenState } from "@morselway/rules/venues/hoursText";
import { describeTag } from "@morselway/rules/venues/vocabulary";
import { startTestServer } from "../../../test/support/server.js";
import { cafe, importExtract, node, osm, relation, way } from "./extracts.js";

const MONDAY_NOON = "2027-01-11T11:00Z";
const HERE = { lat: 50.77, lng: 6.08 };

const server = await startTestServer({ now: MONDAY_NOON });
after(server.close);

const printed = await importExtract(
  server,
  osm(
    node(
      1,
      50.77,
      6.08,
      cafe(" Crêpe  & Co ", {
        cuisine: "crepe",
        "diet:vegan": "only",
        dog: "leashed",
        outdoor_seating: "sidewalk",
        "addr:street": "Markt",
        "addr:housenumber": "4",
        "addr:postcode": "52062",
        "addr:city": "Aachen",
        "contact:phone": "+49 241 1;+49 241 2",
        website: "www.crepe.example",
        "ref:vatin": "DE123456789",
        opening_hours: "Mo-Su 09:00-18:00; PH off",
      }),
    ),
    node(
      2,
      50.771,
      6.08,
      cafe("Due", {
        cuisine: "Crepes; pizza",
        "diet:vegan": "yes",
        opening_hours: "ask Luigi",
      }),
    ),
    node(
      3,
      50.772,
      6.08,
      cafe("Club", {
        "diet:vegan": "no",
        outdoor_seating: "no",
        website: "javascript:alert(1)",
        opening_hours: 'Mo-Su,PH unknown "members only", Tu 19:00+',
      }),
    ),
    node(4, 50.773, 6.08, { amenity: "cafe" }),
    node(5, 50.773, 6.08, { amenity: "bank", name: "Bank" }),
    node(6, 50.77, 6.08, { place: "city", name: "Aachen" }),
    node(7, 50.76, 6.09, { place: "suburb", name: "Kadıköy" }),
    node(8, 50.761, 6.091, { place: "neighbourhood", name: "Kadıköy" }),
    node(9, 51.5, 6.09, { place: "suburb", name: "Faraway" }),
    node(10, 50.76, 6.09),
    node(11, 50.762, 6.092),
    way(1, [10, 11, 99, 10], cafe("Pavilion")),
    way(2, [10, 11]),
    way(3, [98, 99], cafe("Off the map")),
    relation(1, 2, { amenity: "food_court", name: "Hall" }),
    relation(2, 99, {
      admin_level: "4",
      "ISO3166-2": "DE-NW",
      name: "Nordrhein-Westfalen",
    }),
  ),
  { name: "Aachen" },
);

const get = async (path, query) => (await server.guest.get(path, query)).body;
const [crepe, due, club] = await Promise.all(
  [1, 2, 3].map((id) => get(`/venues/osm_n${id}`)),
);

test("named nodes, ways and relations become venues, and the summary counts them", async () => {
  const { venues } = await get("/venues", HERE);
  assert.deepEqual(
    venues.map(({ name }) => name),
    ["Crêpe & Co", "Due", "Club", "Pavilion", "Hall"],
  );
  assert.equal(venues[3].lat.toFixed(4), "50.7610");
  assert.match(
    printed,
    /Aachen: 5 venues \(5 new, 0 updated\), 0 marked closed, 2 districts/,
  );
  assert.match(printed, /Cuisine +2 +40%/);
  assert.match(printed, /hours of 1 venue couldn't be read.*Left out 1 venue/s);
});

test("tags become a venue's details", () => {
  assert.deepEqual(crepe, {
    ...crepe,
    address: "Markt 4, 52062 Aachen",
    district: "Aachen centre",
    city: "Aachen",
    timeZone: "Europe/Berlin",
    phone: "+49 241 1",
    website: "https://www.crepe.example/",
    tags: ["vegetarian", "vegan", "pet_friendly"],
    atmosphere: ["outdoor_seating"],
  });
  assert.deepEqual([club.website, club.atmosphere], [null, []]);
});

test("vegan is only, yes or no", () => {
  assert.equal(describeTag(crepe, "vegan"), "Fully vegan");
  assert.deepEqual(
    due.tags.map((tag) => describeTag(due, tag)),
    ["Vegetarian options", "Vegan options"],
  );
  assert.deepEqual(club.tags, []);
});

test("two spellings of a cuisine make one chip that finds both", async () => {
  assert.deepEqual((await get("/venues/facets", HERE)).cuisines, [
    { id: "crepes", count: 2 },
    { id: "pizza", count: 1 },
  ]);
  assert.equal(
    (await get("/venues", { ...HERE, cuisine: "crepes" })).venues.length,
    2,
  );
});

test("doubtful and unreadable hours are unknown", () => {
  assert.equal(describeOpenState(club, MONDAY_NOON).label, "Hours unknown");
  assert.equal(describeOpenState(due, MONDAY_NOON).label, "Hours unknown");
});

test("each district with venues is listed once, nearest first, and can be searched", async () => {
  const names = async (query) =>
    (await get("/districts", query)).districts.map(({ name }) => name);
  assert.deepEqual(await names({ lat: 50.7, lng: 6.1 }), [
    "Kadıköy",
    "Aachen",
    "Aachen centre",
  ]);
  assert.deepEqual(await names({ q: "kadikoy" }), ["Kadıköy"]);
  assert.deepEqual(await names({ q: "KADIKÖY, Aachen" }), ["Kadıköy"]);
  assert.deepEqual(await names({ kind: "city" }), ["Aachen"]);
  assert.deepEqual(await names({ q: "%" }), []);
});

test("years after the import, the region's holidays are still kept", async () => {
  const openOn = async (date) => {
    server.clock.set(`${date}T11:00Z`);
    await server.runScheduled("renewHours");
    return (await get("/venues/count", { ...HERE, openNow: "true" })).count;
  };
  assert.equal(await openOn("2029-10-31"), 1);
  assert.equal(await openOn("2029-11-01"), 0);
});
