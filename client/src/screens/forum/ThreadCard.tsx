import { mdiChevronRight } from "@mdi/js";
import type { Thread } from "@yearbook/common/schemas/forum";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Avatar } from "../../components/icons/Avatar";
import { Icon } from "../../components/icons/Icon";
import { Caption, Title } from "../../components/text/Typography";
import { useClassTime } from "../../hooks/account/useClassTime";
import { useForumText } from "../../translations/forum";

export function ThreadCard({ thread, onPress }: { thread: Thread; onPress: () => unknown }) {
  const t = useForumText();
  const timeOf = useClassTime();
  const author = thread.authorName ?? t("formerMember");
  return (
    <Card flush onPress={onPress} className="flex-row items-center gap-3 py-3 pl-4 pr-2">
      <Avatar name={author} />
      <View className="flex-1">
        <Title>{thread.title}</Title>
        <Caption numberOfLines={1}>{author}</Caption>
        <Caption>{`${t("posts", { count: thread.postCount })} · ${timeOf(thread.activeAt)}`}</Caption>
      </View>
      <Icon path={mdiChevronRight} tone="muted" />
    </Card>
  );
}
