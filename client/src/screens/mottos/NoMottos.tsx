import { mdiFilterOffOutline, mdiLightbulbOnOutline } from "@mdi/js";
import type { Theme } from "@yearbook/common/rules/mottos/themes";
import { View } from "react-native";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Label } from "../../components/text/Typography";
import { useMottosText } from "../../translations/mottos";
import { ThemeButtons } from "./ThemeButtons";

interface Props {
  query: string;
  /** How many would show without the filters. */
  unfiltered: number;
  onUnfilter: () => void;
  onAdd: () => void;
  themes: readonly Theme[];
  onTheme: (theme: string) => void;
}

export function NoMottos({ query, unfiltered, onUnfilter, onAdd, themes, onTheme }: Props) {
  const t = useMottosText();
  if (unfiltered > 0) {
    const label = t("empty.unfilter", { count: unfiltered });
    return (
      <EmptyState
        icon={mdiFilterOffOutline}
        title={t("empty.filteredTitle")}
        action={{ label, onPress: onUnfilter }}
      />
    );
  }
  return (
    <View>
      <EmptyState
        icon={mdiLightbulbOnOutline}
        title={t(query ? "empty.title" : "empty.archiveTitle")}
        text={query ? t("empty.text", { query }) : t("empty.archiveText")}
        action={{ label: t("empty.add"), onPress: onAdd }}
      />
      {themes.length > 0 && (
        <View className="-mt-4 gap-3">
          <Label className="text-center">{t("empty.nearThemes")}</Label>
          <ThemeButtons centred tags={themes} onOpen={onTheme} />
        </View>
      )}
    </View>
  );
}
