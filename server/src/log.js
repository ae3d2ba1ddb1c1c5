import pino from "pino";

export const createLog = (level, destination) =>
  pino(
    {
      level,
      serializers: {
        // URLs hold positions and codes, and a database error's detail holds the row.
        req: (request) => ({
          method: request.method,
          route: request.routeOptions?.url,
        }),
        err: ({ name, code, stack }) => ({ name, code, stack }),
      },
    },
    destination,
  );
