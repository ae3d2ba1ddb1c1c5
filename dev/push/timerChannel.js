import { API_BASE } from "@morselway/rules/links";
import { announceMembers } from "@morselway/rules/perks/alerts";
import { TOWN } from "../town/town.js";

const EVERY_MS = 20_000;

/** A PushChannel that announces the town's members one by one, as if each had just joined. */
export const createTimerChannel = (serverUrl, everyMs = EVERY_MS) => {
  const announced = new Set();

  const announceNext = async (listener) => {
    const { lat, lng } = TOWN.centre;
    const answer = await fetch(
      `${serverUrl}${API_BASE}/perks?lat=${lat}&lng=${lng}`,
    );
    const venue = (await answer.json()).venues.find(
      ({ id }) => !announced.has(id),
    );
    if (!venue) return;
    announced.add(venue.id);
    await listener(
      announceMembers([{ ...venue, venueId: venue.id, perkText: venue.perk }]),
    );
  };

  return {
    register: async () => "timer",
    onMessage: (listener) => {
      // While the server is away, the next tick tries again.
      const timer = setInterval(
        () => announceNext(listener).catch(() => {}),
        everyMs,
      );
      return () => clearInterval(timer);
    },
  };
};
