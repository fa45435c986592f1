// Installs the dependencies, then builds the parts named on the command line: server, web.
import { BUILDS, INSTALL, ensure } from "./steps.js";

for (const step of [INSTALL, ...process.argv.slice(2).map((name) => BUILDS[name])]) ensure(step);
