// One chunk for all: a browser that has shown the list can then open a motto offline, and the
// search that these screens share stays out of the app's first download.
export { CurateMottosScreen } from "../operator/CurateMottosScreen";
export { MottoFilesScreen } from "../operator/MottoFilesScreen";
export { MottoFormScreen } from "../operator/MottoFormScreen";
export { MottoScreen } from "./MottoScreen";
export { MottoArchiveScreen } from "./MottoArchiveScreen";
