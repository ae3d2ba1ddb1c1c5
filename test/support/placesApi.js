import { setTimeout as sleep } from "node:timers/promises";
import { distanceMeters } from "@morselway/rules/geo";
import Fastify from "fastify";
import sharp from "sharp";
import * as z from "zod";

const KEY = "a-key-that-must-stay-on-the-server";

// The Place fields that this server has, as the Places API v1 reference spells them.
const FIELDS =
  `addressComponents allowsDogs attributions businessStatus currentOpeningHours
  displayName formattedAddress goodForChildren goodForGroups id internationalPhoneNumber liveMusic
  location movedPlace movedPlaceId name nationalPhoneNumber outdoorSeating photos priceLevel
  primaryType rating regularOpeningHours servesVegetarianFood shortFormattedAddress timeZone types
  userRatingCount utcOffsetMinutes websiteUri`.split(/\s+/);

const STATUS_NAMES = {
  400: "INVALID_ARGUMENT",
  403: "PERMISSION_DENIED",
  404: "NOT_FOUND",
  429: "RESOURCE_EXHAUSTED",
};

const nearbyRequest = z.strictObject({
  locationRestriction: z.strictObject({
    circle: z.strictObject({
      center: z.strictObject({
        latitude: z.number().min(-90).max(90),
        longitude: z.number().min(-180).max(180),
      }),
      radius: z.number().positive().max(50_000),
    }),
  }),
  includedTypes: z.array(z.string()).max(50).optional(),
  maxResultCount: z.int().min(1).max(20).default(20),
  rankPreference: z.enum(["DISTANCE", "POPULARITY"]).default("POPULARITY"),
  languageCode: z.string().optional(),
});

const mediaRequest = z.strictObject({
  maxWidthPx: z.coerce.number().min(1).max(4800),
  skipHttpRedirect: z.stringbool().default(false),
});

export const refuse = (statusCode, message) => {
  throw Object.assign(new Error(message), { statusCode });
};

const checked = (schema, input) =>
  schema.safeParse(input).data ?? refuse(400, "Invalid request.");

const maskOf = ({ headers }, prefix) => {
  const paths =
    headers["x-goog-fieldmask"]?.split(",") ??
    refuse(400, "FieldMask is required.");
  const fields = paths.map(
    (path) =>
      FIELDS.find((field) => prefix + field === path) ??
      refuse(400, `No field ${path}.`),
  );
  return (place) =>
    Object.fromEntries(fields.map((field) => [field, place[field]]));
};

const toPosition = ({ latitude, longitude }) => ({
  lat: latitude,
  lng: longitude,
});

const search = (places, body) => {
  const {
    locationRestriction: { circle },
    includedTypes,
    maxResultCount,
    rankPreference,
  } = checked(nearbyRequest, body);
  const metersTo = ({ location }) =>
    distanceMeters(toPosition(location), toPosition(circle.center));
  return places
    .filter((place) => metersTo(place) <= circle.radius)
    .filter(
      ({ types }) =>
        includedTypes?.some((type) => types.includes(type)) ?? true,
    )
    .sort((a, b) =>
      rankPreference === "DISTANCE" ? metersTo(a) - metersTo(b) : 0,
    )
    .slice(0, maxResultCount);
};

/** A Place as the provider holds it. */
export const providerPlace = (id, name, { lat, lng }, fields) => ({
  id,
  name: `places/${id}`,
  displayName: { text: name, languageCode: "en" },
  location: { latitude: lat, longitude: lng },
  types: ["restaurant"],
  ...fields,
});

/**
 * A local server that holds callers to the Places API v1 reference, and lists their `calls`.
 * A test may change its `places` and `image`, or set `delayMs` or `misbehave(reply)`.
 */
export const startPlacesApi = async (places = []) => {
  const image = await sharp({
    create: { width: 60, height: 40, channels: 3, background: "teal" },
  })
    .jpeg()
    .toBuffer();
  const api = { places, image, calls: [], delayMs: 0, misbehave: null };
  const site = Fastify({ forceCloseConnections: true });

  site.setErrorHandler(({ statusCode: code = 500, message }, request, reply) =>
    reply.code(code).send({
      error: { code, message, status: STATUS_NAMES[code] ?? "INTERNAL" },
    }),
  );
  site.addHook("preHandler", async ({ url, headers }, reply) => {
    api.calls.push({ url, key: headers["x-goog-api-key"] });
    if (url === "/image") return;
    await sleep(api.delayMs);
    if (headers["x-goog-api-key"] !== KEY) refuse(400, "API key not valid.");
    await api.misbehave?.(reply);
  });

  site.post("/v1/places::searchNearby", async (request) => {
    const inBusiness = api.places.filter(
      ({ businessStatus }) => businessStatus !== "CLOSED_PERMANENTLY",
    );
    const found = search(inBusiness, request.body).map(
      maskOf(request, "places."),
    );
    return found.length > 0 ? { places: found } : {};
  });
  site.get("/v1/places/:id", async (request) =>
    maskOf(
      request,
      "",
    )(
      api.places.find(({ id }) => id === request.params.id) ??
        refuse(404, "Obsolete id."),
    ),
  );
  site.get(
    "/v1/places/:id/photos/:photo/media",
    async ({ params, query }, reply) => {
      const name = `places/${params.id}/photos/${params.photo}`;
      if (
        !api.places.some(({ photos }) =>
          photos?.some((photo) => photo.name === name),
        )
      )
        refuse(400, "No such photo.");
      const photoUri = `${site.listeningOrigin}/image`;
      return checked(mediaRequest, query).skipHttpRedirect
        ? { name: `${name}/media`, photoUri }
        : reply.redirect(photoUri);
    },
  );
  site.get("/image", async () => api.image);

  const address = await site.listen({ host: "127.0.0.1", port: 0 });
  return Object.assign(api, {
    settings: {
      PLACES_URL: `${address}/v1/`,
      PLACES_KEY: KEY,
      PLACES_LABEL: "Atlas",
    },
    close: () => site.close(),
  });
};
