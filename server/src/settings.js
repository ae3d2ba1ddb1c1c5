import * as z from "zod";
import { SetupError } from "./errors.js";
import { mergeFeatures } from "./features.js";
import { httpAddress } from "./http/httpAddress.js";

// An address may leave its host out, to go by a socket.
const isReadableAddress = (address) =>
  URL.canParse(address.replace("@/", "@socket/"));

const everyProgram = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, {
      error: "must start with postgresql://",
      abort: true,
    })
    .refine(
      isReadableAddress,
      "must have its password percent-encoded: # as %23, / as %2F, ? as %3F",
    ),
  DATA_DIR: z.string().default("data"),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info", "debug"])
    .default("info"),
};

const serverOnly = {
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce
    .number("must be a port number")
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  PUBLIC_URL: httpAddress.transform((address) => new URL(address).origin),
  JWT_SECRET: z
    .string()
    .min(32, "must be at least 32 characters: try `openssl rand -hex 32`"),
  TRUSTED_PROXIES: z.string().optional(),
};

const read = (shape, environment) => {
  const given = Object.fromEntries(
    Object.keys(shape).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  const { data, error } = z.object(shape).safeParse(given);
  if (data) return data;

  const problems = error.issues.map(({ path: [name], message }) =>
    given[name] === undefined
      ? `  ${name} is missing`
      : `  ${name}: ${message}`,
  );
  throw new SetupError(
    ["Check these settings, in the environment or .env:", ...problems].join(
      "\n",
    ),
  );
};

export const readSettings = (environment) =>
  read(
    {
      ...everyProgram,
      ...serverOnly,
      ...mergeFeatures((feature) => feature.settings),
    },
    environment,
  );

/** Admin commands send no mail and sign nothing, so they need no secrets. */
export const readAdminSettings = (environment) =>
  read(everyProgram, environment);
