import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, utcDateOf } from "@morselway/rules/venues/clock";
import { fixedModel } from "../../../dev/assistant/fixedModel.js";
import { addVenue } from "../../../test/support/venues.js";
import { startWithProvider, streetOf } from "../places/support.js";
import { tablesHolding } from "./tablesHolding.js";

const HERE = { lat: 50.776431, lng: 6.086217 };
const TRACES = ["50.77643", "6.08621"];

test("a diner's position reaches no table, job or log", async (t) => {
  const { server, logs } = await startWithProvider(t, streetOf(2));
  server.context.model = fixedModel;
  for (const name of ["Lantern", "Copper Kettle"])
    await addVenue(server, { name, kind: "cafe" });
  const diner = await server.signIn();

  const { paths } = (await diner.get("/openapi.json")).body;
  const placed = Object.keys(paths)
    .filter(
      (path) =>
        paths[path].get?.["x-access"] === "guest" &&
        paths[path].get.parameters?.some(({ name }) => name === "lat"),
    )
    .map((path) => path.replace("/api/v1", ""));
  assert.ok(placed.includes("/venues"));
  const answers = await Promise.all([
    ...placed.map((path) => diner.get(path, HERE)),
    diner.post("/assistant/questions", { ...HERE, text: "Coffee?" }),
    diner.post("/plans", {
      ...HERE,
      theme: "cafe_crawl",
      date: addDays(utcDateOf(server.clock.now()), 1),
      startTime: "10:00",
      mode: "walk",
    }),
  ]);
  assert.deepEqual(
    answers.filter(({ status }) => status !== 200),
    [],
  );

  assert.deepEqual(await tablesHolding(server.db, TRACES), []);
  await server.drainJobs();
  assert.deepEqual(await tablesHolding(server.db, TRACES), []);
  assert.ok(logs.length >= answers.length);
  for (const trace of [...TRACES, diner.user.email])
    assert.ok(!logs.join().includes(trace), trace);
});
