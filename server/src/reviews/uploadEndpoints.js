import multipart from "@fastify/multipart";
import {
  ownReview,
  RECEIPT_MISSING,
  reviewForm,
} from "@morselway/rules/reviews/schemas";
import { venueId } from "@morselway/rules/venues/schemas";
import * as z from "zod";
import { spend } from "../system/rateLimit.js";
import { readForm } from "./readForm.js";
import { replaceReceipt, submitReview } from "./submit.js";

const UPLOADS = {
  name: "receipt uploads",
  max: 60,
  seconds: 3600,
  message: "You have sent a lot of receipts. Try again in an hour.",
};

const receipt = z
  .instanceof(Buffer, { error: RECEIPT_MISSING })
  .meta({ type: "string", format: "binary" });

export const uploadEndpoints = async (api, context) => {
  await api.register(multipart);
  api.addHook("onRequest", ({ user }) => spend(context, UPLOADS, user.id));
  api.addHook("preValidation", readForm);

  api.post(
    "/reviews",
    {
      config: { access: "diner" },
      schema: {
        summary: "Send a review with its receipt",
        consumes: ["multipart/form-data"],
        body: reviewForm.extend({ venueId, receipt }),
        response: { 201: ownReview },
      },
    },
    async ({ body, user }, reply) =>
      reply.code(201).send(await submitReview(context, user, body)),
  );

  api.put(
    "/reviews/:id/receipt",
    {
      config: { access: "diner" },
      schema: {
        summary: "Give my rejected review a better photo",
        consumes: ["multipart/form-data"],
        params: z.object({ id: z.uuid() }),
        body: z.object({ receipt }),
        response: { 200: ownReview },
      },
    },
    ({ body, params, user }) =>
      replaceReceipt(context, user, params.id, body.receipt),
  );
};
