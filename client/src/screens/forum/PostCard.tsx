import { mdiPencilOutline, mdiTrashCanOutline } from "@mdi/js";
import type { Post } from "@yearbook/common/schemas/forum";
import { memo } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { Card } from "../../components/cards/Card";
import { Avatar } from "../../components/icons/Avatar";
import { ReportButton } from "../../components/reports/ReportButton";
import { Body, Caption, Label } from "../../components/text/Typography";
import { useClassTime } from "../../hooks/account/useClassTime";
import { useForumText } from "../../translations/forum";

interface Props {
  post: Post;
  onEdit?: (post: Post) => unknown;
  onDelete?: (post: Post) => unknown;
}

const LABEL_WORDS = 8;

export const PostCard = memo(function PostCard({ post, onEdit, onDelete }: Props) {
  const t = useForumText();
  const time = useClassTime()(post.createdAt);
  if (post.deleted) return <Caption className="px-4 py-1 italic">{t("deleted")}</Caption>;

  const author = post.authorName ?? t("formerMember");
  const text = post.body.split(/\s+/, LABEL_WORDS).join(" ");
  return (
    <Card flush className="gap-2 py-3 pl-4 pr-1" testID="post">
      <View className="flex-row items-center">
        <Avatar name={author} size={36} />
        <View className="flex-1 pl-3">
          <Label numberOfLines={1}>{author}</Label>
          <Caption>{post.editedAt ? t("edited", { time }) : time}</Caption>
        </View>
        <ReportButton kind="post" id={post.id} by={post.authorId} about={text} tone="muted" />
        {onEdit && (
          <IconButton
            icon={mdiPencilOutline}
            tone="muted"
            label={t("editThis", { text })}
            onPress={() => onEdit(post)}
          />
        )}
        {onDelete && (
          <IconButton
            icon={mdiTrashCanOutline}
            tone="muted"
            label={t("deleteThis", { text })}
            onPress={() => onDelete(post)}
          />
        )}
      </View>
      <Body selectable className="pr-3">
        {post.body}
      </Body>
    </Card>
  );
});
