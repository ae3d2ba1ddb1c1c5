import {
  detailsReply,
  photoReply,
  placeSchema,
  searchReply,
} from "./placeSchema.js";
import { KIND_BY_TYPE, toPlace } from "./toPlace.js";

const MAX_RESULTS = 20;
const FIELDS = Object.keys(placeSchema.shape);

const nullOn =
  (...statuses) =>
  (error) => {
    if (statuses.includes(error.status)) return null;
    throw error;
  };

/**
 * The `places` service, speaking Places API v1:
 * - `searchNearby({lat, lng, radiusMeters})` gives `{places, isFull}`, nearest first
 * - `readPlace(id)` gives a place, or null when the id is obsolete
 * - `readPhoto(name, width)` gives the image's bytes, or null when the name has expired
 *
 * A place is `{id, facts, photos: [{name, credits}], movedToId}`. A refusal throws with its `status`.
 */
export const httpProvider = ({ url, key, label, timeoutMs = 8000 }) => {
  const send = async (address, options) => {
    const answer = await fetch(address, {
      ...options,
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (answer.ok) return answer;
    await answer.body?.cancel();
    throw Object.assign(new Error("The place provider refused"), {
      status: answer.status,
    });
  };

  const call = async (path, reply, { fields, body }) => {
    const answer = await send(`${url.replace(/\/$/, "")}/${path}`, {
      method: body ? "POST" : "GET",
      // A redirect would take the key along.
      redirect: "error",
      headers: {
        "X-Goog-Api-Key": key,
        ...(fields && { "X-Goog-FieldMask": fields.join(",") }),
        ...(body && { "Content-Type": "application/json" }),
      },
      body: body && JSON.stringify(body),
    });
    return reply.parse(await answer.json());
  };

  return {
    label,
    searchNearby: async ({ lat, lng, radiusMeters }) => {
      const { places = [] } = await call("places:searchNearby", searchReply, {
        fields: FIELDS.map((field) => `places.${field}`),
        body: {
          locationRestriction: {
            circle: {
              center: { latitude: lat, longitude: lng },
              radius: radiusMeters,
            },
          },
          includedTypes: [...KIND_BY_TYPE.keys()],
          maxResultCount: MAX_RESULTS,
          rankPreference: "DISTANCE",
        },
      });
      return {
        places: places.map(toPlace),
        isFull: places.length >= MAX_RESULTS,
      };
    },
    readPlace: (id) =>
      call(`places/${id}`, detailsReply, { fields: FIELDS }).then(
        toPlace,
        nullOn(404),
      ),
    readPhoto: async (name, width) => {
      const path = `${name}/media?maxWidthPx=${width}&skipHttpRedirect=true`;
      const photo = await call(path, photoReply, {}).catch(nullOn(400, 404));
      return (
        photo && Buffer.from(await (await send(photo.photoUri)).arrayBuffer())
      );
    },
  };
};
