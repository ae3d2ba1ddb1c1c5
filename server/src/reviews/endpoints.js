import { pageQuery } from "@morselway/rules/input";
import {
  ownReview,
  ownReviewsPage,
  reviewStanding,
  venueReviewsPage,
} from "@morselway/rules/reviews/schemas";
import { venueParams } from "@morselway/rules/venues/schemas";
import * as z from "zod";
import { readVenue } from "../venues/read.js";
import {
  deleteOwnReview,
  findLatestOwnReview,
  listOwnReviews,
  readOwnReview,
} from "./ownReviews.js";
import { listVenueReviews } from "./venueReviews.js";
import { findWaitEnd } from "./waits.js";

const reviewParams = z.object({ id: z.uuid() });

export const reviewEndpoints = (api, context) => {
  api.get(
    "/venues/:id/reviews",
    {
      config: { access: "guest" },
      schema: {
        summary: "A venue's verified reviews, newest first, and their averages",
        params: venueParams,
        querystring: pageQuery,
        response: { 200: venueReviewsPage },
      },
    },
    async ({ params, query, user }) =>
      listVenueReviews(
        context.db,
        await readVenue(context, params.id),
        user,
        query,
      ),
  );

  api.get(
    "/venues/:id/my-review",
    {
      config: { access: "diner" },
      schema: {
        summary: "My latest review of a venue, and when I may write the next",
        params: venueParams,
        response: { 200: reviewStanding },
      },
    },
    async ({ params, user }) => {
      const venue = await readVenue(context, params.id);
      return {
        review: await findLatestOwnReview(context, user, venue),
        nextReviewOn: await findWaitEnd(context, user, venue),
      };
    },
  );

  api.get(
    "/reviews",
    {
      config: { access: "diner" },
      schema: {
        summary: "My reviews, newest first",
        querystring: pageQuery,
        response: { 200: ownReviewsPage },
      },
    },
    ({ query, user }) => listOwnReviews(context, user, query),
  );

  api.get(
    "/reviews/:id",
    {
      config: { access: "diner" },
      schema: {
        summary: "One of my reviews",
        params: reviewParams,
        response: { 200: ownReview },
      },
    },
    ({ params, user }) => readOwnReview(context, user, params.id),
  );

  api.delete(
    "/reviews/:id",
    {
      config: { access: "diner" },
      schema: {
        summary: "Delete my review and its receipt",
        params: reviewParams,
      },
    },
    async ({ params, user }, reply) => {
      await deleteOwnReview(context, user, params.id);
      return reply.code(204).send();
    },
  );
};
