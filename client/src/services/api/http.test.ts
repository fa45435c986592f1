import { getHealth } from "@yearbook/common/endpoints/service";
import { NO_CONNECTION, goOffline, serve } from "../../../test/render";
import { connectionStore } from "./connection";
import { probeServer } from "./http";

test("a probe finds the server although the device still reports no network", async () => {
  goOffline();
  serve(getHealth, NO_CONNECTION);
  await probeServer();
  expect(connectionStore.get()).toBe("disconnected");

  serve(getHealth, { status: "ok" });
  await probeServer();
  expect(connectionStore.get()).toBe("online");
});
