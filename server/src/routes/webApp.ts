import { readFile } from "node:fs/promises";
import { join } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { findInvitedClass } from "../controllers/accounts/invitations";
import type { Services } from "../controllers/call";
import { invitationPage } from "../data/pages/invitation";
import { preferredLanguage } from "../middleware/validation";

const PAGES = ["/", "/app", "/app/*"];
const NAMED_BY_CONTENT = "/assets/";

/** Serves the built web app, and its one HTML file at each of its pages. */
export async function serveWebApp(
  app: FastifyInstance,
  { database, settings }: Services,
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

  app.get<{ Params: { code: string } }>("/join/:code", async ({ params, headers }, reply) => {
    const invited = await findInvitedClass(database.read, params.code);
    // The app says what is wrong with the link.
    if (!invited) return reply.sendFile("index.html");
    const page = await readFile(join(root, "index.html"), "utf8");
    const language = preferredLanguage(headers["accept-language"]);
    return reply
      .type("text/html; charset=utf-8")
      .header("vary", "accept-language")
      .send(invitationPage(page, invited, { language, publicUrl: settings.publicUrl }));
  });
}
