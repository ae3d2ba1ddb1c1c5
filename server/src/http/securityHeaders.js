import helmet from "@fastify/helmet";

const originsOf = (...urls) =>
  urls.filter(Boolean).map((url) => new URL(url).origin);

export const addSecurityHeaders = (http, { mapTiles, settings }) =>
  http.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        connectSrc: ["'self'", "blob:"],
        fontSrc: ["'self'"],
        imgSrc: [
          "'self'",
          "data:",
          "blob:",
          ...originsOf(mapTiles?.light, mapTiles?.logoUrl),
        ],
        // The QR reader is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
    // A sign-in popup must reach its opener after visiting Apple or Google.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: "cross-origin" },
    strictTransportSecurity: settings.PUBLIC_URL.startsWith("https:"),
  });
