import { distanceMeters } from "@morselway/rules/geo";
import { generateTown } from "../town/generateTown.js";
import { TOWN } from "../town/town.js";
import { drawPicture, SCENES } from "./pictures/drawPicture.js";

const LABEL = "Demo Maps";

const toPlace = (venue) => ({
  id: venue.slug,
  // Like a real provider, it has no pictures of the places that nobody has rated.
  photos: (venue.rating ? Object.keys(SCENES) : []).map((scene) => ({
    name: `${venue.slug}/${scene}`,
    credits: [{ text: LABEL }],
  })),
  facts: {
    name: venue.name,
    lat: venue.lat,
    lng: venue.lng,
    kind: venue.kind,
    address: `${venue.houseNumber} ${venue.street}`,
    country: TOWN.country,
    priceLevel: venue.priceLevel,
    externalRating: venue.rating,
    externalRatingCount: venue.ratingCount,
    tags: venue.tags,
    atmosphere: venue.atmosphere,
    credits: [],
  },
});

/** A `places` service that knows the fictional town and nothing else. */
export const createDemoProvider = () => {
  const { venues } = generateTown();
  const places = venues.map(toPlace);
  return {
    label: LABEL,
    searchNearby: async (circle) => ({
      places: places.filter(
        ({ facts }) => distanceMeters(facts, circle) <= circle.radiusMeters,
      ),
      isFull: false,
    }),
    readPlace: async (id) => places.find((place) => place.id === id) ?? null,
    readPhoto: async (name, width) => {
      const [slug, scene] = name.split("/");
      const venue = venues.find((known) => known.slug === slug);
      return venue ? drawPicture(venue, scene, width) : null;
    },
  };
};
