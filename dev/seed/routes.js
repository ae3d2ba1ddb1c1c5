import { randomUUID } from "node:crypto";
import { distanceMeters } from "@morselway/rules/geo";
import { routeInput } from "@morselway/rules/routes/schemas";
import { USUAL_START_TIMES } from "@morselway/rules/routes/themes";
import {
  buildTimetable,
  startInstant,
} from "@morselway/rules/routes/timetable";
import { addDays, wallClock, weekdayOf } from "@morselway/rules/venues/clock";
import { publishCurated } from "@morselway/server/routes/publishing";
import { saveRoute } from "@morselway/server/routes/save";
import { readVenues } from "@morselway/server/venues/read";
import { seedAccount, TEST_LOGINS } from "./accounts.js";
import { OUTINGS } from "./outings.js";

const SATURDAY = 5;
const PLEASANT_LEG_METERS = { walk: 450, drive: 1200 };
const METERS_WORTH_A_STAR = 200;

const comingSaturday = (venue, now) => {
  const { date } = wallClock(venue, now);
  return addDays(date, (SATURDAY - weekdayOf(date) + 7) % 7);
};

/** For each kind in turn, a well-rated place a pleasant way on that is open for its stay on a Saturday. */
const pickStops = ({ kinds, mode, theme }, venues, now) => {
  const start = {
    date: comingSaturday(venues[0], now),
    time: USUAL_START_TIMES[theme],
  };
  const keepsTime = (stops) =>
    buildTimetable({ stops, mode }, startInstant({ stops }, start)).every(
      ({ problem, hoursUnknown }) => !problem && !hoursUnknown,
    );

  return kinds.reduce((stops, [kind, stayMinutes]) => {
    const from = stops.at(-1)?.venue;
    const appeal = (venue) =>
      (venue.externalRating ?? 3) * METERS_WORTH_A_STAR -
      (from
        ? Math.abs(distanceMeters(from, venue) - PLEASANT_LEG_METERS[mode])
        : 0) +
      // Keeping clear of every earlier stop keeps the path from doubling back.
      Math.min(
        PLEASANT_LEG_METERS[mode],
        ...stops.map((stop) => distanceMeters(stop.venue, venue)),
      );
    return (
      venues
        .filter(
          (venue) =>
            venue.kind === kind && !stops.some((stop) => stop.venue === venue),
        )
        .sort((one, other) => appeal(other) - appeal(one))
        .map((venue) => [...stops, { venue, venueId: venue.id, stayMinutes }])
        .find(keepsTime) ?? stops
    );
  }, []);
};

export const seedRoutes = async (context) => {
  const listed = await context.db.rows(
    "select id from venues where listed order by id",
  );
  const venues = await readVenues(
    context,
    listed.map(({ id }) => id),
  );

  for (const outing of OUTINGS) {
    const author = await seedAccount(
      context,
      outing.author ?? TEST_LOGINS.editor,
    );
    const inDistrict = venues.filter(
      ({ district }) => district === outing.district,
    );
    const stops = pickStops(outing, inDistrict, context.now());
    const { id } = await saveRoute(
      context,
      author,
      randomUUID(),
      routeInput.parse({ ...outing, visibility: "community", stops }),
    );
    if (!outing.author) await publishCurated(context, author, id);
  }
};
