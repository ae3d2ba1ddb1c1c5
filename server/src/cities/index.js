import { resolve } from "node:path";
import { typedText } from "@morselway/rules/input";
import { districtList, districtQuery } from "@morselway/rules/venues/schemas";
import * as z from "zod";
import { searchDistricts } from "./cityStore.js";
import { renewHours } from "./renewHours.js";

const COUNTRY_ADVICE =
  "--country takes a two-letter ISO code, such as DE or GB.";

const isCountry = (code) =>
  /^[A-Z]{2}$/.test(code) &&
  new Intl.Locale(`und-${code}`).region === code &&
  new Intl.DisplayNames("en", { type: "region" }).of(code) !== code;

export default {
  endpoints: (api, { db }) => {
    api.get(
      "/districts",
      {
        config: { access: "guest" },
        schema: {
          summary: "The cities and districts that we cover",
          querystring: districtQuery,
          response: { 200: districtList },
        },
      },
      async ({ query }) => ({ districts: await searchDistricts(db, query) }),
    );
  },
  jobs: { renewHours: { schedule: "23 * * * *", run: renewHours } },
  commands: {
    "import-city": {
      usage: "import-city FILE --name Aachen --country DE",
      positional: "file",
      options: { name: { type: "string" }, country: { type: "string" } },
      input: z.object({
        // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
        file: z
          .string("Name an .osm.pbf or .osm file.")
          .transform((file) => resolve(process.env.INIT_CWD ?? "", file)),
        name: typedText("--name", { min: 1, max: 60 }).regex(
          /[\p{L}\p{N}]/u,
          "--name needs a letter.",
        ),
        country: z
          .string(COUNTRY_ADVICE)
          .trim()
          .toUpperCase()
          .refine(isCountry, COUNTRY_ADVICE),
      }),
      run: async (...given) =>
        (await import("./importCity.js")).importCity(...given),
    },
  },
};
