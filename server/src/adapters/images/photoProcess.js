// Starts a photo's process from the TypeScript sources. The build puts encodeOnce.ts under this name.
import { register } from "tsx/esm/api";

register();

await import("./encodeOnce.ts");
