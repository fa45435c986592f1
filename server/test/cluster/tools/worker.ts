// One of the three API processes of a cluster world. Its mail and push go to the test's process.
import { s3Store } from "../../../src/adapters/files/s3Store";
import { createLogger } from "../../../src/adapters/log";
import { buildApp } from "../../../src/app";
import { dueJobsOf } from "../../../src/jobs/runner";
import { openPostgres } from "../../../src/models/database/postgres";
import { STAND_IN_CODE } from "../../../src/standIn/standIn";
import { link } from "./link";

let runJobs: () => Promise<void>;
let clockOffset = 0;

async function start({ databaseUrl, bucket, platforms, ...shared }: any) {
  const log = createLogger("error");
  const store = s3Store(bucket);
  const built = await buildApp({
    ...shared,
    log,
    database: openPostgres(databaseUrl, log),
    // The test's own store is told too, so that it can watch or fail each change.
    files: {
      put: (key, bytes) => parent("put", key, bytes).then(() => store.put(key, bytes)),
      open: (key) => parent("open", key).then(() => store.open(key)),
      remove: (key) => parent("remove", key).then(() => store.remove(key)),
    },
    mailer: { send: (mail) => parent("mail", mail), close() {} },
    pusher: { platforms, send: (push) => parent("push", push), async close() {} },
    clock: () => new Date(Date.now() + clockOffset).toISOString(),
    newSignInCode: () => STAND_IN_CODE,
  });
  runJobs = dueJobsOf(built.services);
  return built.app.listen({ host: "127.0.0.1", port: 0 });
}

const parent = link(process, {
  start,
  runJobs: () => runJobs(),
  setClockOffset: (offset) => void (clockOffset = offset),
});
process.on("disconnect", () => process.exit());
process.send!("ready");
