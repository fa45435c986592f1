import { wordingOf } from "@yearbook/common/rules/edits";
import { useEffect } from "react";
import { Platform, ScrollView, View } from "react-native";
import type { Clash } from "../../hooks/forms/useEditForm";
import { ignoreSecondTap } from "../../hooks/screen/secondTap";
import { useKitText } from "../../translations/kit";
import { Button } from "../buttons/Button";
import { Notice } from "../feedback/Notice";
import { Body } from "../text/Typography";

/** Shows what someone else has put into a field that was changed here too, and asks which holds. */
export function ClashNotice({ clash: { label, theirs, choose } }: { clash: Clash }) {
  const t = useKitText();
  // Its buttons take the place of Save, and of those for the clash before.
  useEffect(ignoreSecondTap, [label]);
  const inWords =
    typeof theirs === "boolean"
      ? t(theirs ? "clash.yes" : "clash.no")
      : [theirs].flat().map(wordingOf).join(", ");
  return (
    <View className="gap-2">
      <Notice mood="warn" title={t("clash.title", { label })}>
        <ScrollView className="max-h-28" tabIndex={Platform.OS === "web" ? 0 : undefined}>
          <Body selectable>{inWords || t("clash.empty")}</Body>
        </ScrollView>
      </Notice>
      <View className="flex-row flex-wrap gap-2">
        {(["theirs", "mine"] as const).map((side) => (
          <Button
            key={side}
            className="grow"
            variant="outlined"
            label={t(`clash.${side}`)}
            onPress={() => choose(side)}
          />
        ))}
      </View>
    </View>
  );
}
