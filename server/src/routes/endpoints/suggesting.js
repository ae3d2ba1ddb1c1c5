import {
  shortestOrder,
  shortestOrderInput,
  swapQuery,
} from "@morselway/rules/routes/schemas";
import { venue } from "@morselway/rules/venues/schemas";
import * as z from "zod";
import { spend } from "../../system/rateLimit.js";
import { findShortestOrder } from "../shortestOrder.js";
import { findSwaps } from "../swap.js";

const REORDERINGS = {
  name: "shortest order",
  max: 30,
  seconds: 60,
  message: "That's a lot of reordering. Try again in a minute.",
};

export const suggestingEndpoints = (api, context) => {
  api.get("/routes/swaps", {
    config: { access: "guest" },
    schema: {
      summary: "Similar places near a stop that are open for the whole stay",
      querystring: swapQuery,
      response: { 200: z.object({ venues: z.array(venue) }) },
    },
    handler: async ({ query }) => ({ venues: await findSwaps(context, query) }),
  });

  api.post("/routes/shortest-order", {
    config: { access: "diner" },
    schema: {
      summary:
        "The order with the least travel, keeping the first and last stop",
      body: shortestOrderInput,
      response: { 200: shortestOrder },
    },
    handler: async ({ user, body }) => {
      await spend(context, REORDERINGS, user.id);
      return findShortestOrder(context, body);
    },
  });
};
