import type { InvitationPageData } from "@yearbook/common/schemas/invitationPage";
import type { InvitationPage } from "./invitationPage";

const page = () => document.getElementById("invitation");

export function readInvitationPage(): InvitationPage | undefined {
  const data = page()?.dataset.page;
  if (!data) return undefined;
  const field = page()?.querySelector("input");
  return {
    ...(JSON.parse(data) as InvitationPageData),
    typed: field?.value ?? "",
    isTyping: field === document.activeElement,
  };
}

export const closeInvitationPage = () => page()?.remove();
