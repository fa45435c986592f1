import * as api from "@yearbook/common/endpoints/prints";
import * as pack from "../controllers/exports/pack";
import { checkPrinterPack } from "../controllers/prints/check";
import * as drawings from "../controllers/prints/drawings";
import * as files from "../controllers/prints/files";
import * as prints from "../controllers/prints/prints";
import { route, slowRoute, type Feature } from "./route";

const upload = { reread: files.rereadPrintFile, tells: "nobody" } as const;

export const printsFeature: Feature = {
  routes: [
    route(api.listPrints, prints.listPrints),
    route(api.getPrint, prints.getPrint, { record: "prints" }),
    route(api.setPrint, prints.setPrint, { record: "clothingItems", reread: prints.rereadPrint }),
    route(api.removePrint, prints.removePrint, { record: "clothingItems" }),
    slowRoute(api.getDrawing, drawings.getDrawing, { record: "prints" }),
    slowRoute(api.previewPrint, drawings.previewPrint),
    route(api.getLettering, drawings.getLettering),
    route(api.setLettering, drawings.setLettering),
    slowRoute(api.letterWords, drawings.letterWords),
    slowRoute(api.uploadPrintPicture, files.uploadPrintPicture, upload),
    slowRoute(api.uploadPrintOriginal, files.uploadPrintOriginal, upload),
    slowRoute(api.getPrintPreviewPicture, files.getPrintPreviewPicture, { record: "printFiles" }),
    slowRoute(api.getPrintFile, files.getPrintFile, { record: "printFiles" }),
    slowRoute(api.checkPrinterPack, checkPrinterPack),
    slowRoute(api.createPrinterPack, pack.createPrinterPack),
    slowRoute(api.createPrinterPackLink, pack.createPrinterPackLink, { tells: "nobody" }),
  ],
  onAccountDeleted: files.eraseUnusedFilesOf,
  onClassDeleted: files.eraseFilesOfClass,
  timers: {
    [files.UNUSED_TIMER]: (context, { classId }) => files.eraseSpareFiles(context, classId),
  },
};
