import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { wallClock } from "@morselway/rules/venues/clock";
import { drawReceipt } from "../../../dev/receipts/drawReceipt.js";
import {
  addMember,
  showCard,
  signInAsStaff,
} from "../../../test/support/perks.js";
import { multipart } from "../../../test/support/reviews.js";
import { addVenuesAlong, routeThrough } from "../../../test/support/routes.js";
import { startTestServer } from "../../../test/support/server.js";
import { CENTRE } from "../../../test/support/venues.js";
import { eventually } from "./eventually.js";
import { APPLICATION_NAME, startProcess } from "./productionProcess.js";

const MAX_VISITS = 400;

const server = await startTestServer();
const processes = await Promise.all([
  startProcess(server),
  startProcess(server),
]);
after(async () => {
  await Promise.all(processes.map(({ stop }) => stop()));
  await server.close();
});

const stops = await addVenuesAlong(server, [100, 600]);
const business = await addMember(server, { perkLimitPerDay: 5 });
const staff = await signInAsStaff(server, business);

let turn = 0;
/** Repeats a request, as the app does, until a server acknowledges it. */
const send = async ({ token }, method, path, body) => {
  const answer = await eventually(`${method} ${path} is answered`, async () => {
    const tried = await processes[turn++ % 2]
      .call(method, path, { token, body })
      .catch(() => null);
    return tried?.status !== 503 && tried;
  });
  assert.ok(
    answer.status < 300,
    `${method} ${path}: ${JSON.stringify(answer)}`,
  );
  return answer.body;
};

const visit = async () => {
  const diner = await server.signIn();
  await send(diner, "GET", `/venues?${new URLSearchParams(CENTRE)}`);
  await send(diner, "PUT", `/favourites/${stops[0].id}`);
  await send(diner, "PUT", `/routes/${randomUUID()}`, routeThrough(stops));
  await send(staff, "POST", "/redemptions", {
    ...(await showCard(diner)),
    scanId: randomUUID(),
  });
};

const sendReview = async () => {
  const { venue } = business;
  const receipt = await drawReceipt({
    venue,
    date: wallClock(venue, new Date()).date,
  });
  await send(
    await server.signIn(),
    "POST",
    "/reviews",
    multipart({ venueId: venue.id, food: 5, service: 4, value: 3, receipt }),
  );
};

const findReceiptWorker = () =>
  eventually("a receipt is being read", () =>
    processes
      .map(({ pid }, owner) => ({
        owner,
        pid: Number(spawnSync("pgrep", ["-P", pid]).stdout),
      }))
      .find(({ pid }) => pid),
  );

const countOf = async (rows) =>
  (await server.db.row(`select count(*) from ${rows}`)).count;

test("under load, a killed server, a killed receipt worker and cut connections lose and double nothing", async () => {
  let visits = 0;
  let isCalm = false;
  const keepVisiting = async () => {
    while (!isCalm && visits < MAX_VISITS) {
      visits += 1;
      await Promise.all([visit(), setTimeout(500)]);
    }
  };
  const breakThings = async () => {
    await sendReview();
    const { owner } = await findReceiptWorker();
    await processes[owner].stop();
    processes[owner] = await startProcess(server);

    await sendReview();
    process.kill((await findReceiptWorker()).pid, "SIGKILL");

    for (let cuts = 0; cuts < 5; cuts += 1) {
      await visit();
      visits += 1;
      const cut = await server.db.run(
        "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1",
        [APPLICATION_NAME],
      );
      assert.ok(cut > 0);
    }
  };
  await Promise.all([
    breakThings().finally(() => (isCalm = true)),
    ...Array.from({ length: 6 }, keepVisiting),
  ]);

  // The sweep for abandoned receipts runs every minute. This spares the test its wait.
  server.clock.advance({ minutes: 10 });
  await server.runScheduled("sweepUnreadReceipts");
  server.clock.set(new Date());
  await eventually(
    "both reviews are verified",
    async () => (await countOf("reviews where status = 'verified'")) === 2,
  );

  for (const table of ["favourites", "routes", "redemptions"])
    assert.equal(await countOf(table), visits, table);
  assert.equal(
    (await send(staff, "GET", `/venues/${business.venue.id}`)).verifiedCount,
    2,
  );
  for (const { isHealthy } of processes) assert.ok(await isHealthy());
});

test("SIGTERM lets a request in progress finish, and takes no new one", async () => {
  const [{ call, isHealthy, stop }] = processes;
  const { token } = await server.signIn();
  let answer;
  let exitCode;
  await server.db.transaction(async (tx) => {
    await tx.run("lock table favourites");
    answer = call("PUT", `/favourites/${stops[1].id}`, { token });
    await eventually("the request waits", () =>
      countOf(
        "pg_locks where relation = 'favourites'::regclass and not granted",
      ),
    );
    exitCode = stop("SIGTERM");
    await eventually(
      "new requests are refused",
      async () => !(await isHealthy()),
    );
  });

  assert.ok((await answer).status < 300);
  assert.equal(await exitCode, 0);
});
