import { DAY_MINUTES } from "@morselway/rules/venues/clock";
import { tidyCuisines } from "@morselway/rules/venues/cuisines";
import { weeklyHours } from "@morselway/rules/venues/hours";

const WEEK_MINUTES = 7 * DAY_MINUTES;
const MAX_PHOTOS = 5;

/** The types that we search for, most telling first. */
export const KIND_BY_TYPE = new Map([
  ["ice_cream_shop", "ice_cream"],
  ["food_court", "food_court"],
  ["fast_food_restaurant", "fast_food"],
  ["pub", "pub"],
  ["restaurant", "restaurant"],
  ["coffee_shop", "cafe"],
  ["cafe", "cafe"],
  ["bar", "bar"],
]);

const PRICE_LEVELS = new Map([
  ["PRICE_LEVEL_INEXPENSIVE", 1],
  ["PRICE_LEVEL_MODERATE", 2],
  ["PRICE_LEVEL_EXPENSIVE", 3],
  ["PRICE_LEVEL_VERY_EXPENSIVE", 4],
]);

const STATUSES = new Map([
  ["OPERATIONAL", "open"],
  ["CLOSED_TEMPORARILY", "closed_for_now"],
  ["FUTURE_OPENING", "closed_for_now"],
  ["CLOSED_PERMANENTLY", "closed_for_good"],
]);

const sinceSunday = ({ day, hour, minute }) =>
  day * DAY_MINUTES + hour * 60 + minute;

// A period that never closes, or closes when it opens, is the whole week.
const toPeriod = ({ open, close = open }) => {
  const from = sinceSunday({ ...open, day: 0 });
  const minutes =
    (sinceSunday(close) - sinceSunday(open) + WEEK_MINUTES) % WEEK_MINUTES;
  return {
    day: (open.day + 6) % 7,
    from,
    to: from + (minutes || WEEK_MINUTES),
  };
};

const thoseTrue = (flags) => Object.keys(flags).filter((name) => flags[name]);

const whereaboutsOf = ({ addressComponents = [], ...place }) => {
  const part = (type) =>
    addressComponents.find(({ types }) => types?.includes(type));
  return {
    lat: place.location?.latitude,
    lng: place.location?.longitude,
    address: place.shortFormattedAddress ?? place.formattedAddress,
    city: (part("locality") ?? part("postal_town"))?.longText,
    country: part("country")?.shortText?.match(/^[A-Z]{2}$/)?.[0],
    timeZone: place.timeZone?.id,
  };
};

const characterOf = ({ primaryType, types: otherTypes = [], ...place }) => {
  const types = [primaryType ?? [], otherTypes].flat();
  const kindType = [
    primaryType,
    primaryType?.split("_").at(-1),
    ...[...KIND_BY_TYPE.keys()].filter((type) => types.includes(type)),
  ].find((type) => KIND_BY_TYPE.has(type));
  return {
    kind: KIND_BY_TYPE.get(kindType),
    cuisine: tidyCuisines(types.join(";")),
    // As a lesser type, a diet is only one of the things that a place serves.
    onlyDiet: primaryType?.match(/^(vegan|vegetarian)_restaurant$/)?.[1],
    tags: thoseTrue({
      vegan: types.includes("vegan_restaurant"),
      vegetarian:
        place.servesVegetarianFood || types.includes("vegetarian_restaurant"),
      pet_friendly: place.allowsDogs,
      child_friendly: place.goodForChildren,
    }),
    atmosphere: thoseTrue({
      fine_dining: types.includes("fine_dining_restaurant"),
      outdoor_seating: place.outdoorSeating,
      live_music: place.liveMusic,
      good_for_groups: place.goodForGroups,
    }),
  };
};

const credit = (text, url) => (text ? [{ text, url }] : []);

const toPhoto = ({ name, authorAttributions = [] }) => ({
  name,
  credits: authorAttributions.flatMap(({ displayName, uri }) =>
    credit(displayName, uri),
  ),
});

/** A parsed Place in our own terms. */
export const toPlace = ({ photos = [], attributions = [], ...place }) => ({
  id: place.id,
  movedToId: place.movedPlaceId,
  photos: photos
    .filter(({ name }) => name)
    .slice(0, MAX_PHOTOS)
    .map(toPhoto),
  facts: {
    name: place.displayName?.text,
    ...whereaboutsOf(place),
    ...characterOf(place),
    status: STATUSES.get(place.businessStatus),
    priceLevel: PRICE_LEVELS.get(place.priceLevel),
    externalRating: place.rating,
    externalRatingCount: place.rating && place.userRatingCount,
    openingHours:
      place.regularOpeningHours &&
      weeklyHours(place.regularOpeningHours.periods.map(toPeriod)),
    phone: place.internationalPhoneNumber,
    website: place.websiteUri,
    credits: attributions.flatMap(({ provider, providerUri }) =>
      credit(provider, providerUri),
    ),
  },
});
