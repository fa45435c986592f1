import { join } from "node:path";
import { startStandIn } from "../../server/src/standIn/standIn";

export const WEB_ROOT = join(import.meta.dirname, "../../dist/web");

/** The stand-in with the built web app, for tests that force faults or need the demo class. */
export const startStandInWithApp = (options: Parameters<typeof startStandIn>[0] = {}) =>
  startStandIn({ webRoot: WEB_ROOT, ...options });
