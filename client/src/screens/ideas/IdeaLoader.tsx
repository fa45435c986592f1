import { mdiLightbulbOffOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { Idea } from "@yearbook/common/schemas/ideas";
import type { ReactNode } from "react";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryView } from "../../components/feedback/QueryView";
import { Spinner } from "../../components/feedback/Spinner";
import { useIdea } from "../../hooks/mottos/useIdeas";
import { useIdeasText } from "../../translations/ideas";

export function IdeaLoader({ id, children }: { id: string; children: (idea: Idea) => ReactNode }) {
  const t = useIdeasText();
  const navigation = useNavigation();
  const query = useIdea(id);
  const toList = () => navigation.navigate("Ideas", undefined, { pop: true });
  const missing = query.isFetching ? (
    <Spinner />
  ) : (
    <EmptyState
      icon={mdiLightbulbOffOutline}
      title={t("idea.goneTitle")}
      text={t("idea.goneText")}
      action={{ label: t("idea.toList"), variant: "outlined", onPress: toList }}
    />
  );
  return <QueryView query={query}>{(idea) => (idea ? children(idea) : missing)}</QueryView>;
}
