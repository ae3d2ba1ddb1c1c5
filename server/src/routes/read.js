import { publicName } from "@morselway/rules/accounts/user";
import { routeTotals } from "@morselway/rules/routes/timetable";
import { canEdit, canRead, routeNotFound } from "./access.js";
import { findBypasses } from "./directions.js";
import { readProgress, toProgress } from "./progress.js";
import { readStopVenues } from "./stops.js";
import { findRouteById, findRouteBySlug } from "./store.js";

export const authorOf = (row) =>
  row.curated ? null : publicName(row.authorName);

// A venue can close at any time after a save. The next read finds the way past it, and keeps it.
const allowForClosures = async (context, route) => {
  const bypasses = await findBypasses(context, route);
  const { durationSeconds } = routeTotals({ ...route, bypasses });
  const isNew = (bypass) => !route.bypasses.includes(bypass);
  if (durationSeconds !== route.durationSeconds || bypasses.some(isNew)) {
    await context.db.run(
      "update routes set bypasses = $3, duration_seconds = $4 where id = $1 and revision = $2",
      [route.id, route.revision, JSON.stringify(bypasses), durationSeconds],
    );
  }
  return { ...route, bypasses, durationSeconds };
};

/** Rows as the API's routes, each with all that the app needs to show and follow it offline. */
export const toRoutes = async (context, user, rows) => {
  const [fillStops, started] = await Promise.all([
    readStopVenues(
      context,
      rows.flatMap(({ stops }) => stops),
    ),
    user ? readProgress(context.db, user, rows) : [],
  ]);
  return Promise.all(
    rows.map((row) => {
      const stops = fillStops(row.stops);
      const progress = started.find(({ routeId }) => routeId === row.id);
      return allowForClosures(context, {
        ...row,
        stops,
        authorName: authorOf(row),
        stopCount: stops.length,
        stopNames: stops.map(({ venue }) => venue.name),
        canEdit: canEdit(user, row),
        progress: progress ? toProgress(row, progress) : null,
        updatedAt: row.updatedAt.toISOString(),
      });
    }),
  );
};

export const findReadable = async (db, user, { id, slug: given }) => {
  // A link pasted into a sentence often arrives with its full stop or bracket.
  const slug = given?.replace(/\W/g, "");
  const row = await (id ? findRouteById(db, id) : findRouteBySlug(db, slug));
  if (!row || !canRead(user, row, slug)) throw routeNotFound();
  return row;
};

/** By `id`, by `slug`, or by the `id` of a link route together with its `slug`. */
export const readRoute = async (context, user, address) => {
  const row = await findReadable(context.db, user, address);
  return (await toRoutes(context, user, [row]))[0];
};
