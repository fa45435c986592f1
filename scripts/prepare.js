// npm runs this when it makes a package of the checkout (pack, or an install from git), and also
// after a plain `npm ci` or `npm install` here. Only the first needs a build.
import { existsSync } from "node:fs";
import { BUILDS, INSTALL, ensure, markDone } from "./steps.js";

const isPackaging = Boolean(process.env.npm_package_resolved);
const hasBuildTools = ["tsx", "expo"].every((name) => existsSync(`node_modules/${name}`));

// npm hands --global on to its own helper install, and ends up with a link to a deleted folder.
const { _PACOTE_NO_PREPARE_: isFromGit, npm_config_global, npm_config_install_links } = process.env;
if (isFromGit && npm_config_global && !npm_config_install_links) {
  console.error("A global install from a git URL needs npm's --install-links option.");
  process.exit(1);
}

if (isPackaging) for (const step of [INSTALL, ...Object.values(BUILDS)]) ensure(step);
else if (hasBuildTools) markDone(INSTALL);
