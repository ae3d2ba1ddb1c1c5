import {
  addRoute,
  addVenuesAlong,
  routeThrough,
} from "../../../../test/support/routes.js";

const aboutRoute =
  (visibility) =>
  async ({ server, diner }) => {
    const venues = await addVenuesAlong(server, [0, 500]);
    const { id, revision } = await addRoute(diner, venues, { visibility });
    return {
      params: { id, venueId: venues[0].id },
      body: routeThrough(venues, { title: "Renamed", revision }),
    };
  };

const whilePrivate = { allow: "owner", prepare: aboutRoute("private") };
const evenWhenPublic = { allow: "owner", prepare: aboutRoute("community") };

export default {
  "GET /routes": "everyone",
  "GET /routes/districts": "everyone",
  "GET /routes/mine": "signedIn",
  "GET /routes/shared/:slug": "everyone",
  "GET /routes/swaps": "everyone",
  "POST /routes/shortest-order": "signedIn",
  "GET /routes/:id": whilePrivate,
  "PUT /routes/:id": evenWhenPublic,
  "DELETE /routes/:id": evenWhenPublic,
  "POST /routes/:id/copy": whilePrivate,
  "PUT /routes/:id/curated": "editor",
  "DELETE /routes/:id/curated": "editor",
  "PUT /routes/:id/progress": whilePrivate,
  "DELETE /routes/:id/progress": "signedIn",
  "PUT /routes/:id/progress/:venueId": whilePrivate,
  "DELETE /routes/:id/progress/:venueId": whilePrivate,
};
