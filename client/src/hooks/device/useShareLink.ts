import { mdiContentCopy, mdiShareVariant } from "@mdi/js";
import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";
import { useAccountText } from "../../translations/account";
import { showToast } from "../prompts/toast";

export const CAN_SHARE = Platform.OS !== "web" || "share" in navigator;

/** The icon and handler of two buttons: one shares a message with a link, one copies `copied`. */
export function useShareLink(message: string, copied = message) {
  const t = useAccountText();

  async function copy() {
    if (await setStringAsync(copied)) showToast(t("invitation.copied"));
    else showToast(t("invitation.notCopied"), "warn");
  }

  // A browser rejects when its share sheet is closed without a choice.
  const share = () =>
    Share.share({ message }).catch((error: Error) =>
      error.name === "AbortError" ? undefined : copy(),
    );

  return {
    copy: { icon: mdiContentCopy, onPress: copy },
    share: { icon: mdiShareVariant, onPress: share },
  };
}
