import multipart from "@fastify/multipart";
import { GENERAL_LIMITS } from "@yearbook/common/limits/general";
import { Refusal } from "@yearbook/common/refusals/refusal";
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import type { Services } from "./controllers/call";
import type { Dependencies } from "./dependencies";
import { handleError, sendRefusal } from "./middleware/errors";
import { addHeaders } from "./middleware/headers";
import { serveRoute } from "./middleware/serveRoute";
import { migrate } from "./models/database/migrate";
import { FEATURES, ROUTES } from "./routes";
import { serveAppLinks } from "./routes/appLinks";
import { serveWebApp } from "./routes/webApp";

/** Many clients send a JSON content type on requests that have no body. */
function acceptJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, text, done) =>
    text ? parseJson(request, text as string, done) : done(null, undefined),
  );
}

/** Brings the database up to date and builds the app. Without `webRoot` it serves the API alone. */
export async function buildApp(dependencies: Dependencies, webRoot?: string) {
  const services: Services = { ...dependencies, hooks: FEATURES };
  const { database, settings, clock } = services;
  await migrate(database);
  for (const { onStart } of FEATURES) {
    if (onStart) await database.write((db) => onStart({ services, db, now: clock() }));
  }

  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    // Fastify's request lines hold URLs and network addresses.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: GENERAL_LIMITS.jsonBodyBytes,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: handleError,
  });
  acceptJson(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => sendRefusal(reply, new Refusal("not_found")));
  addHeaders(app, services);
  await app.register(multipart);
  for (const route of ROUTES) serveRoute(app, services, route, ROUTES);
  serveAppLinks(app, settings);
  if (webRoot) await app.register((scope) => serveWebApp(scope, services, webRoot));
  return { app, services };
}
