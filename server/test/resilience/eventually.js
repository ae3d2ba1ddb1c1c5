import { setTimeout } from "node:timers/promises";

const PATIENCE_MS = 120_000;

/** Calls `check` until it gives something truthy, and gives that. */
export const eventually = async (what, check) => {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const result = await check();
    if (result) return result;
    await setTimeout(50);
  }
  throw new Error(`Gave up waiting until ${what}.`);
};
