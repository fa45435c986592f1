import { mdiBellOffOutline, mdiBellRingOutline } from "@mdi/js";
import { Linking, View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import { usePush } from "../../hooks/device/usePush";
import { useBroadcastsText } from "../../translations/broadcasts";

/** Says why before the system asks. With `once` it stays away after a no. */
export function PushOffer({ once }: { once?: boolean }) {
  const t = useBroadcastsText();
  const { state, isDeclined, ask, decline } = usePush();
  if (state === "blocked" && !once) {
    return (
      <Notice icon={mdiBellOffOutline} text={t("push.denied")}>
        <Button
          compact
          variant="outlined"
          label={t("push.settings")}
          onPress={() => Linking.openSettings()}
        />
      </Notice>
    );
  }
  if (state !== "askable" || (once && isDeclined)) return null;
  return (
    <Notice icon={mdiBellRingOutline} title={t("push.title")} text={t("push.text")}>
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button compact variant="outlined" label={t("push.allow")} onPress={ask} />
        {once && <Button compact variant="text" label={t("push.later")} onPress={decline} />}
      </View>
    </Notice>
  );
}
