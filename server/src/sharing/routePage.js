import { appPaths, sharedPaths, withStart } from "@morselway/rules/links";
import { formatDistance, formatDuration } from "@morselway/rules/measures";
import { GPX_TYPE, gpxFileName, toGpx } from "@morselway/rules/routes/gpx";
import { pathOf } from "@morselway/rules/routes/path";
import { THEMES } from "@morselway/rules/routes/themes";
import {
  buildTimetable,
  chooseStart,
  routeTotals,
  startInstant,
} from "@morselway/rules/routes/timetable";
import { TRAVEL_MODES } from "@morselway/rules/routes/vocabulary";
import { joinFacts } from "@morselway/rules/routes/wording";
import { html } from "../http/markup.js";
import { readRoute } from "../routes/read.js";
import { OSM_CREDIT } from "../venues/buildVenue.js";
import { sendPage, stylesheet } from "./page.js";
import { creditsLine, openInApp, pills, previewTags } from "./parts.js";
import { drawPreview, drawSketch } from "./sketch.js";
import { timetableCard } from "./timetableCard.js";

const STYLES = ["parts", "route"].map(stylesheet);

const describeTotals = (route) => {
  const { meters, travelSeconds, durationSeconds } = routeTotals(route);
  return [
    `${route.stopCount} stops`,
    joinFacts(
      `${TRAVEL_MODES[route.mode]} ${formatDistance(meters)}`,
      formatDuration(travelSeconds),
    ),
    `${formatDuration(durationSeconds)} in all`,
  ];
};

const routePage = (settings, route, start) => {
  const path = sharedPaths.route(route.shareSlug);
  const timetable = buildTimetable(route, startInstant(route, start));
  return {
    title: route.title,
    subtitle: joinFacts(
      THEMES[route.theme],
      route.district,
      route.curated ? "Curated" : `by ${route.authorName}`,
    ),
    indexable: route.visibility === "community",
    styles: STYLES,
    head: previewTags(settings, {
      title: route.title,
      description: `${route.stopCount} stops in ${route.district}: ${route.stopNames.join(", ")}`,
      path,
      imagePath: `${path}/sketch.png`,
    }),
    body: html`
      <section class="card" aria-label="Overview">
        ${drawSketch(timetable, { width: 360, height: 230 })}
        ${pills(describeTotals(route))}
      </section>
      ${openInApp(withStart(appPaths.route(route.shareSlug), start))}
      ${timetableCard(timetable, route.mode, start)}
      <a class="button secondary" href="${path}/gpx" download>Download GPX</a>
      ${creditsLine([OSM_CREDIT, ...route.stops.flatMap(({ venue }) => venue.credits)])}
    `,
  };
};

export const routePages = (site, context) => {
  const sharedRoute = ({ params }) =>
    readRoute(context, null, { slug: params.slug });

  site.get("/route/:slug", async (request, reply) => {
    const route = await sharedRoute(request);
    const start = chooseStart(route, request.query, context.now());
    return sendPage(reply, routePage(context.settings, route, start));
  });

  site.get("/route/:slug/gpx", async (request, reply) => {
    const route = await sharedRoute(request);
    return reply
      .type(`${GPX_TYPE}; charset=utf-8`)
      .header(
        "content-disposition",
        `attachment; filename="${gpxFileName(route)}"`,
      )
      .header("cache-control", "no-store")
      .send(toGpx(route));
  });

  site.get("/route/:slug/sketch.png", async (request, reply) => {
    const picture = await drawPreview(pathOf(await sharedRoute(request)));
    return reply
      .type("image/png")
      .header("cache-control", "no-store")
      .send(picture);
  });
};
