import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent, useState } from "react";
import { confirmDiscard } from "../../hooks/app/useLeaveGuard";
import { useKitText } from "../../translations/kit";
import { Dialog, type DialogProps } from "./Dialog";
import { UnsavedInSheet } from "./unsavedInSheet";

/**
 * A dialog that asks before it drops what was entered into a form's fields. Render it only while it
 * is open. On phones its content is outside the navigator, so hand it callbacks, not `useNavigation`.
 */
export function Sheet({ onClose, children, ...props }: DialogProps) {
  const t = useKitText();
  const [unsaved] = useState(() => new Set<string>());
  async function close() {
    if (unsaved.size === 0 || (await confirmDiscard(t))) onClose();
  }

  // A browser's back button can change the tab beneath an open sheet.
  const navigation = useContext(NavigationContext);
  const onBlur = useEffectEvent(close);
  useEffect(() => navigation?.addListener("blur", () => void onBlur()), [navigation]);

  return (
    <Dialog {...props} onClose={close}>
      <UnsavedInSheet value={unsaved}>{children}</UnsavedInSheet>
    </Dialog>
  );
}
