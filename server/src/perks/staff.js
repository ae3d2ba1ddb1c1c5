import { findOrCreateUser } from "../accounts/users.js";
import { Refusal } from "../errors.js";
import { readBusiness } from "./businesses.js";

export const isStaffOf = async (db, userId, venueId) =>
  Boolean(
    await db.row(
      `select 1 from users join member_businesses business on business.id = users.staff_business_id
       where users.id = $1 and business.venue_id = $2`,
      [userId, venueId],
    ),
  );

/** Someone without an account yet finds the scanner at their first sign-in. An editor stays one. */
export const addStaff = async (context, businessId, email) => {
  const { id } = await readBusiness(context, businessId);
  const user = await findOrCreateUser(context, email);
  if (user.staffBusinessId && user.staffBusinessId !== id) {
    const { venue } = await readBusiness(context, user.staffBusinessId);
    throw new Refusal(
      409,
      "staff_elsewhere",
      `This person is staff at ${venue.name}. Remove them there first.`,
    );
  }
  await context.db.run(
    `update users set staff_business_id = $2, role = case role when 'diner' then 'staff' else role end
     where id = $1`,
    [user.id, id],
  );
  return readBusiness(context, id);
};

export const removeStaff = async (context, businessId, userId) => {
  await context.db.run(
    `update users set staff_business_id = null, role = case role when 'staff' then 'diner' else role end
     where id = $1 and staff_business_id = $2`,
    [userId, businessId],
  );
  return readBusiness(context, businessId);
};
