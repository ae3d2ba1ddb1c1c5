import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startSession } from "@morselway/server/auth/sessions";
import { createServer } from "@morselway/server/createServer";
import { mergeFeatures } from "@morselway/server/features";
import { drainJobs } from "@morselway/server/jobs/runJobs";
import { openServices } from "@morselway/server/services";
import { readSettings } from "@morselway/server/settings";
import { createClient } from "./client.js";
import { createClock } from "./clock.js";
import { createTestDatabase } from "./database.js";

export const TEST_SETTINGS = {
  PORT: "0",
  PUBLIC_URL: "https://morselway.test",
  JWT_SECRET: "a-secret-that-only-the-tests-sign-with",
  SMTP_URL: "smtp://mail.morselway.test",
  MAIL_FROM: "Morselway <hello@morselway.test>",
  LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
};

const LONG_AGO = new Date("2020-01-01");

/**
 * The real server on a database of its own. Mail lands in `mails` unless there is an SMTP_URL.
 * With a DATABASE_URL in `settings` it joins that database, as a second process would.
 */
export const startTestServer = async ({
  settings: given = {},
  services,
  now,
  template,
  webBuild = null,
} = {}) => {
  const database = given.DATABASE_URL
    ? null
    : await createTestDatabase(template);
  const dataDir = await mkdtemp(join(tmpdir(), "morselway-"));
  const settings = readSettings({
    ...TEST_SETTINGS,
    DATABASE_URL: database?.address,
    DATA_DIR: dataDir,
    ...given,
  });
  const clock = createClock(now);
  const mails = [];
  const mailer = { send: async (mail) => void mails.push(mail) };
  const server = await createServer({
    settings,
    services: {
      ...openServices(settings),
      ...(!given.SMTP_URL && { mailer }),
      now: clock.now,
      ...services,
    },
    webBuild,
  });
  const { context, http } = server;
  const jobs = mergeFeatures((feature) => feature.jobs);

  const clientFor = async (user) => {
    const token = await startSession(context, user.id);
    return { ...createClient(http, token), user, token };
  };

  return {
    ...server,
    db: context.db,
    settings,
    clock,
    mails,
    guest: createClient(http),
    clientFor,
    /** A client for a new account. */
    signIn: async ({
      email = `${randomUUID()}@example.com`,
      displayName = "Ana",
      role = "diner",
      createdAt = LONG_AGO,
    } = {}) =>
      clientFor(
        await context.db.row(
          "insert into users (email, display_name, role, created_at) values ($1, $2, $3, $4) returning *",
          [email, displayName, role, createdAt],
        ),
      ),
    drainJobs: () => drainJobs(context, jobs),
    runScheduled: (name) => jobs[name].run(context, {}),
    close: async () => {
      await server.close();
      await Promise.all([database?.drop(), rm(dataDir, { recursive: true })]);
    },
  };
};
