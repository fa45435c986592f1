import { mdiCloudOffOutline } from "@mdi/js";
import { View } from "react-native";
import { useSession } from "../../hooks/account/useSession";
import { useIsOnline } from "../../hooks/api/useIsOnline";
import { useKitText } from "../../translations/kit";
import { Icon } from "../../components/icons/Icon";
import { Caption } from "../../components/text/Typography";

export function OfflineBanner() {
  const t = useKitText();
  const { user } = useSession();
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-raised px-4 py-1.5"
    >
      <Icon path={mdiCloudOffOutline} size={16} tone="muted" />
      <Caption className="shrink">
        {t(user ? "errors.offlineBanner" : "errors.offlineSignedOut")}
      </Caption>
    </View>
  );
}
