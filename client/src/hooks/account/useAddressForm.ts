import { signInRequestSchema } from "@yearbook/common/schemas/accounts";
import { useEffectEvent, useLayoutEffect, useState } from "react";
import { ApiError } from "../../services/api/apiError";
import { closeInvitationPage, readInvitationPage } from "../../services/links/invitationPage";
import { useForm } from "../forms/useForm";

/** The sign-in form. It carries on where the person is in the form of an invitation's page. */
export function useAddressForm() {
  const [page] = useState(readInvitationPage);
  const form = useForm(signInRequestSchema, { email: page?.typed ?? "" }, { guard: false });

  const takeOver = useEffectEvent(() => {
    // By now the focus has gone straight from field to field, so that a keyboard can stay up.
    closeInvitationPage();
    const { email, refusal } = page?.posted ?? {};
    if (refusal && email === page?.typed) {
      void form.attempt(() => Promise.reject(new ApiError("refusal", false, refusal)));
    }
  });
  useLayoutEffect(() => takeOver(), []);

  return { form, autoFocus: page?.isTyping };
}
