import type * as api from "@yearbook/common/endpoints/accounts";
import { ACCOUNT_LIMITS as LIMITS } from "@yearbook/common/limits/accounts";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { signInPath } from "@yearbook/common/rules/links";
import { DAY, MINUTE, later } from "@yearbook/common/rules/durations";
import { newId } from "../../adapters/ids";
import { digest, keyedDigest, randomToken, seal } from "../../adapters/secrets";
import { signInMail } from "../../data/mail/signIn";
import { lock } from "../../models/database/database";
import { enqueue } from "../../models/outbox";
import { deleteSession, insertSession } from "../../models/sessions";
import { codeFor, deleteCode, saveCode } from "../../models/signInCodes";
import { insertUser, userByEmail } from "../../models/users";
import type { Call, Context, Controller, SlowController } from "../call";
import { refund, spend, type Rate } from "../rates";
import { invitedClass, join } from "./invitations";
import { describeUser } from "./me";

const CODE_LIFE = LIMITS.codeMinutes * MINUTE;

const codeRates = (email: string, networkAddress: string): Rate[] => [
  { key: `codes to ${email}`, limit: LIMITS.codesPerAddress, windowMs: CODE_LIFE },
  { key: `codes from ${networkAddress}`, limit: LIMITS.codesPerNetwork, windowMs: CODE_LIFE },
];

const guessRate = (email: string): Rate => ({
  key: `guesses for ${email}`,
  limit: LIMITS.wrongCodesPerAddressPerDay,
  windowMs: DAY,
});

const hashCode = (secret: string, email: string, code: string) =>
  keyedDigest(secret, `code ${email} ${code}`);

export const requestCode: SlowController<typeof api.requestCode> = async (call) => {
  const { email, inviteCode = null } = call.body;
  const { secret, settings, newSignInCode } = call.services;
  if (inviteCode) await invitedClass(call.db, inviteCode);
  const code = newSignInCode();
  const link = settings.publicUrl + signInPath(email, code);
  const { subject, body: text } = signInMail(code, link)[call.language];
  // Sealed, so that the code cannot be read from the database while its mail waits.
  const payload = await seal(secret, JSON.stringify({ subject, text }));

  await call.write(async (context) => {
    const { db, now } = context;
    await lock(db, `address ${email}`);
    for (const rate of codeRates(email, call.networkAddress)) await spend(context, rate);
    const expiresAt = later(now, CODE_LIFE);
    const codeHash = hashCode(secret, email, code);
    await saveCode(db, { email, codeHash, inviteCode, wrongTries: 0, expiresAt });
    await enqueue(db, now, [{ kind: "signIn", target: email, payload, expiresAt }]);
  });
  return { validForMinutes: LIMITS.codeMinutes };
};

/** Uses up the address's code if it is the one given, and otherwise counts the wrong try. */
async function redeemCode(call: Call<typeof api.verifyCode>) {
  const { db, now, services } = call;
  const { email, code } = call.body;
  await lock(db, `address ${email}`);
  const pending = await codeFor(db, email);
  if (!pending || pending.expiresAt <= now || pending.wrongTries >= LIMITS.codeTries) return null;
  await spend(call, guessRate(email));
  if (pending.codeHash !== hashCode(services.secret, email, code)) {
    await saveCode(db, { ...pending, wrongTries: pending.wrongTries + 1 });
    return null;
  }
  await deleteCode(db, email);
  for (const rate of [guessRate(email), ...codeRates(email, call.networkAddress)]) {
    await refund(call, rate);
  }
  return pending;
}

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
    const redeemed = await redeemCode(call);
    if (!redeemed) return null;
    const { db, now: createdAt, language } = call;
    const { email, inviteCode } = redeemed;
    const newcomer = { id: newId(), email, firstName: "", surname: "", language, createdAt };
    const user = (await userByEmail(db, email)) ?? (await insertUser(db, newcomer));
    const token = randomToken(32);
    await insertSession(db, { id: digest(token), userId: user.id, createdAt });
    const joining = await tryJoining(call, user.id, inviteCode);
    return { token, user: await describeUser(call, user), ...joining };
  });
  // Thrown after the commit, so that the wrong try stays counted.
  if (!signedIn) throw new Refusal("wrong_code");
  return signedIn;
};

export const signOut: Controller<typeof api.signOut> = async ({ db, sessionId }) => {
  await deleteSession(db, sessionId);
};
