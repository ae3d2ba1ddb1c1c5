import { pageQuery } from "@morselway/rules/input";
import {
  deskCounts,
  heldReceipt,
  heldReceiptsPage,
  receiptDecision,
} from "@morselway/rules/reviews/desk";
import * as z from "zod";
import { countReportedSubjects } from "../../reports/queue.js";
import { decideReceipt } from "./decideReceipt.js";
import {
  countHeldReceipts,
  listHeldReceipts,
  readReceipt,
  readReceiptImage,
} from "./heldReceipts.js";

const config = { access: "editor" };
const params = z.object({ id: z.uuid() });

export const deskEndpoints = (api, context) => {
  const { db } = context;

  api.get(
    "/editor/desk",
    {
      config,
      schema: {
        summary: "How much waits in each queue",
        response: { 200: deskCounts },
      },
    },
    async () => ({
      receipts: await countHeldReceipts(db),
      reports: await countReportedSubjects(db),
    }),
  );

  api.get(
    "/editor/receipts",
    {
      config,
      schema: {
        summary: "Receipts that wait for a moderator, oldest first",
        querystring: pageQuery,
        response: { 200: heldReceiptsPage },
      },
    },
    (request) => listHeldReceipts(db, request.user, request.query),
  );

  api.get(
    "/editor/receipts/:id",
    {
      config,
      schema: {
        summary: "What was read on a receipt, and why it was held",
        params,
        response: { 200: heldReceipt },
      },
    },
    (request) => readReceipt(db, request.user, request.params.id),
  );

  api.get(
    "/editor/receipts/:id/image",
    { config, schema: { summary: "A receipt's photo", params } },
    async (request, reply) => {
      const image = await readReceiptImage(db, request.params.id);
      return reply.type("image/jpeg").send(image);
    },
  );

  api.post(
    "/editor/receipts/:id/decision",
    {
      config,
      schema: {
        summary: "Verify or reject a held receipt's review",
        params,
        body: receiptDecision,
        response: { 200: heldReceipt },
      },
    },
    async ({ body, params: { id }, user }) => {
      await decideReceipt(context, user, id, body);
      return readReceipt(db, user, id);
    },
  );
};
