import { Refusal } from "@yearbook/common/refusals/refusal";
import { idSchema } from "@yearbook/common/schemas/basics";
import { digest } from "../adapters/secrets";
import type { MemberContext, Services } from "../controllers/call";
import { classIdOfRecord, classesOf, holdClass } from "../models/classes";
import { lock, type Db } from "../models/database/database";
import { membershipOf } from "../models/members";
import { sessionById } from "../models/sessions";
import { userById } from "../models/users";
import type { Route } from "../routes/route";

/** The parts of a request that say who is calling and about what, not yet validated. */
export interface Claim {
  authorization: string | undefined;
  params: Record<string, string | undefined>;
  query: unknown;
  body: unknown;
}

export type Caller = Partial<Pick<MemberContext, "userId" | "sessionId" | "classId" | "role">>;

const isId = (value: unknown): value is string => idSchema.safeParse(value).success;
const field = (source: unknown, name: string) => (source as Record<string, unknown>)?.[name];

function requireId(name: string, value: unknown): string {
  if (!isId(value)) throw new Refusal("invalid_input", { cause: `${name}: must be an id` });
  return value;
}

export async function authenticate(db: Db, authorization: string | undefined) {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1];
  if (token) {
    const sessionId = digest(token);
    const [session] = await sessionById(db, { id: sessionId });
    if (session) return { userId: session.userId, sessionId };
  }
  throw new Refusal("not_signed_in");
}

async function classIdMeant(db: Db, route: Route, claim: Claim, userId: string): Promise<string> {
  if (route.record) {
    const { recordField } = route;
    const id = recordField ? field(claim.body, recordField) : claim.params.id;
    if (id !== undefined) {
      const classId = await classIdOfRecord(db, route.record, requireId(recordField ?? "id", id));
      if (!classId) throw new Refusal("not_found");
      return classId;
    }
  }
  const named =
    claim.params.classId ?? field(claim.body, "classId") ?? field(claim.query, "classId");
  if (named !== undefined) return requireId("classId", named);
  const [only, another] = await classesOf(db, userId);
  if (another) throw new Refusal("class_required");
  if (!only) throw new Refusal("not_a_member");
  return only.id;
}

/** The one place that decides who may call a route. For a write it also takes the locks. */
export async function authorise(
  { settings }: Services,
  db: Db,
  route: Route,
  claim: Claim,
  writes: boolean,
): Promise<Caller> {
  const { access } = route.endpoint;
  if (access === "public") return {};
  const { userId, sessionId } = await authenticate(db, claim.authorization);

  if (access === "user") {
    if (!writes) return { userId, sessionId };
    await lock(db, `user ${userId}`);
    // The account may have gone while this waited for the lock.
    return authenticate(db, claim.authorization);
  }

  if (access === "operator") {
    const { email } = await userById(db, userId);
    if (!settings.operatorEmails.includes(email)) throw new Refusal("operators_only");
    if (writes) await lock(db, "operators");
    return { userId, sessionId };
  }

  const classId = await classIdMeant(db, route, claim, userId);
  if (writes) await holdClass(db, classId, route.lock);
  const [membership] = await membershipOf(db, { classId, userId });
  if (!membership || membership.removed) throw new Refusal("not_a_member");
  if (access !== "member" && membership.role !== "organiser") throw new Refusal("organisers_only");
  return { userId, sessionId, classId, role: membership.role };
}

/** Stops the start if a class route names a record but not the table that says whose it is. */
export function assertGuarded({ endpoint, record }: Route): void {
  const { access, method, path } = endpoint;
  const inClass = access === "member" || access === "organiser";
  if (inClass && path.includes(":id") && !record) {
    throw new Error(`${method} ${path} must declare the table of its record`);
  }
  if (!inClass && path.includes(":classId")) {
    throw new Error(`${method} ${path} must be for members or organisers`);
  }
}
