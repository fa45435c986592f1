import { mdiCrown, mdiEyeOff, mdiStar, mdiTimerSand } from "@mdi/js";
import type { Idea } from "@yearbook/common/schemas/ideas";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useIdeasText } from "../../translations/ideas";
import { LikeToggle } from "../../components/buttons/LikeToggle";
import { Touchable } from "../../components/buttons/Touchable";
import { Card } from "../../components/cards/Card";
import { Badge } from "../../components/feedback/Badge";
import { Body, Caption, Title } from "../../components/text/Typography";

export function IdeaBadge({ idea, isMotto }: { idea: Idea; isMotto?: boolean }) {
  const t = useIdeasText();
  if (idea.hidden) return <Badge mood="warn" icon={mdiEyeOff} label={t("badges.hidden")} />;
  if (idea.awaitsApproval) return <Badge icon={mdiTimerSand} label={t("badges.awaiting")} />;
  if (isMotto) return <Badge mood="success" icon={mdiCrown} label={t("badges.motto")} />;
  return idea.shortlisted && <Badge mood="idea" icon={mdiStar} label={t("badges.shortlisted")} />;
}

export function useAuthorName({ authorName, awaitsApproval }: Idea): string {
  const t = useIdeasText();
  return authorName ?? t(awaitsApproval ? "classmate" : "formerMember");
}

interface LikeProps {
  idea: Idea;
  onLike: (id: string, liked: boolean) => unknown;
}

export function IdeaLike({ idea, onLike }: LikeProps) {
  const t = useIdeasText();
  return (
    <LikeToggle
      tone="idea"
      label={t("like", { text: idea.text })}
      liked={idea.liked}
      count={idea.likeCount}
      onToggle={(liked) => onLike(idea.id, liked)}
    />
  );
}

export function IdeaCard({
  idea,
  isMotto,
  onOpen,
  onLike,
  children,
}: PropsWithChildren<LikeProps & { isMotto?: boolean; onOpen: () => void }>) {
  const author = useAuthorName(idea);
  return (
    <Card flush>
      <View className="flex-row items-center pr-2">
        <Touchable onPress={onOpen} className="flex-1 gap-0.5 rounded-2xl py-3 pl-4 pr-1">
          <Title>{idea.text}</Title>
          {!!idea.subline && <Body>{idea.subline}</Body>}
          <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <IdeaBadge idea={idea} isMotto={isMotto} />
            <Caption className="shrink">{author}</Caption>
          </View>
        </Touchable>
        <IdeaLike idea={idea} onLike={onLike} />
      </View>
      {children}
    </Card>
  );
}
