import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import { confirmDiscard } from "../../hooks/forms/useLeaveGuard";
import { useKitText } from "../../translations/kit";
import { Dialog, type DialogProps } from "./Dialog";
import { UnsavedFields, useUnsavedWithin } from "../../hooks/forms/unsavedFields";

/** Its action looks like any other `goBack`, such as the one after a save. */
const isBrowserBack = () => globalThis.event?.type === "popstate";

/**
 * A dialog that asks before it drops what was entered into a form's fields. Render it only while it
 * is open. On phones its content is outside the navigator, so hand it callbacks, not `useNavigation`.
 */
export function Sheet({ onClose, children, ...props }: DialogProps) {
  const t = useKitText();
  const { hasUnsaved, watchers } = useUnsavedWithin();
  async function close() {
    if (!hasUnsaved() || (await confirmDiscard(t))) onClose();
  }

  // As on Android, a browser's back button closes only the sheet.
  const navigation = useContext(NavigationContext);
  const onBack = useEffectEvent(close);
  useEffect(
    () =>
      navigation?.addListener("beforeRemove", (event) => {
        if (!isBrowserBack()) return;
        event.preventDefault();
        void onBack();
      }),
    [navigation],
  );
  // A change of the tab beneath cannot be held up.
  useEffect(() => navigation?.addListener("blur", () => void onBack()), [navigation]);

  return (
    <Dialog {...props} onClose={close}>
      <UnsavedFields value={watchers}>{children}</UnsavedFields>
    </Dialog>
  );
}
