import { randomUUID } from "node:crypto";
import { emailInput } from "@morselway/rules/accounts/user";
import {
  alertAnswer,
  alertQuery,
  alertSubscription,
} from "@morselway/rules/perks/alerts";
import {
  businessChanges,
  businessPage,
  businessQuery,
  nearbyPerksQuery,
  newBusinessInput,
  staffedBusiness,
} from "@morselway/rules/perks/businesses";
import { CARD_TOKEN_PREFIX } from "@morselway/rules/perks/card";
import { perkHistoryPage, todayPage } from "@morselway/rules/perks/redemptions";
import { venuePage } from "@morselway/rules/venues/schemas";

export const makeCardToken = (holder, serial = 1) =>
  CARD_TOKEN_PREFIX + holder.padEnd(50, "_") + String(serial).padStart(6, "0");

export const makeBusiness = (venue, fields) => ({
  id: randomUUID(),
  venueId: venue.id,
  venue,
  perkText: "10% off",
  perkLimitPerDay: 1,
  active: true,
  joinedAt: new Date(),
  staff: [],
  ...fields,
});

const serveCards = ({ data, on }) => {
  const listed = () => ({
    redemptions: data.redemptions,
    total: data.redemptions.length,
    next: null,
  });
  let issued = 0;
  on("GET /qr-token", {}, () => ({ token: makeCardToken("ana", ++issued) }));
  on("GET /perks", { query: nearbyPerksQuery, response: venuePage }, () => ({
    venues: data.venues.filter(({ perk }) => perk),
    next: null,
  }));
  on("GET /redemptions", { response: perkHistoryPage }, listed);
  on("GET /redemptions/today", { response: todayPage }, () => ({
    ...listed(),
    business: data.businesses[0],
  }));
  on(
    "PUT /alerts/subscription",
    { body: alertSubscription },
    ({ body }) => body,
  );
  on(
    "GET /alerts",
    { query: alertQuery, response: alertAnswer },
    ({ query }) => ({
      alert: data.alerts[query.cursor] ?? null,
      cursor: data.alerts.length,
      memberAlerts: true,
    }),
  );
};

const serveMembers = ({ data, on }) => {
  const onBusiness = (method, path, body, change) =>
    on(
      `${method} /member-businesses/:id${path}`,
      { body, response: staffedBusiness },
      (request) => {
        const business = data.businesses.find(
          ({ id }) => id === request.params.id,
        );
        return Object.assign(business, change?.(request, business));
      },
    );

  on(
    "GET /member-businesses",
    { query: businessQuery, response: businessPage },
    () => ({ businesses: data.businesses, next: null }),
  );
  on(
    "POST /member-businesses",
    { body: newBusinessInput, response: staffedBusiness },
    ({ body }) => {
      data.businesses.unshift(
        makeBusiness(
          data.venues.find(({ id }) => id === body.venueId),
          body,
        ),
      );
      return data.businesses[0];
    },
  );
  onBusiness("GET", "");
  onBusiness("PATCH", "", businessChanges, ({ body }) => body);
  onBusiness("POST", "/staff", emailInput, ({ body }, { staff }) => ({
    staff: [...staff, { id: randomUUID(), displayName: null, ...body }],
  }));
  onBusiness("DELETE", "/staff/:userId", null, ({ params }, { staff }) => ({
    staff: staff.filter(({ id }) => id !== params.userId),
  }));
};

export default (api) => {
  Object.assign(api.data, { businesses: [], redemptions: [], alerts: [] });
  serveCards(api);
  serveMembers(api);
};
