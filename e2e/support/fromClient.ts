import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

/** The app is a CommonJS package, whose named exports a test cannot import. */
export const fromClient = (path: string) => require(`../../client/src/${path}.ts`);
