import { requireEditable, slugFor } from "./access.js";
import { readRoute } from "./read.js";
import { findRouteById } from "./store.js";

/** Moves one of an editor's own routes to Curated, where any editor may change it. */
export const publishCurated = async (context, editor, id) => {
  requireEditable(editor, await findRouteById(context.db, id));
  await context.db.run(
    `update routes set owner_id = null, visibility = 'community', withdrawn = false,
       share_slug = coalesce(share_slug, $2), updated_at = $3
     where id = $1 and not curated`,
    [id, slugFor("community"), context.now()],
  );
  return readRoute(context, editor, { id });
};

/** Takes a route out of Curated, and leaves it with this editor as a private one. */
export const withdrawCurated = async (context, editor, id) => {
  requireEditable(editor, await findRouteById(context.db, id));
  await context.db.run(
    `update routes set owner_id = $2, visibility = 'private', share_slug = null, updated_at = $3,
       revision = revision + 1, visibility_revision = revision + 1, last_chain_id = null
     where id = $1 and curated`,
    [id, editor.id, context.now()],
  );
  return readRoute(context, editor, { id });
};

/** After a report: the author keeps the route, but can no longer share it. One since curated goes to `editor`. */
export const withdrawRoute = ({ db, now }, id, editor) =>
  db.run(
    `update routes set withdrawn = true, visibility = 'private', share_slug = null, updated_at = $2,
       owner_id = coalesce(owner_id, $3)
     where id = $1`,
    [id, now(), editor.id],
  );
