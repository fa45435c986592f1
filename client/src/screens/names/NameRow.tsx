import { mdiCheck } from "@mdi/js";
import type { ListedName } from "@yearbook/common/schemas/backPrint";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Badge } from "../../components/feedback/Badge";
import { Icon } from "../../components/icons/Icon";
import { Caption, Label } from "../../components/text/Typography";
import { useNamesText } from "../../translations/names";

/** Whose name it is, where that is not plain, and what is the matter with it. */
export function NameNotes({ name, userId, accountName, omitted, doubts }: ListedName) {
  const t = useNamesText();
  return (
    <>
      {userId === null && <Caption>{t("list.added")}</Caption>}
      {!!accountName && accountName !== name && (
        <Caption>{t("list.account", { name: accountName })}</Caption>
      )}
      {(omitted !== null || doubts.length > 0) && (
        <View className="flex-row flex-wrap gap-1 py-1">
          {omitted && (
            <Badge mood={omitted === "late" ? "warn" : "info"} label={t(`omitted.${omitted}`)} />
          )}
          {doubts.map((doubt) => (
            <Badge key={doubt} mood="warn" label={t(`doubts.${doubt}`)} />
          ))}
        </View>
      )}
    </>
  );
}

export function NameRow({ listed, onPress }: { listed: ListedName; onPress?: () => void }) {
  const t = useNamesText();
  return (
    <Card flush onPress={onPress}>
      <View className="min-h-11 flex-row items-center gap-3 px-4 py-2">
        <View className="flex-1">
          <Label>{listed.name}</Label>
          <NameNotes {...listed} />
        </View>
        {listed.confirmed && !listed.omitted && listed.doubts.length === 0 && (
          <View accessible role="img" aria-label={t("list.confirmed")}>
            <Icon path={mdiCheck} tone="success" />
          </View>
        )}
      </View>
    </Card>
  );
}
