import { fillPath } from "@yearbook/common/endpoints/endpoint";
import * as api from "@yearbook/common/endpoints/exports";
import { EXPORT_LIMITS } from "@yearbook/common/limits/exports";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { sumOf } from "@yearbook/common/rules/arrays";
import { later } from "@yearbook/common/rules/durations";
import type { Language } from "@yearbook/common/schemas/basics";
import { digest, randomToken } from "../../adapters/secrets";
import * as links from "../../models/exports/downloadLinks";
import { membershipOf } from "../../models/members";
import { sessionById } from "../../models/sessions";
import { deleteExpired } from "../../models/steps";
import type { Context, MemberContext, SlowController } from "../call";
import { roundMeant } from "../clothing/roundMeant";
import { exportBundle, uploadsOf, yearbookFileName } from "./bundle";
import { closedRound } from "./lists";

interface LinkCall extends MemberContext {
  language: Language;
  write(work: (call: Context) => Promise<unknown>): Promise<unknown>;
}

const KINDS_WITH_UPLOADS = ["profiles", "texts", "albums"];

/** Gives the link's path. */
export async function offerLink(
  call: LinkCall,
  roundId: string,
  kinds: links.BundleKind[],
): Promise<string> {
  const { classId, sessionId, language } = call;
  const secret = randomToken(32);
  await call.write(({ db, now }) => {
    const expiresAt = later(now, EXPORT_LIMITS.linkSeconds * 1000);
    const link = { id: digest(secret), classId, roundId, sessionId, kinds, language, expiresAt };
    return links.insertDownloadLink(db, link);
  });
  return fillPath(api.followDownloadLink.path, { secret });
}

/** Refuses whatever the download would, because a browser shows no reason for a failed one. */
export const createExportLink: SlowController<typeof api.createExportLink> = async (call) => {
  const { id: roundId } = await roundMeant(call);
  const kinds = [...new Set(call.body.kinds)];
  if (kinds.includes("orders")) await closedRound({ ...call, roundId });
  const withUploads = kinds.filter((kind) => KINDS_WITH_UPLOADS.includes(kind));
  const uploads = await uploadsOf(call, withUploads);
  return {
    path: await offerLink(call, roundId, kinds),
    fileName: await yearbookFileName(call),
    approximateBytes: sumOf(uploads, ({ content }) =>
      Buffer.isBuffer(content) ? content.length : content.bytes,
    ),
  };
};

export const followDownloadLink: SlowController<typeof api.followDownloadLink> = async (call) => {
  const { services } = call;
  const id = digest(call.params.secret);
  // Anyone may call this, so a wrong link must not cost a transaction.
  const exists = await links.downloadLinkExists(call.db, id);
  const link = exists && (await call.write(({ db }) => links.takeDownloadLink(db, id)));
  if (!link || link.expiresAt <= call.now) throw new Refusal("download_link_spent");

  const { classId, roundId, language } = link;
  return exportBundle(classId, link.kinds, async () => {
    const { db } = call;
    const [session] = await sessionById(db, { id: link.sessionId });
    if (!session) throw new Refusal("not_signed_in");
    const [membership] = await membershipOf(db, { classId, userId: session.userId });
    if (!membership || membership.removed) throw new Refusal("not_a_member");
    if (membership.role !== "organiser") throw new Refusal("organisers_only");
    return { services, db, now: services.clock(), classId, roundId, language };
  });
};

export const forgetExpiredLinks = ({ db, now }: Context) =>
  deleteExpired(db, "downloadLinks", "expiresAt", now);
