import { addBusiness } from "@morselway/server/perks/businesses";
import { addStaff } from "@morselway/server/perks/staff";
import { addVenue } from "./venues.js";

/** A new venue that is a member. Anything but the perk and its limit is a fact of the venue. */
export const addMember = async (
  server,
  { perkText = "10% off", perkLimitPerDay = 1, ...facts } = {},
) => {
  const venue = await addVenue(server, facts);
  return addBusiness(server.context, {
    venueId: venue.id,
    perkText,
    perkLimitPerDay,
  });
};

/** A client for a new member of the business's staff. */
export const signInAsStaff = async (server, business) => {
  const client = await server.signIn();
  await addStaff(server.context, business.id, client.user.email);
  return client;
};

/** `{token}`, as the diner's card shows it now. */
export const showCard = async (diner) => (await diner.get("/qr-token")).body;
