import { bundle } from "./bundle";

await bundle("server/src/main.ts", "dist/server");
