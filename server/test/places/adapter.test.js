import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import {
  providerPlace,
  startPlacesApi,
} from "../../../test/support/placesApi.js";
import { CENTRE } from "../../../test/support/venues.js";
import { httpProvider } from "../../src/places/provider/httpProvider.js";
import { placeSchema } from "../../src/places/provider/placeSchema.js";
import { toPlace } from "../../src/places/provider/toPlace.js";
import { openProvider } from "../../src/places/settings.js";
import { streetOf } from "./support.js";

const CIRCLE = { ...CENTRE, radiusMeters: 1000 };
const ALL_DAY = [{ from: 0, to: 1440 }];

const api = await startPlacesApi();
after(api.close);
const connection = {
  url: api.settings.PLACES_URL,
  key: api.settings.PLACES_KEY,
};
const provider = httpProvider(connection);

const factsOf = async (fields) => {
  api.places = [providerPlace("a", "Casa Verde", CENTRE, fields)];
  return (await provider.searchNearby(CIRCLE)).places[0].facts;
};

const weekOf = async (...periods) =>
  (await factsOf({ regularOpeningHours: { periods } })).openingHours.week;

test("maps a fully described place", async () => {
  const facts = await factsOf({
    shortFormattedAddress: "Markt 4, Aachen",
    addressComponents: [
      { longText: "Aachen", types: ["locality"] },
      { shortText: "DE", types: ["country"] },
    ],
    primaryType: "vegan_restaurant",
    types: [
      "bar",
      "mexican_restaurant",
      "fine_dining_restaurant",
      "restaurant",
      "food",
    ],
    businessStatus: "CLOSED_TEMPORARILY",
    rating: 4.4,
    userRatingCount: 312,
    priceLevel: "PRICE_LEVEL_MODERATE",
    timeZone: { id: "Europe/Berlin" },
    internationalPhoneNumber: "+49 241 1",
    websiteUri: "https://verde.example/",
    servesVegetarianFood: true,
    allowsDogs: true,
    goodForChildren: false,
    outdoorSeating: true,
    attributions: [
      { provider: "Listings", providerUri: "https://listings.example/" },
    ],
  });
  assert.deepEqual(facts, {
    name: "Casa Verde",
    ...CENTRE,
    address: "Markt 4, Aachen",
    city: "Aachen",
    country: "DE",
    timeZone: "Europe/Berlin",
    kind: "restaurant",
    cuisine: ["mexican"],
    onlyDiet: "vegan",
    tags: ["vegan", "vegetarian", "pet_friendly"],
    atmosphere: ["fine_dining", "outdoor_seating"],
    status: "closed_for_now",
    priceLevel: 2,
    externalRating: 4.4,
    externalRatingCount: 312,
    openingHours: undefined,
    phone: "+49 241 1",
    website: "https://verde.example/",
    credits: [{ text: "Listings", url: "https://listings.example/" }],
  });
});

test("hours run overnight, also over the end of the provider's week and of ours", async () => {
  const night = (day) => ({
    open: { day, hour: 19 },
    close: { day: (day + 1) % 7, hour: 2 },
  });
  const [early, late] = [
    { from: 0, to: 120 },
    { from: 1140, to: 1440 },
  ];
  assert.deepEqual(await weekOf(night(0), night(6)), [
    [early],
    [],
    [],
    [],
    [],
    [late],
    [early, late],
  ]);
});

test("a period without a close is round the clock, and no period is never open", async () => {
  assert.deepEqual(
    await weekOf({ open: { day: 3, hour: 0, minute: 0 } }),
    Array(7).fill(ALL_DAY),
  );
  assert.deepEqual(await weekOf(), Array(7).fill([]));
});

test("a field that makes no sense counts as missing", async () => {
  assert.deepEqual(
    await factsOf({
      rating: 11,
      priceLevel: "constructor",
      websiteUri: "javascript:alert(1)",
      timeZone: { id: "Mars/Olympus" },
      regularOpeningHours: { periods: [{ open: { day: 9 } }] },
    }),
    await factsOf({}),
  );
});

test("no value in another field costs a place its name", () => {
  const fields = Object.keys(placeSchema.shape).filter(
    (field) => field !== "displayName",
  );
  fc.assert(
    fc.property(
      fc.dictionary(fc.constantFrom(...fields), fc.jsonValue()),
      (junk) => {
        const { facts } = toPlace(
          placeSchema.parse(providerPlace("a", "Mira", CENTRE, junk)),
        );
        assert.equal(facts.name, "Mira");
      },
    ),
    { seed: 3 },
  );
});

test("a search says when it may have been cut off, and an empty reply is no places", async () => {
  for (const [held, found, wasCut] of [
    [0, 0, false],
    [19, 19, false],
    [30, 20, true],
  ]) {
    api.places = streetOf(held);
    const { places, isFull } = await provider.searchNearby(CIRCLE);
    assert.deepEqual([places.length, isFull], [found, wasCut]);
  }
});

test("an obsolete id or photo name gives null, and a wrong key a refusal", async () => {
  assert.equal(await provider.readPlace("gone"), null);
  assert.equal(await provider.readPhoto("places/gone/photos/x", 400), null);
  await assert.rejects(
    httpProvider({ ...connection, key: "wrong" }).searchNearby(CIRCLE),
    { status: 400 },
  );
});

test("a slow provider is given up on", async (t) => {
  api.delayMs = 1000;
  t.after(() => (api.delayMs = 0));
  await assert.rejects(
    httpProvider({ ...connection, timeoutMs: 20 }).searchNearby(CIRCLE),
    { name: "TimeoutError" },
  );
});

test("no settings mean no provider, and wrong ones are named", () => {
  assert.equal(openProvider({}), null);
  assert.throws(
    () => openProvider({ PLACES_KEY: "k" }),
    /PLACES_URL and PLACES_LABEL/,
  );
  assert.throws(
    () =>
      openProvider({
        ...api.settings,
        PLACES_REFRESH_DAYS: 7,
        PLACES_PURGE_DAYS: 1,
      }),
    /PLACES_PURGE_DAYS must be more/,
  );
});
