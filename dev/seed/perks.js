import { DAY_MS } from "@morselway/rules/venues/clock";
import { findOrCreateUser } from "@morselway/server/accounts/users";
import { addBusiness } from "@morselway/server/perks/businesses";
import { issueCardToken } from "@morselway/server/perks/cardToken";
import { redeem } from "@morselway/server/perks/redeem";
import { addStaff } from "@morselway/server/perks/staff";
import { TEST_LOGINS } from "./accounts.js";

const MEMBERS = [
  {
    name: "Casa Verde",
    perkText: "10% off",
    staff: TEST_LOGINS.staff.email,
    usedDaysAgo: 12,
  },
  {
    name: "Lantern Coffee",
    perkText: "A free refill",
    perkLimitPerDay: 2,

    usedDaysAgo: 3,
  },
  { name: "Gelato Nove", perkText: "An extra scoop" },
  { name: "Bao House", perkText: "Free jasmine tea" },
  { name: "The Night Heron", perkText: "Free bar snacks" },
  { name: "Forno Blu", perkText: "15% off lunch" },
];

const JOINED_DAYS_AGO = 40;

const tillAt = (name) =>
  `${name.toLowerCase().replaceAll(" ", ".")}@morselway.test`;

export const seedPerks = async (context) => {
  const daysAgo = (days) => ({
    ...context,
    now: () => new Date(context.now() - days * DAY_MS),
  });
  const diner = await findOrCreateUser(context, TEST_LOGINS.diner.email);

  for (const member of MEMBERS) {
    const { name, staff = tillAt(name), usedDaysAgo, ...perk } = member;
    const venue = await context.db.row(
      "select id from venues where name = $1",
      [name],
    );
    const business = await addBusiness(daysAgo(JOINED_DAYS_AGO), {
      venueId: venue.id,
      perkLimitPerDay: 1,
      ...perk,
    });
    await addStaff(context, business.id, staff);
    if (!usedDaysAgo) continue;

    const then = daysAgo(usedDaysAgo);
    await redeem(then, await findOrCreateUser(context, staff), {
      token: issueCardToken(then, diner.id),
    });
  }
};
