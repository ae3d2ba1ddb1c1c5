import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { API_BASE } from "@morselway/rules/links";
import { fixedModel } from "../../../dev/assistant/fixedModel.js";
import { addMember, showCard } from "../../../test/support/perks.js";
import {
  addReview,
  blankPhoto,
  multipart,
} from "../../../test/support/reviews.js";
import { addRoute, addVenuesAlong } from "../../../test/support/routes.js";
import { startTestServer } from "../../../test/support/server.js";
import { CENTRE } from "../../../test/support/venues.js";
import { addStaff } from "../../src/perks/staff.js";
import {
  BAD_BODIES,
  BAD_CURSORS,
  BAD_TEXTS,
  BAD_VALUES,
  withOneReplaced,
} from "./badValues.js";
import { exampleFor } from "./exampleFor.js";

const server = await startTestServer({ services: { model: fixedModel } });
after(server.close);

const business = await addMember(server);
const { paths } = (await server.guest.get("/openapi.json")).body;

/** Someone who may call every endpoint, and things of theirs to call them about. */
const prepareCaller = async (path) => {
  const caller = await server.signIn({ role: "editor" });
  await addStaff(server.context, business.id, caller.user.email);
  const venues = await addVenuesAlong(server, [0, 200, 400, 600]);
  const route = await addRoute(caller, venues, { visibility: "community" });
  const review = await addReview(server, venues[0], {
    author: caller,
    status: "rejected",
  });
  const { token } = await showCard(caller);
  const subjects = {
    venues: venues[0],
    routes: route,
    reviews: review,
    "member-businesses": business,
  };
  let turn = 0;
  const known = {
    id: () => subjects[/([\w-]+)\/\{id\}/.exec(path)?.[1]]?.id ?? randomUUID(),
    venueId: () => venues[turn++ % venues.length].id,
    slug: () => route.shareSlug,
    email: () => `${randomUUID()}@example.com`,
    token: () => token,
    lat: () => CENTRE.lat,
    lng: () => CENTRE.lng,
    cursor: () => "",
  };
  return { caller, known };
};

const badRequestsFor = ({ parameters = [], requestBody }, known) => {
  const examplesIn = (place) =>
    Object.fromEntries(
      parameters
        .filter((parameter) => parameter.in === place)
        .map(({ name, schema }) => [
          name,
          String(exampleFor(schema, known, name)),
        ]),
    );
  const json = requestBody?.content["application/json"];
  const good = {
    params: examplesIn("path"),
    query: examplesIn("query"),
    payload: json && exampleFor(json.schema, known),
  };
  return [
    ...withOneReplaced(good.params, BAD_TEXTS).map((params) => ({ params })),
    ...withOneReplaced(good.query, BAD_TEXTS).map((query) => ({ query })),
    ...("cursor" in good.query ? BAD_CURSORS : []).map((cursor) => ({
      query: { ...good.query, cursor },
    })),
    ...withOneReplaced(good.payload, BAD_VALUES).map((payload) => ({
      payload,
    })),
    ...(requestBody ? BAD_BODIES : []).map(([type, payload]) => ({
      payload,
      headers: { "content-type": type },
    })),
  ].map((change) => ({ ...good, ...change }));
};

const assertHandled = ({ status, body }, request) => {
  const about = JSON.stringify(request).slice(0, 600);
  assert.notEqual(status, 500, about);
  if (status < 400 || Buffer.isBuffer(body)) return;
  assert.deepEqual(Object.keys(body), ["code", "message"], about);
  assert.doesNotMatch(body.message, /node_modules|\.js:\d/, about);
};

for (const [fullPath, operations] of Object.entries(paths)) {
  const path = fullPath.replace(API_BASE, "");
  for (const [method, operation] of Object.entries(operations)) {
    test(`bad input to ${method.toUpperCase()} ${path} never gives a 500`, async () => {
      const { caller, known } = await prepareCaller(path);
      for (const request of badRequestsFor(operation, known)) {
        const { params, ...options } = request;
        const url = path.replace(/\{(\w+)\}/g, (_, name) =>
          encodeURIComponent(params[name]),
        );
        const answer = await caller.call(method.toUpperCase(), url, options);
        assertHandled(answer, request);
        if (answer.status === 429)
          await server.db.run("delete from rate_counters");
      }
      const headers = { authorization: "Bearer a.b.c" };
      assert.equal(
        (await caller.call(method.toUpperCase(), path, { headers })).status,
        401,
      );
    });
  }
}

test("broken images are refused", async () => {
  const { caller, known } = await prepareCaller("");
  const photo = await blankPhoto(400).toBuffer();
  const broken = [
    photo.subarray(0, 3),
    photo.subarray(0, 120),
    Buffer.from(photo).fill(0, 20),
    Buffer.from("<svg/>"),
    Buffer.alloc(0),
  ];
  for (const receipt of broken) {
    const answer = await caller.post(
      "/reviews",
      multipart({
        venueId: known.venueId(),
        food: 5,
        service: 5,
        value: 5,
        receipt,
      }),
    );
    assert.match(answer.body.code, /^receipt_|^invalid_request$/);
  }
});

test("pages answer bad addresses without a 500, under a policy that allows no script", async () => {
  for (const start of ["/venue/", "/route/", "/sign-in?link="]) {
    for (const text of BAD_TEXTS) {
      const { statusCode, headers } = await server.http.inject(
        start + encodeURIComponent(text),
      );
      assert.ok(statusCode < 500, start + text);
      if (!headers["content-type"].includes("html")) continue;
      assert.match(headers["content-security-policy"], /default-src 'none'/);
      assert.doesNotMatch(
        headers["content-security-policy"],
        /script-src|unsafe/,
      );
    }
  }
});
