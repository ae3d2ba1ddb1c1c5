import * as z from "zod";
import { shareOf } from "./budget.js";
import { readPhoto } from "./photos.js";

const pathPart = z.string().regex(/^[\w-]+$/);

export const photoEndpoints = (api, context) => {
  // A crowd that opens one list asks for the same photos at the same moment.
  const underWay = new Map();
  const readOnce = (photo, share) => {
    if (!underWay.has(photo.key)) {
      const reading = readPhoto(context, photo, share);
      underWay.set(
        photo.key,
        reading.finally(() => underWay.delete(photo.key)),
      );
    }
    return underWay.get(photo.key);
  };

  api.get(
    "/photos/:placeId/:key",
    {
      config: { access: "guest" },
      schema: {
        summary: "One of a venue's photoRefs, as WebP",
        params: z.object({ placeId: pathPart, key: pathPart }),
      },
    },
    async (request, reply) => {
      const image = await readOnce(request.params, shareOf(context, request));
      return reply
        .type("image/webp")
        .header("cache-control", "max-age=86400, immutable")
        .send(image);
    },
  );
};
