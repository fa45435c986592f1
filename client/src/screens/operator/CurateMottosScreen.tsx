import { mdiMagnify, mdiSwapVertical } from "@mdi/js";
import type { FlashListRef } from "@shopify/flash-list";
import { mottoSearch, type Hit } from "@yearbook/common/rules/mottos/search";
import { useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Chip } from "../../components/inputs/Chip";
import { ListScreen } from "../../components/screen/ListScreen";
import { MottoCard } from "../../components/mottos/MottoCard";
import { QueryBox } from "../../components/mottos/QueryBox";
import { Label } from "../../components/text/Typography";
import { useMottoSaves } from "../../hooks/mottos/useCuration";
import { useStoredArchive } from "../../hooks/mottos/useMottos";
import type { ScreenProps } from "../../routes/types";
import { useMottosText } from "../../translations/mottos";
import { useOperatorText } from "../../translations/operator";

export function CurateMottosScreen({ navigation }: ScreenProps<"CurateMottos">) {
  const t = useOperatorText();
  const mottosText = useMottosText();
  const archive = useStoredArchive();
  const saves = useMottoSaves();
  const [query, setQuery] = useState("");
  const [bySaves, setBySaves] = useState(false);

  const search = useMemo(() => mottoSearch(archive.data?.items ?? []), [archive.data]);
  const hits = useMemo(() => {
    const savesOf = ({ motto }: Hit) => saves?.get(motto.id) ?? 0;
    return bySaves ? [...search(query)].sort((a, b) => savesOf(b) - savesOf(a)) : search(query);
  }, [search, query, bySaves, saves]);
  const list = useRef<FlashListRef<Hit>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, bySaves]);

  return (
    <ListScreen
      query={archive}
      items={hits}
      listRef={list}
      keyOf={({ motto }) => motto.id}
      action={
        <IconButton
          icon={mdiSwapVertical}
          label={t("transfer")}
          onPress={() => navigation.navigate("MottoFiles")}
        />
      }
      pinned={<QueryBox onQuery={setQuery} />}
      header={
        hits.length > 0 && (
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Label className="pl-1">{mottosText("count", { count: hits.length })}</Label>
            <Chip label={t("mostSaved")} selected={bySaves} onPress={() => setBySaves(!bySaves)} />
          </View>
        )
      }
      renderItem={({ motto, found }) => (
        <MottoCard
          motto={motto}
          found={found}
          remark={saves?.get(motto.id) ? t("savedBy", { count: saves.get(motto.id) }) : undefined}
          onOpen={() => navigation.navigate("MottoForm", { id: motto.id })}
        />
      )}
      empty={<EmptyState icon={mdiMagnify} title={t("noMatch")} />}
      footer={<Button label={t("add")} onPress={() => navigation.navigate("MottoForm")} />}
    />
  );
}
