import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { parse } from "node:querystring";
import { requestCode } from "@yearbook/common/endpoints/accounts";
import type { OutputOf } from "@yearbook/common/endpoints/endpoint";
import type { Refusal } from "@yearbook/common/refusals/refusal";
import { MINUTE } from "@yearbook/common/rules/durations";
import { invitationPath } from "@yearbook/common/rules/links";
import { invitationSchema } from "@yearbook/common/schemas/accounts";
import type { InvitationPageData } from "@yearbook/common/schemas/invitationPage";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";
import { findInvitedClass } from "../controllers/accounts/invitations";
import type { Services } from "../controllers/call";
import { invitationPage } from "../data/pages/invitation";
import { preferredLanguage } from "../middleware/validation";

type Visit = FastifyRequest<{ Params: { code: string } }>;

const formSchema = z.object({ email: z.string() });

/** The web app's page at an invitation's link. Its form works before the app has loaded. */
export function serveInvitationPage(app: FastifyInstance, services: Services, root: string) {
  const { database, settings, clock } = services;

  async function answerForm(visit: Visit): Promise<InvitationPageData["posted"]> {
    const { "sec-fetch-site": site = "same-origin", "accept-language": languages } = visit.headers;
    const form = formSchema.safeParse(visit.body);
    // Another site's post would start a sign-in that the visitor never asked for.
    if (!form.success || site !== "same-origin") return undefined;
    const { email } = form.data;
    // Through the API's route, with its checks and limits.
    const reply = await app.inject({
      method: requestCode.method,
      url: requestCode.path,
      remoteAddress: visit.ip,
      headers: { "accept-language": preferredLanguage(languages) },
      payload: { email, inviteCode: visit.params.code },
    });
    const status = reply.statusCode;
    if (status >= 400) return { email, refusal: { ...reply.json<Refusal>(), status } };
    const { validForMinutes } = reply.json<OutputOf<typeof requestCode>>();
    return { email, validUntil: Date.parse(clock()) + validForMinutes * MINUTE };
  }

  app.addContentTypeParser<string>(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    (_request, text, done) => done(null, parse(text)),
  );
  app.route({
    method: ["GET", "POST"],
    url: invitationPath(":code"),
    async handler(visit: Visit, reply) {
      const found = await findInvitedClass(database.read, visit.params.code);
      const page = await readFile(join(root, "index.html"), "utf8");
      reply.type("text/html; charset=utf-8").header("vary", "accept-language");
      // The app says what is wrong with the link.
      if (!found) return page;
      const data = { invited: invitationSchema.parse(found), posted: await answerForm(visit) };
      const language = preferredLanguage(visit.headers["accept-language"]);
      return invitationPage(page, data, { language, publicUrl: settings.publicUrl });
    },
  });
}
