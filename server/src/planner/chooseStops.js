import { distanceMeters } from "@morselway/rules/geo";
import { sum } from "@morselway/rules/numbers";
import { estimateLeg } from "@morselway/rules/routes/legs";
import { minutesAfter, travelMinutes } from "@morselway/rules/routes/timetable";
import { toInstant } from "@morselway/rules/venues/clock";
import { weighVisit } from "./visit.js";

const STARTS_WEIGHED = 60;
const STARTS_TRIED = 3;
const MEASURED_BY_STREET = 8;
const FINALISTS = 2;
// The way to the first stop matters less than the ways between stops.
const APPROACH_SHARE = 0.25;
const PLEASANT_STROLL_METERS = 60;

// Four counters of one food hall are no outing, so too close costs like too far.
const costOfWay = (meters) => Math.abs(meters - PLEASANT_STROLL_METERS);

const byCost = (one, other) => one.cost - other.cost;

const visitsOnTime = (wish, course) => {
  const arrivesAt = toInstant(wish.localClock, {
    date: wish.date,
    minutes: course.minutes,
  });
  return course.options.flatMap(
    (venue) => weighVisit(wish, course, { venue, arrivesAt }) ?? [],
  );
};

/** The first stops with the best choice for every later course around them, as the crow flies. */
const promisingStarts = (wish, courses) => {
  const [first, ...later] = courses.map((course) => visitsOnTime(wish, course));
  const cheapestNear = (venue, visits) =>
    Math.min(
      ...visits.map((visit) => visit.cost + distanceMeters(venue, visit.venue)),
    );
  return first
    .map((start) => ({
      ...start,
      cost: start.cost + APPROACH_SHARE * start.venue.distanceMeters,
    }))
    .sort(byCost)
    .slice(0, STARTS_WEIGHED)
    .map((start) => ({
      start,
      cost:
        start.cost +
        sum(
          later
            .filter((visits) => visits.length > 0)
            .map((visits) => cheapestNear(start.venue, visits)),
        ),
    }))
    .sort(byCost)
    .slice(0, STARTS_TRIED)
    .map(({ start }) => start);
};

/** Narrows by straight line, then by street, and last by the very leg that the route will have. */
const nextStop = async ({ streets }, wish, course, stops) => {
  const { venue: from, leavesAt } = stops.at(-1);
  const rank = (venues, legs) =>
    venues
      .flatMap((venue, index) => {
        const leg = legs[index];
        const visit = weighVisit(wish, course, {
          venue,
          stops,
          arrivesAt: minutesAfter(leavesAt, travelMinutes(leg.seconds)),
        });
        return visit
          ? { ...visit, leg, cost: visit.cost + costOfWay(leg.meters) }
          : [];
      })
      .sort(byCost);
  const best = (count, visits) =>
    visits.slice(0, count).map(({ venue }) => venue);

  const near = best(
    MEASURED_BY_STREET,
    rank(
      course.options,
      course.options.map((venue) => estimateLeg(from, venue, wish.mode)),
    ),
  );
  const [travel] = await streets.matrix([from], near, wish.mode);
  const finalists = best(FINALISTS, rank(near, travel));
  const legs = await Promise.all(
    finalists.map((venue) => streets.legs([from, venue], wish.mode)),
  );
  return rank(finalists, legs.flat())[0];
};

const continueFrom = async (context, wish, courses, start) => {
  const stops = [start];
  for (const course of courses.slice(1)) {
    const stop = await nextStop(context, wish, course, stops);
    if (!stop) break;
    stops.push(stop);
  }
  return stops;
};

/** A stop for each course in turn, from its `options`. It ends early at a course that nothing fits. */
export const chooseStops = async (context, wish, courses) => {
  const plans = await Promise.all(
    promisingStarts(wish, courses).map((start) =>
      continueFrom(context, wish, courses, start),
    ),
  );
  const costOf = (stops) => sum(stops.map(({ cost }) => cost));
  return (
    plans.sort(
      (one, other) => other.length - one.length || costOf(one) - costOf(other),
    )[0] ?? []
  );
};
