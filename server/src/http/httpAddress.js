import * as z from "zod";

/** The rule for a setting that names a site or a service. */
export const httpAddress = z.url({
  protocol: /^https?$/,
  error: "must be an http(s) address",
});
