import { writeFileSync } from "node:fs";
import { LIMITS_PAGE, limitsPage } from "./limitsPage";

writeFileSync(LIMITS_PAGE, await limitsPage());
