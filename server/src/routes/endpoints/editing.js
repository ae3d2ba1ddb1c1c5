import { randomUUID } from "node:crypto";
import {
  route,
  routeId,
  routeInput,
  savedRoute,
} from "@morselway/rules/routes/schemas";
import * as z from "zod";
import { publishCurated, withdrawCurated } from "../publishing.js";
import { copyRoute, deleteRoute, saveRoute } from "../save.js";
import { addressOf, routeParams, slugQuery } from "./address.js";

export const editingEndpoints = (api, context) => {
  api.put("/routes/:id", {
    config: { access: "diner" },
    schema: {
      summary:
        "Create or edit a route. An edit that conflicts is kept as a second route",
      params: routeParams,
      body: routeInput,
      response: { 200: savedRoute },
    },
    handler: ({ user, params, body }) =>
      saveRoute(context, user, params.id, body),
  });

  api.delete("/routes/:id", {
    config: { access: "diner" },
    schema: {
      summary: "Delete a route. Copies of it remain",
      params: routeParams,
    },
    handler: async ({ user, params }, reply) => {
      await deleteRoute(context, user, params.id);
      return reply.code(204).send();
    },
  });

  api.post("/routes/:id/copy", {
    config: { access: "diner" },
    schema: {
      summary: "Save a private copy. Give the copy's id to make a retry safe",
      params: routeParams,
      querystring: slugQuery,
      body: z.object({ id: routeId.optional() }).nullish(),
      response: { 200: route },
    },
    handler: (request) =>
      copyRoute(
        context,
        request.user,
        addressOf(request),
        request.body?.id ?? randomUUID(),
      ),
  });

  api.put("/routes/:id/curated", {
    config: { access: "editor" },
    schema: {
      summary: "Publish one of your routes as curated",
      params: routeParams,
      response: { 200: route },
    },
    handler: ({ user, params }) => publishCurated(context, user, params.id),
  });

  api.delete("/routes/:id/curated", {
    config: { access: "editor" },
    schema: {
      summary: "Withdraw a curated route, which becomes your private one",
      params: routeParams,
      response: { 200: route },
    },
    handler: ({ user, params }) => withdrawCurated(context, user, params.id),
  });
};
