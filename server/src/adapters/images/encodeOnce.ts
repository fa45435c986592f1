// The process that `encodeApart` starts.
import { encode, type Encoding, type Purpose } from "./encoders";

process.once("message", async (encoding: Encoding<Purpose>) => {
  process.send?.({ sizes: await encode(encoding) });
});
// Keeps it alive until its reply has been read, or the server has gone.
process.once("disconnect", () => process.exit());
process.send?.("listening");
