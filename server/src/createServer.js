import { API_BASE } from "@morselway/rules/links";
import Fastify, { LogController } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { openContext } from "./context.js";
import { listFeatures, mergeFeatures } from "./features.js";
import { answerError } from "./http/answerError.js";
import { serveApi } from "./http/api.js";
import { drainOnClose } from "./http/drain.js";
import { addSecurityHeaders } from "./http/securityHeaders.js";
import { serveWebBuild } from "./http/webBuild.js";
import { writeAnswers } from "./http/writeAnswers.js";
import { startJobs } from "./jobs/runJobs.js";

const MAX_JSON_BYTES = 64 * 1024;

const logAnswer = async (req, reply) =>
  req.log.info(
    { req, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
    "Answered",
  );

/** Migrates the database and builds the server around the services it is handed. */
export const createServer = async ({ settings, services, webBuild }) => {
  const context = await openContext({ settings, services });
  const http = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 120_000,
    trustProxy: settings.TRUSTED_PROXIES,
    routerOptions: { maxParamLength: 400 },
    frameworkErrors: answerError,
  });
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(writeAnswers);
  http.setErrorHandler(answerError);
  http.addHook("onResponse", logAnswer);
  drainOnClose(http);

  await addSecurityHeaders(http, context);
  await http.register(async (api) => serveApi(api, context), {
    prefix: API_BASE,
  });
  for (const pages of listFeatures((feature) => feature.pages)) {
    await http.register(async (site) => pages(site, context));
  }
  await serveWebBuild(http, webBuild);

  let stopJobs;
  return {
    http,
    context,
    listen: () => http.listen({ host: settings.HOST, port: settings.PORT }),
    startJobs: async () => {
      stopJobs = await startJobs(
        context,
        mergeFeatures((feature) => feature.jobs),
      );
    },
    close: async () => {
      await Promise.all([http.close(), stopJobs?.()]);
      await context.close();
    },
  };
};
