import type { Readable } from "node:stream";
import type { Endpoint, OutputOf, ParamsOf, Parsed } from "@yearbook/common/endpoints/endpoint";
import { Refusal } from "@yearbook/common/refusals/refusal";
import type { Role } from "@yearbook/common/schemas/accounts";
import type { Language } from "@yearbook/common/schemas/basics";
import type { Dependencies } from "../dependencies";
import type { Audience } from "../models/changes";
import type { Db } from "../models/database/database";
import type { Deletion } from "../models/deletions";
import type { MemberKey } from "../models/members";
import type { Timer } from "../models/timers";

/** What a feature adds to events that it does not own. Each runs in the event's transaction. */
export interface Hooks {
  /** After the migrations. May throw a StartError. */
  onStart?(context: Context): Promise<void>;
  onClassCreated?(context: Context, classId: string): Promise<void>;
  /** Someone joined, left, was removed or restored, or may have a new name or role. */
  onMemberChanged?(context: Context, member: MemberKey): Promise<void>;
  onMemberRemoved?(context: Context, member: MemberKey): Promise<void>;
  /** Once for each class the person ever joined, before their rows go by cascade. */
  onAccountDeleted?(context: Context, member: MemberKey): Promise<void>;
  /** Before the class's rows go by cascade. */
  onClassDeleted?(context: Context, classId: string): Promise<void>;
  /** Hourly, in any process: deletes one step of what has expired, and says if it did. */
  onCleanUp?(context: Context): Promise<boolean>;
  /** By timer kind. A due timer runs exactly once, holding its class's lock. */
  timers?: Record<string, (context: Context, timer: Timer) => Promise<void>>;
  /** By timer kind: whose open screens learn that it ran, where that is not the whole class. */
  timersTell?: Record<string, Audience>;
  /** State that `GET /changes` reads itself, where recording the write would tell too much. */
  watch?(context: UserContext): Promise<unknown>;
  watchClass?(context: MemberContext): Promise<unknown>;
}

export interface Services extends Dependencies {
  hooks: readonly Hooks[];
}

export interface Context {
  services: Services;
  db: Db;
  /** Read after the locks were taken. */
  now: string;
}

export interface UserContext extends Context {
  userId: string;
  sessionId: string;
}

export interface MemberContext extends UserContext {
  classId: string;
  role: Role;
}

export interface Upload {
  name: string;
  /** Refuses a file past the endpoint's limit. Only a few at a time are in memory and worked on. */
  use<Result>(work: (bytes: Buffer) => Promise<Result>): Promise<Result>;
}

export interface Download {
  fileName: string;
  body: Buffer | Readable;
  size?: number;
  /** The memory that a stream holds until it is read, where that is more than a file's. */
  heldBytes?: number;
  /** Overrides the endpoint's media type. */
  contentType?: string;
  /** For pictures that a page shows; everything else is an attachment. */
  inline?: boolean;
}

type ContextOf<E extends Endpoint> = E["access"] extends "public"
  ? Context
  : E["access"] extends "user" | "operator"
    ? UserContext
    : MemberContext;

/** A request that has passed access and validation. Unless it is a GET, `db` is a transaction. */
export type Call<E extends Endpoint> = ContextOf<E> & {
  params: ParamsOf<E>;
  query: Parsed<E, "query">;
  body: Parsed<E, "body">;
  /** From Accept-Language. */
  language: Language;
  networkAddress: string;
  /** The large deletions that it has begun, for which its reply waits. */
  unfinished: Deletion[];
};

/**
 * For work too slow for a transaction. `db` only reads; `write` checks access again. An upload
 * writes once, and that write gives its reply, so that an Idempotency-Key can stand for both.
 */
export type SlowCall<E extends Endpoint> = Call<E> & {
  write<Result>(work: (call: Call<E>) => Promise<Result>): Promise<Result>;
  file: E["upload"] extends object ? Upload : undefined;
};

type Reply<E extends Endpoint> = E["download"] extends string
  ? Download
  : E["output"] extends object
    ? OutputOf<E>
    : void;

export type Controller<E extends Endpoint> = (call: Call<E>) => Promise<Reply<E>>;
export type SlowController<E extends Endpoint> = (call: SlowCall<E>) => Promise<Reply<E>>;

export async function memberChanged(context: Context, member: MemberKey): Promise<void> {
  for (const hooks of context.services.hooks) await hooks.onMemberChanged?.(context, member);
}

export function found<Row>(row: Row | undefined | null): Row {
  if (row === undefined || row === null) throw new Refusal("not_found");
  return row;
}

export function requireOrganiser({ role }: MemberContext): void {
  if (role !== "organiser") throw new Refusal("organisers_only");
}

/** For editing: only the author. */
export function requireAuthor({ userId }: MemberContext, authorId: string | null): void {
  if (authorId !== userId) throw new Refusal("not_yours");
}

/** For removing: the author, or any organiser. */
export function requireAuthorOrOrganiser(context: MemberContext, authorId: string | null): void {
  if (context.role !== "organiser") requireAuthor(context, authorId);
}
