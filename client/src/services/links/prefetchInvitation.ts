import { getInvitation } from "@yearbook/common/endpoints/classes";
import { send } from "../api/http";
import { arrivalStore } from "./incomingLinks";
import { readInvitationPage } from "./invitationPage";
import { queryClient } from "../storage/queryClient";
import { queryKeyOf } from "../storage/replyCache";

/** Asks which class invited the visitor, so that the reply travels while the first screen is drawn. */
export function prefetchInvitation() {
  const code = arrivalStore.get().inviteCode;
  if (!code) return;
  const args = { params: { code } };
  void queryClient.prefetchQuery({
    queryKey: queryKeyOf(getInvitation, args),
    queryFn: () => send(getInvitation, args),
    initialData: readInvitationPage()?.invited,
    persister: undefined,
  });
}
