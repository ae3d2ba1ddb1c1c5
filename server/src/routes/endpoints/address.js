import { routeId } from "@morselway/rules/routes/schemas";
import * as z from "zod";

export const routeParams = z.object({ id: routeId });

export const slugQuery = z.object({
  slug: z.string().optional().describe("Needed for someone else's link route"),
});

export const addressOf = ({ params, query }) => ({
  id: params.id,
  slug: query.slug,
});
