import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import {
  completion,
  startModelServer,
} from "../../../test/support/modelServer.js";
import {
  startTestServer,
  TEST_SETTINGS,
} from "../../../test/support/server.js";
import { addVenue } from "../../../test/support/venues.js";
import { openServices } from "../../src/services.js";
import { readSettings } from "../../src/settings.js";

const EXACT = { lat: 50.775312, lng: 6.083887 };
const GOOD = {
  text: "Try this.",
  suggestions: [{ id: "casa", reason: "Vegan tacos." }],
};

let model;
let server;
before(async () => {
  model = await startModelServer();
  server = await startTestServer({
    settings: { ...model.settings, MODEL_KEY: "the-key" },
  });
  await addVenue(server, {
    id: "casa",
    lat: 50.776,
    lng: 6.084,
    cuisine: ["mexican"],
    onlyDiet: "vegan",
    priceLevel: 2,
    taxNumber: "DE123456789",
  });
});
after(async () => {
  model.close();
  await server.close();
});

const ask = (diner, text = "Tacos?") =>
  diner.post("/assistant/questions", { text, ...EXACT });

test("the model gets the question, preferences, a rounded position and the candidates, and nothing else", async () => {
  const diner = await server.signIn();
  await diner.put("/preferences", {
    tags: ["vegan"],
    cuisines: ["thai"],
    budget: 2,
  });
  model.answerWith(() => completion(GOOD));
  await ask(diner, "An earlier question");
  await ask(diner);

  const [earlier, { method, url, headers, body }] = model.requests.slice(-2);
  const [instructions, { content }] = body.messages;
  const closed = (properties) => ({
    type: "object",
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  });
  assert.equal(`${method} ${url}`, "POST /v1/chat/completions");
  assert.equal(headers.authorization, "Bearer the-key");
  assert.deepEqual(
    Object.keys(headers).filter(
      (name) =>
        !/^(accept|connection|content-|host|sec-fetch|user-agent)/.test(name),
    ),
    ["authorization"],
  );
  assert.deepEqual(body, {
    model: "small-model",
    max_tokens: 1024,
    messages: [
      { role: "system", content: earlier.body.messages[0].content },
      { role: "user", content },
    ],
    response_format: {
      type: "json_schema",
      json_schema: {
        name: "reply",
        schema: closed({
          text: { type: "string" },
          suggestions: {
            type: "array",
            maxItems: 5,
            items: closed({
              id: { type: "string", enum: ["casa"] },
              reason: { type: "string" },
            }),
          },
        }),
      },
    },
  });
  assert.doesNotMatch(instructions.content, /Ana\b|@|\d\.\d/);
  assert.deepEqual(JSON.parse(content), {
    question: "Tacos?",
    preferences: { tags: ["vegan"], cuisines: ["thai"], budget: 2 },
    position: { lat: 50.775, lng: 6.084 },
    candidates: [
      {
        id: "casa",
        name: "Casa Verde",
        kind: "Restaurant",
        cuisine: "Mexican",
        features: "Fully vegetarian, Fully vegan",
        priceLevel: 2,
        hours: "Hours unknown",
        meters: 111,
      },
    ],
  });
});

test("an id outside the candidates goes, with its reason and any praise for it", async () => {
  await addVenue(server, { id: "far", name: "Far Kitchen", lat: 40 });
  const diner = await server.signIn();
  model.answerWith(() =>
    completion({
      text: "Ghost Kitchen is the best.",
      suggestions: [
        { id: "ghost", reason: "Ghost stew." },
        { id: "far", reason: "Far off." },
        ...GOOD.suggestions,
        { id: "casa", reason: "Again." },
      ],
    }),
  );
  const { body } = await ask(diner);
  assert.deepEqual(
    body.venues.map(({ id, reason }) => ({ id, reason })),
    GOOD.suggestions,
  );
  assert.doesNotMatch(
    JSON.stringify((await diner.get("/assistant/messages")).body),
    /ghost|far\b/i,
  );
});

test("thinking, code fences and control characters are taken off a reply", async () => {
  const reply = JSON.stringify({ ...GOOD, text: "Try\u0000 this." });
  model.answerWith(() =>
    completion(`<think>{"hm": 1}</think>\n\`\`\`json\n${reply}\n\`\`\``),
  );
  const { body } = await ask(await server.signIn());
  assert.deepEqual([body.text, body.venueIds], ["Try this.", ["casa"]]);
});

const FAILURES = {
  "a cut-off reply": completion(GOOD, "length"),
  "prose in place of JSON": completion("Go to Casa Verde!"),
  "JSON of another shape": completion({ suggestions: "casa" }),
  "an answer without choices": { body: '{"choices":[]}' },
  "a web page": { body: "<html>" },
  "a model that is still loading": {
    status: 503,
    body: '{"error":{"code":503,"message":"Loading model"}}',
  },
  "a refused key": { status: 401, body: "{}" },
};

for (const [name, answer] of Object.entries(FAILURES)) {
  test(`${name} gives a kind error and leaves the chat as it was`, async () => {
    const diner = await server.signIn();
    model.answerWith(() => answer);
    const { status, body } = await ask(diner);
    assert.equal(status, 503);
    assert.match(body.message, /^The assistant couldn't answer just now/);
    assert.deepEqual(
      (await diner.get("/assistant/messages")).body.messages,
      [],
    );
  });
}

test("a reply that never ends is given up on", async (t) => {
  const impatient = await startTestServer({
    settings: {
      ...model.settings,
      MODEL_TIMEOUT_SECONDS: "0.5",
      DATABASE_URL: server.settings.DATABASE_URL,
    },
  });
  t.after(impatient.close);
  model.answerWith(() => ({ body: '{"choices":', hang: true }));
  const { body } = await ask(await impatient.signIn());
  assert.match(body.message, /took too long/);
});

test("the address may be given in any usual form, and needs a model's name", () => {
  const read = (MODEL_URL) =>
    readSettings({
      ...TEST_SETTINGS,
      DATABASE_URL: "postgresql:///x",
      MODEL_URL,
    });
  for (const path of ["", "/", "/v1", "/v1/", "/v1/chat/completions"]) {
    assert.equal(
      read(`http://model.test${path}`).MODEL_URL,
      "http://model.test/v1",
    );
  }
  assert.throws(() => openServices(read("http://model.test")), /MODEL_NAME/);
});
