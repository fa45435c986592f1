import { mdiCheck, mdiHistory } from "@mdi/js";
import type { Overview } from "@yearbook/common/schemas/printer";
import { View } from "react-native";
import { useClassTime } from "../../hooks/account/useClassTime";
import { usePrinterText } from "../../translations/printer";
import { Badge } from "../../components/feedback/Badge";
import { Caption, Label } from "../../components/text/Typography";
import { ChangeLines } from "./ChangeLines";

export function ListEntry({ list }: { list: Overview["lists"][number] }) {
  const t = usePrinterText();
  const date = useClassTime()(list.createdAt);
  const name = t("list", { number: list.number });
  return (
    <View role="group" aria-label={name} className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Label>{name}</Label>
          <Caption>{`${date} · ${t("pieces", { count: list.pieces })}`}</Caption>
        </View>
        {list.outdated ? (
          <Badge icon={mdiHistory} label={t("lists.outdated")} />
        ) : (
          <Badge mood="success" icon={mdiCheck} label={t("lists.current")} />
        )}
      </View>
      {list.changes && (
        <View className="gap-1 rounded-xl bg-raised p-3">
          <Caption>{t("lists.since", { number: list.number - 1 })}</Caption>
          <ChangeLines changes={list.changes} />
        </View>
      )}
    </View>
  );
}
