import { addJob } from "../jobs/addJob.js";
import { trySpend } from "../system/rateLimit.js";
import { callProvider, shareOf } from "./budget.js";
import { forgetPlaces } from "./forgetPlaces.js";
import { savePlaces, toPlaceId } from "./savePlaces.js";
import { staleBefore } from "./settings.js";

const MAX_MOVES = 3;
const ONCE_AN_HOUR = { name: "place refresh", max: 1, seconds: 3600 };

const queueRefresh = (db, venueId, share) =>
  addJob(
    db,
    "refreshPlace",
    { venueId, share },
    { key: `refreshPlace ${venueId}` },
  );

/** The provider's id for a venue whose content is stale or purged, else null. */
const stalePlaceId = async (context, venueId) => {
  const said = await context.db.row(
    "select source_id, recorded_at from venue_facts where venue_id = $1 and source = 'provider'",
    [venueId],
  );
  if (!said) return toPlaceId(venueId);
  return said.recordedAt < staleBefore(context)
    ? toPlaceId(said.sourceId)
    : null;
};

/** For a venue opened by itself, as from a favourite, whose area nobody may be looking at. */
export const refreshIfStale = async (context, venue, request) => {
  if (context.places && (await stalePlaceId(context, venue.id))) {
    await queueRefresh(context.db, venue.id, shareOf(context, request));
  }
};

/** A search leaves out what has closed or moved, so those it didn't refresh are asked for by id. */
export const refreshLeftBehind = async (
  context,
  { lat, lng, radiusMeters },
  share,
) => {
  const venues = await context.db.rows(
    `select id from venues join venue_facts on venue_id = id and source = 'provider'
     where listed and point <@ cube_enlarge(earth_point($1, $2), $3, 3)
       and point <-> earth_point($1, $2) <= $3 and recorded_at < $4`,
    [lat, lng, radiusMeters, staleBefore(context)],
  );
  for (const { id } of venues) await queueRefresh(context.db, id, share);
};

/** The job. A place that has moved stays closed, and its successor becomes a venue of its own. */
export const refreshPlace = async (context, { venueId, share }) => {
  const placeId = context.places && (await stalePlaceId(context, venueId));
  if (!placeId || !(await trySpend(context, ONCE_AN_HOUR, venueId))) return;
  const read = (id) =>
    callProvider(context, { kind: "places", share }, (provider) =>
      provider.readPlace(id),
    );

  const called = await read(placeId);
  if (called?.answer === null) await forgetPlaces(context, [venueId]);

  let place = called?.answer;
  for (let moves = 0; place; moves += 1) {
    await savePlaces(context, [place]);
    place =
      place.movedToId &&
      moves < MAX_MOVES &&
      (await read(place.movedToId))?.answer;
  }
};
