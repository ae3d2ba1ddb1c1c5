import { randomUUID } from "node:crypto";
import { publicName } from "@morselway/rules/accounts/user";
import { isCardExpired } from "@morselway/rules/perks/card";
import { wallClock } from "@morselway/rules/venues/clock";
import { lockUser } from "../accounts/users.js";
import { readBusiness } from "./businesses.js";
import { readCardToken } from "./cardToken.js";
import {
  codeExpired,
  codeUsed,
  limitReached,
  notOurCode,
  perkPaused,
} from "./refusals.js";

const readScan = async (context, staff, token) => {
  const card = readCardToken(context, token);
  if (!card) throw notOurCode();
  const business = await readBusiness(context, staff.staffBusinessId);
  const at = context.now();
  return { card, business, at, day: wallClock(business.venue, at).date };
};

const findSpending = (db, card) =>
  db.row("select * from redemptions where token_signature = $1", [
    card.signature,
  ]);

const checkEligible = async (db, { card, business, at, day }) => {
  const member = await db.row(
    `select display_name, (
       select count(*) from redemptions where user_id = $1 and business_id = $2 and venue_day = $3
     ) as used_today from users where id = $1`,
    [card.userId, business.id, day],
  );
  if (!member) throw notOurCode();
  if (!business.active) throw perkPaused();
  if (isCardExpired(at - card.issuedAt)) throw codeExpired();

  const displayName = publicName(member.displayName);
  if (member.usedToday >= business.perkLimitPerDay)
    throw limitReached(displayName, business.perkLimitPerDay);
  return { displayName, usedToday: member.usedToday };
};

/** Who this is and what they may have. It spends nothing. */
export const previewRedemption = async (context, staff, { token }) => {
  const scan = await readScan(context, staff, token);
  if (await findSpending(context.db, scan.card)) throw codeUsed();
  const member = await checkEligible(context.db, scan);
  const { perkText, perkLimitPerDay } = scan.business;
  return { ...member, perkText, perkLimitPerDay, scanId: randomUUID() };
};

/** Spends the token. The same confirmation sent again, however late, gives the same redemption. */
export const redeem = async (context, staff, { token, scanId = null }) => {
  const scan = await readScan(context, staff, token);
  const { card, business, day, at } = scan;

  return context.db.transaction(async (tx) => {
    // Each of one member's confirmations must see those before it.
    await lockUser(tx, card.userId);
    const earlier = await findSpending(tx, card);
    if (earlier?.staffId === staff.id && earlier.scanId === scanId)
      return earlier;
    if (earlier) throw codeUsed();

    await checkEligible(tx, scan);
    return tx.row(
      `insert into redemptions
         (user_id, token_signature, business_id, perk_text, staff_id, scan_id, venue_day, at)
       values ($1, $2, $3, $4, $5, $6, $7, $8) returning *`,
      [
        card.userId,
        card.signature,
        business.id,
        business.perkText,
        staff.id,
        scanId,
        day,
        at,
      ],
    );
  });
};
