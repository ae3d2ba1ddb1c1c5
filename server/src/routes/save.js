import { Refusal } from "../errors.js";
import { canRead, requireEditable, slugFor } from "./access.js";
import { findDirections } from "./directions.js";
import { findReadable, readRoute } from "./read.js";
import {
  asOtherVersion,
  judgeEdit,
  narrowsVisibility,
  nextRevision,
} from "./revisions.js";
import { withVenues } from "./stops.js";
import { countRoutesOf, findRouteById, writeRoute } from "./store.js";

const MAX_ROUTES = 1000;

const requireRoom = async (db, user) => {
  if ((await countRoutesOf(db, user.id)) >= MAX_ROUTES)
    throw new Refusal(
      403,
      "too_many_routes",
      `You can keep ${MAX_ROUTES.toLocaleString("en")} routes. Delete one to make room.`,
    );
};

const allowedVisibility = (edit, stored) => {
  if (stored?.curated) return "community";
  // An edit to a route deleted on another device is kept, but doesn't publish it again.
  const wasDeleted = !stored && edit.revision > 0;
  return wasDeleted || stored?.withdrawn ? "private" : edit.visibility;
};

const tryToStore = async (context, { user, id, edit, stored }) => {
  const visibility = allowedVisibility(edit, stored);
  const route = { ...edit, stops: await withVenues(context, edit.stops) };
  return writeRoute(
    context.db,
    {
      ...route,
      ...(await findDirections(context, route, stored)),
      ...nextRevision(edit, stored, visibility),
      id,
      ownerId: stored ? stored.ownerId : user.id,
      visibility,
      shareSlug: slugFor(visibility, stored?.shareSlug),
      updatedAt: context.now(),
    },
    stored,
  );
};

/** Gives the id that the edit is kept under. No lock is held while routing: a beaten write starts over. */
const keepEdit = async (context, { user, id, edit }) => {
  const startOver = () => keepEdit(context, { user, id, edit });
  const stored = await findRouteById(context.db, id);
  if (stored) requireEditable(user, stored);
  else await requireRoom(context.db, user);

  const verdict = stored ? judgeEdit(edit, stored) : "applies";
  if (verdict === "repeat") return id;
  if (verdict === "applies")
    return (await tryToStore(context, { user, id, edit, stored }))
      ? id
      : startOver();

  if (narrowsVisibility(edit, stored)) {
    const hidden = { ...stored, visibility: edit.visibility };
    if (!(await tryToStore(context, { user, id, edit: hidden, stored })))
      return startOver();
  }
  return keepEdit(context, { user, ...asOtherVersion(user, id, edit) });
};

/** Creates or edits. An edit that missed another device's is kept beside it, and names it in `conflictOf`. */
export const saveRoute = async (context, user, id, edit) => {
  const keptId = await keepEdit(context, { user, id, edit });
  return {
    ...(await readRoute(context, user, { id: keptId })),
    conflictOf: keptId === id ? null : id,
  };
};

/** A private copy under `copyId`. If that is there already, it is left as it is. */
export const copyRoute = async (context, user, address, copyId) => {
  const made = await findRouteById(context.db, copyId);
  if (made) requireEditable(user, made);
  else {
    const original = await findReadable(context.db, user, address);
    const edit = { ...original, visibility: "private", revision: null };
    await keepEdit(context, { user, id: copyId, edit });
  }
  return readRoute(context, user, { id: copyId });
};

/** Deleting twice is no error, and a route that the user can't see counts as gone. */
export const deleteRoute = async ({ db }, user, id) => {
  const stored = await findRouteById(db, id);
  if (!stored || !canRead(user, stored)) return;
  requireEditable(user, stored);
  await db.run("delete from routes where id = $1", [id]);
};
