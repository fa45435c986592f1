import type * as api from "@yearbook/common/endpoints/accounts";
import { ACCOUNT_LIMITS } from "@yearbook/common/limits/accounts";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { signInPath } from "@yearbook/common/rules/links";
import { newId } from "../../adapters/ids";
import { digest, randomToken } from "../../adapters/secrets";
import { signInMail } from "../../data/mail/signIn";
import {
  deleteSession,
  deleteSessionsOf,
  insertSession,
  keepNewestSessions,
} from "../../models/sessions";
import { insertUser, updateUser, userByEmail } from "../../models/users";
import type { Context, Controller, SlowController } from "../call";
import { mailCode, redeemCode } from "./codes";
import { invitedClass, join } from "./invitations";
import { describeUser } from "./me";

export const requestCode: SlowController<typeof api.requestCode> = async (call) => {
  const { email, inviteCode = null } = call.body;
  if (inviteCode) await invitedClass(call.db, inviteCode);
  return mailCode(call, { email, userId: null, inviteCode }, (code, linkKey) => {
    const link = call.services.settings.publicUrl + signInPath(email, code, linkKey);
    return signInMail(code, link)[call.language];
  });
};

/** A stale invitation does not stop the sign-in; the reply says why it led nowhere. */
async function tryJoining(context: Context, userId: string, inviteCode: string | null) {
  try {
    const joined = inviteCode ? await join(context, userId, inviteCode) : null;
    return { joinedClassId: joined?.id ?? null, joinRefusal: null };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { joinedClassId: null, joinRefusal: error.code };
  }
}

export const verifyCode: SlowController<typeof api.verifyCode> = async ({ write }) => {
  const signedIn = await write(async (call) => {
    const redeemed = await redeemCode(call, { ...call.body, userId: null });
    if (redeemed instanceof Refusal) return redeemed;
    const { db, now: createdAt, language } = call;
    const { email, inviteCode } = redeemed;
    const newcomer = { id: newId(), email, firstName: "", surname: "", language, createdAt };
    const user = (await userByEmail(db, email)) ?? (await insertUser(db, newcomer));
    const shown = call.body.language;
    if (shown) await updateUser(db, user.id, { language: shown });
    const token = randomToken(32);
    await keepNewestSessions(db, user.id, ACCOUNT_LIMITS.sessionsPerPerson - 1);
    await insertSession(db, { id: digest(token), userId: user.id, createdAt });
    const joining = await tryJoining(call, user.id, inviteCode);
    const described = await describeUser(call, { ...user, language: shown ?? user.language });
    return { token, user: described, ...joining };
  });
  if (signedIn instanceof Refusal) throw signedIn;
  return signedIn;
};

export const signOut: Controller<typeof api.signOut> = async ({ db, userId, sessionId, body }) => {
  await (body?.everywhere ? deleteSessionsOf(db, userId) : deleteSession(db, sessionId));
};
