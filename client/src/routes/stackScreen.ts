import type { Access } from "@yearbook/common/endpoints/endpoint";
import type { Language } from "@yearbook/common/schemas/basics";
import type { ComponentType } from "react";

export interface StackScreen {
  /** The page's address, under /app/. Parameters are strings; those not named here go in the query. */
  path: string;
  /** Here and not among the feature's texts, because it shows before their chunk has loaded. */
  title: Record<Language, string>;
  access: Access;
  load: () => Promise<{ default: ComponentType<never> }>;
}

export type StackScreens<Params> = Record<keyof Params, StackScreen>;

export const isOfClass = ({ access }: Pick<StackScreen, "access">) =>
  access === "member" || access === "organiser";
