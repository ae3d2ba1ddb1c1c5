import * as schemas from "@morselway/rules/venues/schemas";
import { refusal, SERVER_URL } from "../fakeApi";
import { OLD_TOWN } from "../venues";

export default ({ data, on }) => {
  data.venues = [];
  data.districts = [OLD_TOWN];
  data.config = {
    publicUrl: SERVER_URL,
    mapTiles: {
      light: "https://tiles.test/light/{z}/{x}/{y}",
      dark: "https://tiles.test/dark/{z}/{x}/{y}",
      credits: [
        {
          text: "© OpenStreetMap",
          url: "https://www.openstreetmap.org/copyright",
        },
      ],
    },
    ...data.config,
  };

  on("GET /health", {}, () => ({ status: "ok" }));
  on("GET /config", {}, () => data.config);
  on(
    "GET /districts",
    { query: schemas.districtQuery, response: schemas.districtList },
    () => ({ districts: data.districts }),
  );

  on(
    "GET /venues",
    { query: schemas.nearbyQuery, response: schemas.venuePage },
    ({ query }) => {
      const start = Number(query.cursor ?? 0);
      const end = start + query.limit;
      return {
        venues: data.venues.slice(start, end),
        next: end < data.venues.length ? String(end) : null,
      };
    },
  );
  on("GET /venues/:id", { response: schemas.venue }, ({ params }) => {
    const venue = data.venues.find(({ id }) => id === params.id);
    if (!venue) throw refusal(404, "not_found", "We don't know that place.");
    return venue;
  });
  on(
    "GET /venues/count",
    { query: schemas.filterQuery, response: schemas.venueCount },
    () => ({ count: data.venues.length }),
  );
  on(
    "GET /venues/map",
    { query: schemas.filterQuery, response: schemas.venueMap },
    () => ({ points: data.venues, clusters: [] }),
  );
  on(
    "GET /venues/facets",
    { query: schemas.areaQuery, response: schemas.venueFacets },
    () => ({
      cuisines: [...new Set(data.venues.flatMap(({ cuisine }) => cuisine))].map(
        (id) => ({ id, count: 1 }),
      ),
    }),
  );
};
