import closeWithGrace from "close-with-grace";
import dotenv from "dotenv";
import { SetupError } from "./errors.js";

const DRAIN_MS = 25_000;

/** Runs an entry point with the environment and `.env`. A set-up mistake prints no stack. */
export const runProgram = async (main) => {
  dotenv.config({ quiet: true });
  try {
    await main(process.env);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
};

export const stopOnSignal = (stop) =>
  closeWithGrace({ delay: DRAIN_MS }, async ({ err }) => {
    if (err) console.error(err);
    await stop();
  });
