import { signInPaths } from "@morselway/rules/accounts/signIn";
import { sharedPaths } from "@morselway/rules/links";
import * as z from "zod";

const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

export const appLinkSettings = {
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z0-9]{10}\.[\w.-]+$/,
      "must be the team id and the bundle id, such as ABCDE12345.com.morselway.app",
    )
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, "must be a package name, such as com.morselway.app")
    .default("com.morselway.app"),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) =>
      list
        .toUpperCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .refine(
      (list) => list.every((fingerprint) => FINGERPRINT.test(fingerprint)),
      "must be SHA-256 fingerprints (AB:CD:…), with commas between them",
    )
    .optional(),
};

const LINKED_PATHS = [
  ...Object.values(sharedPaths).map((pathTo) => pathTo("*")),
  signInPaths.mailedLink,
];

/** The files by which a phone learns that our links belong to the app. */
export const appLinkFiles = (site, { settings }) => {
  if (settings.IOS_APP_ID) {
    site.get("/.well-known/apple-app-site-association", async () => ({
      applinks: {
        details: [
          {
            appIDs: [settings.IOS_APP_ID],
            components: LINKED_PATHS.map((path) => ({ "/": path })),
          },
        ],
      },
    }));
  }
  if (settings.ANDROID_CERT_FINGERPRINTS) {
    site.get("/.well-known/assetlinks.json", async () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: settings.ANDROID_PACKAGE,
          sha256_cert_fingerprints: settings.ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
};
