import { createNavigationContainerRef } from "@react-navigation/native";
import type { RootParams } from "../../routes/types";

export const navigationRef = createNavigationContainerRef<RootParams>();
