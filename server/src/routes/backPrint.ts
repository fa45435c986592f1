import * as api from "@yearbook/common/endpoints/backPrint";
import { addNames, rereadAddedNames } from "../controllers/backPrint/adding";
import { followMember, forgetName } from "../controllers/backPrint/following";
import * as names from "../controllers/backPrint/names";
import { route, type Feature } from "./route";

const NAME = { record: "backPrintNames" } as const;

export const backPrintFeature: Feature = {
  routes: [
    route(api.listNames, names.listNames),
    route(api.addNames, addNames, { reread: rereadAddedNames, keeps: ["added"] }),
    route(api.setNameStyle, names.setNameStyle),
    route(api.correctName, names.correctName, { ...NAME, reread: names.listedNameById }),
    route(api.strikeName, names.strikeName, NAME),
  ],
  onMemberChanged: followMember,
  onAccountDeleted: forgetName,
};
