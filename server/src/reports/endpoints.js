import { pageQuery } from "@morselway/rules/input";
import {
  block,
  blockList,
  newBlock,
  newReport,
  reportDecision,
  reportsPage,
} from "@morselway/rules/reports/schemas";
import * as z from "zod";
import { blockAuthor, listBlocks, unblock } from "./blocks.js";
import { decideReport } from "./decideReport.js";
import { fileReport } from "./fileReport.js";
import { listReportedSubjects } from "./queue.js";

const params = z.object({ id: z.uuid() });

export const reportEndpoints = (api, context) => {
  api.post(
    "/reports",
    {
      config: { access: "diner" },
      schema: {
        summary: "Report a review or a community route",
        body: newReport,
      },
    },
    async ({ body, user }, reply) => {
      await fileReport(context, user, body);
      return reply.code(204).send();
    },
  );

  api.get(
    "/editor/reports",
    {
      config: { access: "editor" },
      schema: {
        summary: "Reported reviews and routes, oldest first",
        querystring: pageQuery,
        response: { 200: reportsPage },
      },
    },
    ({ query, user }) => listReportedSubjects(context.db, user, query),
  );

  api.post(
    "/editor/reports/:id/decision",
    {
      config: { access: "editor" },
      schema: {
        summary: "Decide a report, and all others about the same thing",
        params,
        body: reportDecision,
      },
    },
    async (request, reply) => {
      await decideReport(
        context,
        request.user,
        request.params.id,
        request.body,
      );
      return reply.code(204).send();
    },
  );
};

export const blockEndpoints = (api, context) => {
  const config = { access: "diner" };

  api.get(
    "/blocks",
    {
      config,
      schema: {
        summary: "The authors I have blocked",
        response: { 200: blockList },
      },
    },
    async ({ user }) => ({ blocks: await listBlocks(context, user) }),
  );

  api.post(
    "/blocks",
    {
      config,
      schema: {
        summary: "Block the author of a review or a route",
        body: newBlock,
        response: { 200: block },
      },
    },
    ({ body, user }) => blockAuthor(context, user, body),
  );

  api.delete(
    "/blocks/:id",
    { config, schema: { summary: "Unblock an author", params } },
    async (request, reply) => {
      await unblock(context, request.user, request.params.id);
      return reply.code(204).send();
    },
  );
};
