import {
  editorsVenue,
  newVenue,
  venueCorrection,
} from "@morselway/rules/venues/editing";
import {
  nearbyQuery,
  venuePage,
  venueParams,
} from "@morselway/rules/venues/schemas";
import { createVenue, editVenue, readEditorsVenue } from "./editing.js";
import { findNearby } from "./nearby.js";

const forEditors = (summary, schema) => ({
  config: { access: "editor" },
  schema: { summary, response: { 200: editorsVenue }, ...schema },
});

export const editorEndpoints = (api, context) => {
  api.get(
    "/editor/venues",
    forEditors("Venues near a point, closed ones too", {
      querystring: nearbyQuery,
      response: { 200: venuePage },
    }),
    ({ query }) => findNearby(context, { ...query, withClosed: true }),
  );

  api.post(
    "/editor/venues",
    forEditors("Adds a venue", { body: newVenue }),
    ({ body }) => createVenue(context, body),
  );

  api.get(
    "/editor/venues/:id",
    forEditors("A venue with its tax number and printed names", {
      params: venueParams,
    }),
    ({ params }) => readEditorsVenue(context, params.id),
  );

  api.patch(
    "/editor/venues/:id",
    forEditors(
      "Corrects the given fields; the rest still follow their sources",
      { params: venueParams, body: venueCorrection },
    ),
    ({ params, body }) => editVenue(context, params.id, body),
  );
};
