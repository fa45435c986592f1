import { mdiDiceMultiple, mdiLightbulbOn } from "@mdi/js";
import type { FlashListRef } from "@shopify/flash-list";
import { filterHits } from "@yearbook/common/rules/mottos/filter";
import { nearThemes } from "@yearbook/common/rules/mottos/nearThemes";
import { mottoOfTheDay, surprise } from "@yearbook/common/rules/mottos/order";
import type { Hit } from "@yearbook/common/rules/mottos/search";
import type { Language } from "@yearbook/common/schemas/basics";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Touchable } from "../../components/buttons/Touchable";
import { Notice } from "../../components/feedback/Notice";
import { Icon } from "../../components/icons/Icon";
import { ListScreen } from "../../components/screen/ListScreen";
import { LanguageChips, TagChips } from "./FilterChips";
import { MottoPoster } from "./MottoPoster";
import { QueryBox } from "../../components/mottos/QueryBox";
import { Label } from "../../components/text/Typography";
import { useClassArchive } from "../../hooks/mottos/useMottos";
import { useLettering } from "../../hooks/prints/useLettering";
import { serverNow } from "../../hooks/api/useServerNow";
import type { ScreenProps } from "../../routes/types";
import { useLanguage } from "../../translations/i18n";
import { useMottosText } from "../../translations/mottos";
import { NoMottos } from "./NoMottos";
import { SaveableMotto } from "./SaveableMotto";

export function MottoArchiveScreen({ navigation, route }: ScreenProps<"Mottos">) {
  const t = useMottosText();
  const ownLanguage = useLanguage();
  const archive = useClassArchive();
  const { data } = archive;
  // A motto's page needs it before it can ask for its hoodie.
  useLettering();
  const [query, setQuery] = useState("");
  const [language, setLanguage] = useState<Language>();
  const tag = route.params?.tag;
  const setTag = useCallback((tag?: string) => navigation.setParams({ tag }), [navigation]);

  const matches = useMemo(() => data?.search(query) ?? [], [data, query]);
  const { hits, tagCounts, languageCounts } = useMemo(
    () => filterHits(matches, { tag, language }),
    [matches, tag, language],
  );
  const themes = useMemo(
    () => (data?.mottos.length && matches.length === 0 ? nearThemes(data.search, query) : []),
    [data, matches, query],
  );
  // The box keeps its own text, so that typing never waits for the list; a new key empties it.
  const [boxKey, setBoxKey] = useState(0);
  function browseTheme(theme: string) {
    setBoxKey(boxKey + 1);
    setQuery("");
    setTag(theme);
  }
  const addAsIdea = () => navigation.navigate("IdeaForm", { text: query.trim() });

  const list = useRef<FlashListRef<Hit>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, tag, language]);

  const isBrowsing = !query.trim();
  const featured =
    isBrowsing && !tag && !language && data && mottoOfTheDay(data.mottos, serverNow());
  const open = (id?: string) => id && navigation.navigate("Motto", { id });
  const surpriseMe = () =>
    open(
      surprise(
        hits.map(({ motto }) => motto),
        { language: ownLanguage },
        Math.random(),
      )?.id,
    );
  const ideasButton = useMemo(
    () => (
      <Touchable
        aria-label={t("ourIdeas")}
        onPress={() => navigation.navigate("Ideas")}
        className="min-h-11 flex-row items-center gap-1 rounded-xl px-3"
      >
        <Icon path={mdiLightbulbOn} size={20} tone="idea" />
        <Label tone="idea">{t("ideas")}</Label>
      </Touchable>
    ),
    [navigation, t],
  );

  return (
    <ListScreen
      query={archive}
      items={hits}
      listRef={list}
      keyOf={({ motto }) => motto.id}
      action={ideasButton}
      pinned={
        <>
          <QueryBox key={boxKey} onQuery={setQuery} />
          {data && (
            <TagChips mottos={data.mottos} counts={tagCounts} value={tag} onChange={setTag} />
          )}
        </>
      }
      header={
        matches.length > 0 && (
          <>
            {featured && (
              <Touchable onPress={() => open(featured.id)}>
                <MottoPoster motto={featured} kicker={t("today")} />
              </Touchable>
            )}
            {hits[0]?.partly && (
              <Notice text={t("empty.partly", { query: query.trim() })}>
                <Button compact variant="outlined" label={t("empty.add")} onPress={addAsIdea} />
              </Notice>
            )}
            {isBrowsing && hits.length > 0 && (
              <Button icon={mdiDiceMultiple} label={t("surprise")} onPress={surpriseMe} />
            )}
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <Label aria-live="polite" className="pl-1">
                {t("count", { count: hits.length })}
              </Label>
              <LanguageChips counts={languageCounts} value={language} onChange={setLanguage} />
            </View>
          </>
        )
      }
      renderItem={({ motto, found }) => <SaveableMotto motto={motto} found={found} />}
      empty={
        <NoMottos
          query={query.trim()}
          unfiltered={matches.length}
          onAdd={addAsIdea}
          themes={themes}
          onTheme={browseTheme}
          onUnfilter={() => {
            setTag(undefined);
            setLanguage(undefined);
          }}
        />
      }
    />
  );
}
