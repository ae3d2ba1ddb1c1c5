import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  startTestServer,
  TEST_SETTINGS,
} from "../../../test/support/server.js";
import { readSettings } from "../../src/settings.js";

const fingerprint = (byte) => Array(32).fill(byte).join(":");

const server = await startTestServer({
  settings: {
    IOS_APP_ID: "ABCDE12345.com.morselway.app",
    ANDROID_CERT_FINGERPRINTS: `${fingerprint("ab")}, ${fingerprint("0F")}`,
  },
});
after(server.close);

const wellKnown = async (name) => {
  const answer = await server.http.inject(`/.well-known/${name}`);
  assert.match(answer.headers["content-type"], /^application\/json/);
  return answer.json();
};

test("iOS learns which links open the app", async () => {
  assert.deepEqual(
    (await wellKnown("apple-app-site-association")).applinks.details,
    [
      {
        appIDs: ["ABCDE12345.com.morselway.app"],
        components: [
          { "/": "/venue/*" },
          { "/": "/route/*" },
          { "/": "/sign-in" },
        ],
      },
    ],
  );
});

test("Android learns the package and each of its certificates", async () => {
  const [{ target }] = await wellKnown("assetlinks.json");
  assert.deepEqual(target, {
    namespace: "android_app",
    package_name: "com.morselway.app",
    sha256_cert_fingerprints: [fingerprint("AB"), fingerprint("0F")],
  });
});

test("a bundle id without its team, or a short fingerprint, stops the start", () => {
  assert.throws(
    () =>
      readSettings({
        ...TEST_SETTINGS,
        IOS_APP_ID: "com.morselway.app",
        ANDROID_CERT_FINGERPRINTS: "AB:CD",
      }),
    /IOS_APP_ID: must be the team id.*ANDROID_CERT_FINGERPRINTS: must be SHA-256/s,
  );
});
