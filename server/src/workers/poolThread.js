// Starts a worker thread from the TypeScript sources. The build puts runTask.ts under this name.
import { register } from "tsx/esm/api";

register();

export default (await import("./runTask.ts")).default;
