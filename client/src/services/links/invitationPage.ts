// Only in a browser does the app start in a page that the server wrote for an invitation.
import type { InvitationPageData } from "@yearbook/common/schemas/invitationPage";

export interface InvitationPage extends InvitationPageData {
  /** What its address field holds. */
  typed: string;
  isTyping: boolean;
}

export const readInvitationPage = (): InvitationPage | undefined => undefined;

export function closeInvitationPage() {}
