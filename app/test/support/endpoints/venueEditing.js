import {
  editorsVenue,
  newVenue,
  venueCorrection,
} from "@morselway/rules/venues/editing";
import { nearbyQuery, venuePage } from "@morselway/rules/venues/schemas";
import { makeVenue } from "../venues";

const forEditors = (venue) => ({ taxNumber: null, receiptNames: [], ...venue });

export default ({ data, on }) => {
  const find = ({ id }) => data.venues.find((venue) => venue.id === id);

  on("GET /editor/venues", { query: nearbyQuery, response: venuePage }, () => ({
    venues: data.venues,
    next: null,
  }));
  on("GET /editor/venues/:id", { response: editorsVenue }, ({ params }) =>
    forEditors(find(params)),
  );
  on(
    "PATCH /editor/venues/:id",
    { body: venueCorrection, response: editorsVenue },
    ({ params, body }) => forEditors(Object.assign(find(params), body)),
  );
  on(
    "POST /editor/venues",
    { body: newVenue, response: editorsVenue },
    ({ body }) => {
      data.venues.push(makeVenue({ ...body, ...body.position }));
      return forEditors(data.venues.at(-1));
    },
  );
};
