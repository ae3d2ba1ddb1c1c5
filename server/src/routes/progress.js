/** A row of route_progress as the API gives it. Visits to places since taken off the route don't count. */
export const toProgress = (route, { visitedVenueIds, startedAt }) => {
  const visitedStops = [...route.stops.keys()].filter((order) =>
    visitedVenueIds.includes(route.stops[order].venueId),
  );
  return {
    routeId: route.id,
    startedAt: startedAt.toISOString(),
    visitedVenueIds: visitedStops.map((order) => route.stops[order].venueId),
    visitedStops,
  };
};

export const readProgress = (db, user, routes) =>
  db.rows(
    "select * from route_progress where user_id = $1 and route_id = any($2)",
    [user.id, routes.map(({ id }) => id)],
  );

/** Starts the route if need be, and marks or unmarks one stop. Doing it twice changes nothing. */
export const recordProgress = async (
  { db, now },
  user,
  route,
  { venueId = null, visited = false } = {},
) => {
  // A queued visit may arrive after its stop has left the route.
  const marks = visited && route.stops.some((stop) => stop.venueId === venueId);
  const row = await db.row(
    `insert into route_progress as progress (user_id, route_id, visited_venue_ids, started_at)
     values ($1, $2, $3, $4)
     on conflict (user_id, route_id) do update
     set visited_venue_ids = array_remove(progress.visited_venue_ids, $5) || excluded.visited_venue_ids
     returning *`,
    [user.id, route.id, marks ? [venueId] : [], now(), venueId],
  );
  return toProgress(route, row);
};

export const clearProgress = (db, user, routeId) =>
  db.run("delete from route_progress where user_id = $1 and route_id = $2", [
    user.id,
    routeId,
  ]);
