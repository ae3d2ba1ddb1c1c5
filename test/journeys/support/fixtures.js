import { expect, test as base } from "@playwright/test";
import { IN_TOWN, startTownServer, storedOnboarding } from "./townServer.js";

// Chromium logs every refusal and every request made offline, which journeys cause on purpose.
const EXPECTED_LOG =
  /^Failed to load resource: (net::|the server responded with a status of (4|50[234]))/;

export const test = base.extend({
  /** `{settings, services, without}`: `without` names stand-ins to leave out. */
  serverOptions: [{}, { option: true }],
  isOnboarded: [true, { option: true }],
  ...IN_TOWN,

  server: async ({ serverOptions }, provide) => {
    const server = await startTownServer(serverOptions);
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  storageState: ({ server, isOnboarded }, provide) =>
    provide(storedOnboarding(server, isOnboarded)),

  failOnErrors: async ({ server }, provide) => {
    const errors = [];
    await provide((context) => {
      context.on("weberror", (failure) => errors.push(failure.error().stack));
      context.on("console", (message) => {
        if (message.type() === "error" && !EXPECTED_LOG.test(message.text()))
          errors.push(message.text());
      });
    });
    expect(errors, `console errors at ${server.url}`).toEqual([]);
  },
  context: async ({ context, failOnErrors }, provide) => {
    failOnErrors(context);
    await provide(context);
  },
  /** Opens a page on another device. */
  openDevice: async ({ browser, failOnErrors }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      failOnErrors(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
export { checkScreen } from "./checkScreen.js";
