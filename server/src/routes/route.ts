import type { Endpoint } from "@yearbook/common/endpoints/endpoint";
import type { Call, Controller, Hooks, SlowController } from "../controllers/call";
import type { Reread } from "../middleware/reread";
import type { Audience } from "../models/changes";
import type { ClassRecordTable } from "../models/classes";
import type { LockMode } from "../models/database/database";

export interface RouteOptions<In = never> {
  /** The table of the record that `:id` names. That record decides which class is meant. */
  record?: ClassRecordTable;
  /** The body field that names the record, where the path does not. */
  recordField?: string;
  /** "shared" lets these writes run side by side on PostgreSQL, but beside no other write. */
  lock?: LockMode;
  /**
   * Whose open screens learn of the write, where that is not the whole class (or, outside a class,
   * the writer or the operators). A function is asked before and after, and both results count.
   */
  tells?: Audience | readonly Audience[] | ((call: In) => Audience | Promise<Audience>);
  /** For a GET of all a class's orders: it takes turns, and its reply is made in steps. */
  isLong?(call: In): boolean;
  /** Reads the reply anew for a repeated Idempotency-Key or `seen`, where no GET route gives it. */
  reread?: Reread<In>;
  /** Fields of the first reply that a repeat gets unchanged. Never a person's words or id. */
  keeps?: readonly string[];
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  controller(call: never): Promise<unknown>;
  slow: boolean;
}

/** The controller runs in one transaction with the access check, or on the reader for a GET. */
export const route = <E extends Endpoint>(
  endpoint: E,
  controller: Controller<E>,
  options?: RouteOptions<Call<E>>,
): Route => ({ endpoint, controller, slow: false, ...options });

/** For uploads, downloads and other controllers that open their own transactions. */
export const slowRoute = <E extends Endpoint>(
  endpoint: E,
  controller: SlowController<E>,
  options?: RouteOptions<Call<E>>,
): Route => ({ endpoint, controller, slow: true, ...options });

export interface Feature extends Hooks {
  routes: Route[];
}
