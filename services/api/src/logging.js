/**
 * Returns Fastify's logger options. The serializers are allowlists, because a query string or a
 * PostgreSQL error's `detail` can hold a phone number or an email address.
 */
export function buildLoggerOptions({ logLevel, logStream }) {
  return {
    level: logLevel,
    stream: logStream,
    serializers: {
      req: request => ({ method: request.method, route: request.routeOptions.url }),
      err: error => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack,
      }),
    },
  };
}
