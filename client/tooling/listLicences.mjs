// Prints the libraries that the app depends on, as JSON. license-report's command would ask the
// registry about each of them, so only its part that reads the installed packages is used.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { addLocalPackageData } from "license-report/lib/addLocalPackageData.js";
import { getDependencies } from "license-report/lib/getDependencies.js";

const libraries = new Map();
for (const workspace of ["client", "common"]) {
  const folder = join(import.meta.dirname, "../..", workspace);
  const manifest = JSON.parse(readFileSync(join(folder, "package.json"), "utf8"));
  for (const dependency of getDependencies(manifest, ["@yearbook/common"], ["prod"])) {
    const { fullName: name, licenseType } = await addLocalPackageData(dependency, folder, []);
    libraries.set(name, { name, licence: licenseType });
  }
}
const sorted = [...libraries.keys()].sort().map((name) => libraries.get(name));
console.log(JSON.stringify(sorted, null, 2));
