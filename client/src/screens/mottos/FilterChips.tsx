import { THEME_KEYS, tagKey, tagLabel, themeOf } from "@yearbook/common/rules/mottos/themes";
import type { Language } from "@yearbook/common/schemas/basics";
import type { Motto } from "@yearbook/common/schemas/mottos";
import { memo, useEffect, useMemo, useRef, useState } from "react";
import { Platform, ScrollView, View, useWindowDimensions } from "react-native";
import { useLanguage } from "../../translations/i18n";
import { useMottosText } from "../../translations/mottos";
import { Chip } from "../../components/inputs/Chip";
import { ThemeTile } from "../../components/mottos/ThemeTile";

const MOST_OTHER_TAGS = 20;
const NARROWEST_CHIP = 80;

interface TagChipProps {
  value: string;
  name: string;
  count: number;
  selected: boolean;
  onChange: (value: string | undefined) => void;
}

const TagChip = memo(function TagChip({ value, name, count, selected, onChange }: TagChipProps) {
  return (
    <Chip
      label={`${name} ${count}`}
      selected={selected}
      leading={!selected && <ThemeTile tags={[value]} size={24} />}
      onPress={() => onChange(selected ? undefined : value)}
    />
  );
});

/** By key, each with one of its spellings: the themes, then the operator's own tags. */
function tagsOf(mottos: readonly Motto[]) {
  const spellings = new Set(mottos.flatMap(({ tags }) => tags));
  const others = [...spellings].filter((tag) => !themeOf(tag));
  return new Map([...THEME_KEYS, ...others].map((tag) => [tagKey(tag), tag]));
}

interface TagProps {
  mottos: readonly Motto[];
  counts: Map<string, number>;
  value: string | undefined;
  onChange: (tag: string | undefined) => void;
}

/** The tags that would show something. The chosen one leads, where it cannot be scrolled past. */
export function TagChips({ mottos, counts, value, onChange }: TagProps) {
  const t = useMottosText();
  const language = useLanguage();
  const tags = useMemo(() => tagsOf(mottos), [mottos]);
  const offered = [...tags.keys()].filter((key) => key !== value && counts.has(key));
  const keys = [
    ...(value ? [value] : []),
    ...offered.slice(0, THEME_KEYS.length + MOST_OTHER_TAGS),
  ];
  const row = useRef<ScrollView>(null);
  useEffect(() => {
    row.current?.scrollTo({ x: 0, animated: false });
  }, [value]);
  // As in a list, what lies out of sight is drawn once the row moves.
  const [hasMoved, setMoved] = useState(false);
  const inSight = Math.ceil(useWindowDimensions().width / NARROWEST_CHIP);
  return (
    <ScrollView
      ref={row}
      horizontal
      onScroll={() => setMoved(true)}
      keyboardShouldPersistTaps="handled"
      // A mouse needs the bar.
      showsHorizontalScrollIndicator={Platform.OS === "web"}
      className="-mx-4"
    >
      <View role="group" aria-label={t("themes")} className="flex-row gap-2 px-4">
        {(hasMoved ? keys : keys.slice(0, inSight)).map((key) => (
          <TagChip
            key={key}
            value={key}
            name={tagLabel(tags.get(key) ?? key, language)}
            count={counts.get(key) ?? 0}
            selected={key === value}
            onChange={onChange}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface LanguageProps {
  counts: Record<Language, number>;
  value: Language | undefined;
  onChange: (language: Language | undefined) => void;
}

export function LanguageChips({ counts, value, onChange }: LanguageProps) {
  const t = useMottosText();
  return (
    <View role="group" aria-label={t("language")} className="max-w-full flex-row flex-wrap gap-2">
      {(["de", "en"] as const).map((language) => (
        <Chip
          key={language}
          label={`${t(`languages.${language}`)} ${counts[language]}`}
          selected={language === value}
          onPress={() => onChange(language === value ? undefined : language)}
        />
      ))}
    </View>
  );
}
