import type { ComponentType } from "react";
import type * as chunk from "../../screens/mottos/archiveScreens";
import type { StackScreens } from "../stackScreen";

export type MottosParams = {
  Mottos: { tag?: string } | undefined;
  Motto: { id: string };
};

export const archiveScreen =
  (name: keyof typeof chunk) => async (): Promise<{ default: ComponentType<never> }> => ({
    default: (await import("../../screens/mottos/archiveScreens"))[name],
  });

export const mottosScreens: StackScreens<MottosParams> = {
  Mottos: {
    path: "/app/mottos",
    title: { en: "Motto archive", de: "Motto-Archiv" },
    access: "member",
    load: archiveScreen("MottoArchiveScreen"),
  },
  Motto: {
    path: "/app/mottos/:id",
    title: { en: "Motto", de: "Motto" },
    access: "member",
    load: archiveScreen("MottoScreen"),
  },
};
