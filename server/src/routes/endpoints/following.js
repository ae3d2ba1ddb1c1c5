import { progress } from "@morselway/rules/routes/schemas";
import { venueId } from "@morselway/rules/venues/schemas";
import { clearProgress, recordProgress } from "../progress.js";
import { findReadable } from "../read.js";
import { addressOf, routeParams, slugQuery } from "./address.js";

const stopParams = routeParams.extend({ venueId });

export const followingEndpoints = (api, context) => {
  const recording = ({ summary, params, visited }) => ({
    config: { access: "diner" },
    schema: {
      summary,
      params,
      querystring: slugQuery,
      response: { 200: progress },
    },
    handler: async (request) => {
      const route = await findReadable(
        context.db,
        request.user,
        addressOf(request),
      );
      return recordProgress(context, request.user, route, {
        venueId: request.params.venueId,
        visited,
      });
    },
  });

  api.put(
    "/routes/:id/progress",
    recording({
      summary: "Start following a route, or carry on",
      params: routeParams,
    }),
  );

  api.put(
    "/routes/:id/progress/:venueId",
    recording({
      summary: "Mark a stop as visited",
      params: stopParams,
      visited: true,
    }),
  );

  api.delete(
    "/routes/:id/progress/:venueId",
    recording({
      summary: "Take back a visit",
      params: stopParams,
      visited: false,
    }),
  );

  api.delete("/routes/:id/progress", {
    config: { access: "diner" },
    schema: { summary: "Forget your progress on a route", params: routeParams },
    handler: async ({ user, params }, reply) => {
      await clearProgress(context.db, user, params.id);
      return reply.code(204).send();
    },
  });
};
