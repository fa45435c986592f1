import { APP_PAGES } from "@yearbook/common/rules/links";

/** The addresses of the screens that lie at the bottom of the stack. */
export const ENTRANCE_PATHS = { SignIn: APP_PAGES.signIn, GiveName: "/app/welcome" };

export const TAB_PATHS = {
  Start: "/app/start",
  Yearbook: APP_PAGES.yearbook,
  Clothing: APP_PAGES.clothing,
  Forum: "/app/forum",
  More: "/app/more",
};
