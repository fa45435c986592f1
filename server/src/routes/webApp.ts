import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import type { Services } from "../controllers/call";
import { serveInvitationPage } from "./invitationPage";

const PAGES = ["/", "/app", "/app/*"];
const NAMED_BY_CONTENT = "/assets/";

/** Serves the built web app, and its one HTML file at each of its pages. */
export async function serveWebApp(
  app: FastifyInstance,
  services: Services,
  root: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    index: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: "ignore",
  });
  app.addHook("onSend", (request, reply, payload, done) => {
    const unchanging = reply.statusCode < 400 && request.url.startsWith(NAMED_BY_CONTENT);
    reply.header("cache-control", unchanging ? "public, max-age=31536000, immutable" : "no-cache");
    done(null, payload);
  });
  for (const page of PAGES) app.get(page, (_request, reply) => reply.sendFile("index.html"));
  serveInvitationPage(app, services, root);
}
