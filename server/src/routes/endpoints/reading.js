import { pageQuery } from "@morselway/rules/input";
import {
  route,
  routeCardPage,
  routeListQuery,
  routePage,
  shelfQuery,
} from "@morselway/rules/routes/schemas";
import * as z from "zod";
import { listDistricts, listNearest, listOwn } from "../lists.js";
import { readRoute } from "../read.js";
import { addressOf, routeParams, slugQuery } from "./address.js";

export const readingEndpoints = (api, context) => {
  api.get("/routes", {
    config: { access: "guest" },
    schema: {
      summary: "Curated or community routes, nearest first",
      querystring: routeListQuery,
      response: { 200: routeCardPage },
    },
    handler: ({ user, query }) => listNearest(context, user, query),
  });

  api.get("/routes/districts", {
    config: { access: "guest" },
    schema: {
      summary: "The nearest districts that have routes",
      querystring: shelfQuery,
      response: { 200: z.object({ districts: z.array(z.string()) }) },
    },
    handler: ({ user, query }) => listDistricts(context, user, query),
  });

  api.get("/routes/mine", {
    config: { access: "diner" },
    schema: {
      summary: "Your routes in full, last changed first",
      querystring: pageQuery,
      response: { 200: routePage },
    },
    handler: ({ user, query }) => listOwn(context, user, query),
  });

  api.get("/routes/shared/:slug", {
    config: { access: "guest" },
    schema: {
      summary: "The route behind a shared link",
      params: z.object({ slug: z.string() }),
      response: { 200: route },
    },
    handler: ({ user, params }) => readRoute(context, user, params),
  });

  api.get("/routes/:id", {
    config: { access: "guest" },
    schema: {
      summary: "A route with its stops, directions and your progress",
      params: routeParams,
      querystring: slugQuery,
      response: { 200: route },
    },
    handler: (request) => readRoute(context, request.user, addressOf(request)),
  });
};
