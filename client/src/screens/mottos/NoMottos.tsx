import { mdiFilterOffOutline, mdiLightbulbOnOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/feedback/EmptyState";
import { useMottosText } from "../../translations/mottos";

interface Props {
  query: string;
  /** How many would show without the filters. */
  unfiltered: number;
  onUnfilter: () => void;
}

export function NoMottos({ query, unfiltered, onUnfilter }: Props) {
  const t = useMottosText();
  const navigation = useNavigation();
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
    <EmptyState
      icon={mdiLightbulbOnOutline}
      title={t(query ? "empty.title" : "empty.archiveTitle")}
      text={query ? t("empty.text", { query }) : t("empty.archiveText")}
      action={{
        label: t("empty.add"),
        onPress: () => navigation.navigate("IdeaForm", { text: query }),
      }}
    />
  );
}
