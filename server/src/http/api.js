import compress from "@fastify/compress";
import cors from "@fastify/cors";
import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { guardEndpoints } from "../auth/access.js";
import { listFeatures, mergeFeatures } from "../features.js";

const withAccess = (endpoint) => {
  const { schema, url } = jsonSchemaTransform(endpoint);
  const { access } = endpoint.route.config;
  const security = access === "guest" ? [] : [{ session: [] }];
  return { url, schema: { ...schema, security, "x-access": access } };
};

const forGuests = (summary) => ({
  config: { access: "guest" },
  schema: { summary },
});

export const serveApi = async (api, context) => {
  // Sessions travel in a header, never a cookie, so other origins gain nothing by calling.
  await api.register(cors, {
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: "*",
    maxAge: 7200,
  });
  await api.register(compress, {
    encodings: ["gzip"],
    globalDecompression: false,
    // A stream costs more than the compression of one page of venues.
    syncThreshold: 64 * 1024,
    zlibOptions: { level: 1 },
  });
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Morselway API", version: "1" },
      components: {
        securitySchemes: { session: { type: "http", scheme: "bearer" } },
      },
    },
    transform: withAccess,
  });
  api.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
  });
  guardEndpoints(api, context);

  api.get("/health", forGuests("200 when the database answers"), async () => {
    await context.db.run("select 1");
    return { status: "ok" };
  });
  api.get("/config", forGuests("What this server has set up"), async () =>
    mergeFeatures((feature) => feature.appConfig?.(context)),
  );
  api.get("/openapi.json", forGuests("This description"), async () =>
    api.swagger(),
  );

  for (const endpoints of listFeatures((feature) => feature.endpoints)) {
    await api.register(async (scope) => endpoints(scope, context));
  }
};
