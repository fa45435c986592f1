import { ACCOUNT_LIMITS as LIMITS } from "@yearbook/common/limits/accounts";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { DAY, MINUTE, later } from "@yearbook/common/rules/durations";
import { newId } from "../../adapters/ids";
import { networkOf } from "../../adapters/network";
import { digest, keyedDigest, randomToken, seal } from "../../adapters/secrets";
import type { Wording } from "../../data/mail/frame";
import { lock } from "../../models/database/database";
import {
  countWrongTry,
  deleteCodes,
  insertCode,
  liveCodes,
  type CodeRow,
} from "../../models/mailedCodes";
import { enqueue } from "../../models/outbox";
import { userByEmail } from "../../models/users";
import type { Context } from "../call";
import { leftOf, refund, spend, waitDetails, type Rate } from "../rates";

type Asker = Context & { networkAddress: string };
type SlowAsker = Asker & { write<Result>(work: (call: Asker) => Promise<Result>): Promise<Result> };

/** `userId` is the account that is moving to this address, and null for signing in. */
type Purpose = Pick<CodeRow, "email" | "userId">;

const CODE_LIFE = LIMITS.codeMinutes * MINUTE;

const networkHash = ({ services, networkAddress }: Asker) =>
  keyedDigest(services.secret, `network ${networkOf(networkAddress)}`);

const hashCode = ({ services }: Context, email: string, code: string) =>
  keyedDigest(services.secret, `code ${email} ${code}`);

// One network gets only a part of what an address may have, so it cannot use up the owner's. Nor can
// the codes for moving an account, whose mails hold no link to sign in with.
function requestRates({ email, userId }: Purpose, network: string): Rate[] {
  const codes = `${userId ? "moving codes" : "codes"} to ${email}`;
  return [
    { key: `${codes} from ${network}`, limit: LIMITS.codesPerAddressAndNetwork },
    { key: codes, limit: LIMITS.codesPerAddress },
    { key: `codes from ${network}`, limit: LIMITS.codesPerNetwork },
  ].map((rate) => ({ ...rate, windowMs: CODE_LIFE }));
}

const guessRates = (email: string, network: string): Rate[] =>
  [
    { key: `guesses for ${email} from ${network}`, limit: LIMITS.guessesPerAddressAndNetwork },
    { key: `guesses for ${email}`, limit: LIMITS.guessesPerAddress },
  ].map((rate) => ({ ...rate, windowMs: DAY }));

export async function mailCode(
  call: SlowAsker,
  purpose: Purpose & Pick<CodeRow, "inviteCode">,
  wording: (code: string, linkKey: string) => Wording,
) {
  const { email, userId } = purpose;
  const [code, linkKey] = [call.services.newSignInCode(), randomToken(16)];
  const { subject, body: text } = wording(code, linkKey);
  // Sealed, so that the code cannot be read from the database while its mail waits.
  const payload = await seal(call.services.secret, JSON.stringify({ subject, text }));
  const network = networkHash(call);
  const hashes = { codeHash: hashCode(call, email, code), linkHash: digest(linkKey), network };

  await call.write(async (context) => {
    const { db, now } = context;
    await lock(db, `address ${email}`);
    for (const rate of requestRates(purpose, network)) await spend(context, rate);
    const expiresAt = later(now, CODE_LIFE);
    const tries = { wrongTries: 0, wrongTriesElsewhere: 0 };
    await insertCode(db, { id: newId(), ...purpose, ...hashes, ...tries, expiresAt });
    // Apart, so that codes for made-up addresses hold up nobody who has an account.
    const kind = (await userByEmail(db, email)) ? "signIn" : "signUp";
    await enqueue(db, now, [{ kind, userId, target: email, payload, expiresAt }]);
  });
  return { validForMinutes: LIMITS.codeMinutes };
}

/** Those asked for on this network come first, and wrong tries from elsewhere do not end them. */
function codesOpenTo(network: string, codes: CodeRow[]): CodeRow[] {
  const own = codes.filter((row) => row.network === network);
  const others = codes.filter((row) => row.network !== network);
  return [
    ...own.filter((row) => row.wrongTries < LIMITS.codeTries),
    ...others.filter((row) => row.wrongTries + row.wrongTriesElsewhere < LIMITS.codeTries),
  ].slice(0, LIMITS.codesPerAddressAndNetwork);
}

/** A try counts as one guess for each code that it is held against, so more codes give no better odds. */
async function matchTyped(call: Asker, email: string, code: string, codes: CodeRow[]) {
  const network = networkHash(call);
  const rates = guessRates(email, network);
  let open = codesOpenTo(network, codes);
  for (const rate of rates) {
    const { left, resetsAt } = await leftOf(call, rate);
    if (left <= 0) return new Refusal("too_many_guesses", waitDetails(call.now, resetsAt));
    open = open.slice(0, left);
  }
  if (open.length === 0) return new Refusal("code_used_up");
  const match = open.find(({ codeHash }) => codeHash === hashCode(call, email, code));
  if (match) return match;

  for (const rate of rates) await spend(call, rate, open.length);
  for (const { id, network: asked } of open) {
    await countWrongTry(call.db, id, asked === network ? "wrongTries" : "wrongTriesElsewhere");
  }
  return new Refusal("wrong_code");
}

/**
 * Uses up all of the address's codes if one of them is given. A refusal is returned, to be thrown
 * after the commit, so that the wrong try stays counted.
 */
export async function redeemCode(
  call: Asker,
  { email, userId, code, linkKey }: Purpose & { code: string; linkKey?: string },
): Promise<CodeRow | Refusal> {
  const { db, now } = call;
  await lock(db, `address ${email}`);
  const codes = (await liveCodes(db, email, now)).filter((row) => row.userId === userId);
  if (codes.length === 0) return new Refusal("wrong_code");
  // A link's key cannot be guessed, so no count of wrong tries stands in its way.
  const match = linkKey
    ? (codes.find(({ linkHash }) => linkHash === digest(linkKey)) ?? new Refusal("wrong_code"))
    : await matchTyped(call, email, code, codes);
  if (match instanceof Refusal) return match;
  await deleteCodes(db, email);
  for (const rate of requestRates(match, match.network)) await refund(call, rate);
  return match;
}
