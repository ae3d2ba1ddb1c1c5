import { favouriteList } from "@morselway/rules/accounts/favourites";
import { venueId } from "@morselway/rules/venues/schemas";
import * as z from "zod";
import { addFavourite, listFavourites, removeFavourite } from "./favourites.js";

const config = { access: "diner" };
const params = z.object({ venueId });

export const favouriteEndpoints = (api, context) => {
  api.get(
    "/favourites",
    {
      config,
      schema: {
        summary: "The user's favourites, newest first",
        response: { 200: favouriteList },
      },
    },
    async (request) => ({
      favourites: await listFavourites(context, request.user.id),
    }),
  );

  api.put(
    "/favourites/:venueId",
    { config, schema: { summary: "Add a favourite. Safe to repeat", params } },
    async (request, reply) => {
      await addFavourite(context, request.user.id, request.params.venueId);
      return reply.code(204).send();
    },
  );

  api.delete(
    "/favourites/:venueId",
    {
      config,
      schema: { summary: "Remove a favourite. Safe to repeat", params },
    },
    async (request, reply) => {
      await removeFavourite(
        context.db,
        request.user.id,
        request.params.venueId,
      );
      return reply.code(204).send();
    },
  );
};
