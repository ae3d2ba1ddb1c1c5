import * as z from "zod";
import { queryNumber } from "../input.js";

export const MEMBERS_NAMED_IN_ALERT = 3;

export const alertSubscription = z.object({
  memberAlerts: z.boolean(),
  pushEndpoint: z.string().min(1).max(500).nullish(),
});

export const alertQuery = z.object({
  cursor: queryNumber(z.int().min(0).default(0)),
});

export const alertAnswer = z.object({
  alert: z
    .object({ title: z.string(), body: z.string(), venueId: z.string() })
    .nullable(),
  cursor: z.int(),
  memberAlerts: z.boolean(),
});

const withCity = ({ name, city }) => (city ? `${name} in ${city}` : name);

/** One alert for `count` new members, naming those given. It leads to the first. */
export const announceMembers = (members, count = members.length) => {
  const [first] = members;
  if (count === 1) {
    return {
      venueId: first.venueId,
      title: `New member: ${withCity(first)}`,
      body: `With your card: ${first.perkText}`,
    };
  }
  const named = members.map(withCity).join(", ");
  const unnamed = count - members.length;
  return {
    venueId: first.venueId,
    title: `${first.name} and ${count - 1} more have joined`,
    body: `New perks at ${named}${unnamed ? ` and ${unnamed} more` : ""}.`,
  };
};
