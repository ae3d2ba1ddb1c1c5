import { randomBytes } from "node:crypto";
import { Refusal } from "../errors.js";

/** Also the answer for a route that the caller may not see. */
export const routeNotFound = () =>
  new Refusal(
    404,
    "route_not_found",
    "We can't find that route. It may have been deleted or made private.",
  );

export const canEdit = (user, route) =>
  route.curated ? user?.role === "editor" : route.ownerId === user?.id;

// The id of a link route is not enough: people whose link was killed still know it.
export const canRead = (user, route, slug) =>
  route.visibility === "community" ||
  canEdit(user, route) ||
  (route.visibility === "link" && route.shareSlug === slug);

export const requireEditable = (user, route) => {
  if (!route || !canRead(user, route)) throw routeNotFound();
  if (!canEdit(user, route))
    throw new Refusal(
      403,
      "not_your_route",
      "That route isn't yours. Save a copy to change it.",
    );
};

/** A link lasts until its route is made private. Sharing it again makes a new one. */
export const slugFor = (visibility, earlierSlug) =>
  visibility === "private"
    ? null
    : (earlierSlug ?? randomBytes(12).toString("hex"));
