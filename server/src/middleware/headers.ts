import type { FastifyInstance } from "fastify";
import helmet from "helmet";
import type { Services } from "../controllers/call";

export function addHeaders(app: FastifyInstance, { settings, clock }: Services) {
  const secure = helmet({
    strictTransportSecurity: settings.publicUrl.startsWith("https:"),
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:"],
        connectSrc: ["'self'", "blob:", "data:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook("onRequest", (request, reply, done) => {
    // The app's countdown follows this, not the phone's clock.
    reply.header("server-time", clock()).header("cache-control", "no-store");
    secure(request.raw, reply.raw, () => done());
  });
}
