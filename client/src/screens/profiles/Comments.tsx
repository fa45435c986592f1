import { mdiPencilOutline, mdiTrashCanOutline } from "@mdi/js";
import type { ProfileComment } from "@yearbook/common/schemas/profiles";
import { useState } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { Card } from "../../components/cards/Card";
import { Section } from "../../components/cards/Section";
import { QueryView, type Loadable } from "../../components/feedback/QueryView";
import { ReportButton } from "../../components/reports/ReportButton";
import { confirm } from "../../hooks/prompts/confirm";
import { Body, Label } from "../../components/text/Typography";
import {
  useCreateComment,
  useDeleteComment,
  useUpdateComment,
} from "../../hooks/yearbook/useProfiles";
import { useCurrentClass, useMe } from "../../hooks/account/useSession";
import { useKitText } from "../../translations/kit";
import { useProfilesText } from "../../translations/profiles";
import { CommentForm } from "./CommentForm";
import { HiddenComments } from "./HiddenComments";

function CommentCard({ comment, isOnOwn }: { comment: ProfileComment; isOnOwn: boolean }) {
  const { id, text, authorId, authorName } = comment;
  const t = useProfilesText();
  const kit = useKitText();
  const updateComment = useUpdateComment();
  const deleteComment = useDeleteComment();
  const { isOrganiser } = useCurrentClass();
  const isAuthor = useMe().id === authorId;
  const [isEditing, setEditing] = useState(false);

  async function remove() {
    const question = t("comments.delete", { returnObjects: true });
    if (await confirm({ ...question, destructive: true }))
      await deleteComment.run({ params: { id } });
  }

  if (isEditing) {
    return (
      <Card surface="raised">
        <CommentForm
          label={t("comments.edit")}
          action={kit("save")}
          text={text}
          onSave={(body) => updateComment.mutateAsync({ params: { id }, body })}
          onClose={() => setEditing(false)}
        />
      </Card>
    );
  }
  return (
    <Card flush surface="raised" className="pb-3 pl-4 pr-1">
      <View className="min-h-11 flex-row items-center">
        <Label className="flex-1">{authorName}</Label>
        <ReportButton kind="comment" id={id} by={authorId} about={text} tone="muted" />
        {isAuthor && (
          <IconButton
            icon={mdiPencilOutline}
            tone="muted"
            label={t("comments.edit")}
            onPress={() => setEditing(true)}
          />
        )}
        {(isAuthor || isOnOwn || isOrganiser) && (
          <IconButton
            icon={mdiTrashCanOutline}
            tone="muted"
            label={t("comments.deleteBy", { name: authorName ?? "" })}
            onPress={remove}
          />
        )}
      </View>
      <Body selectable className="pr-3">
        {text}
      </Body>
    </Card>
  );
}

interface Props {
  profileId: string;
  ownerName: string;
  isOwn: boolean;
  query: Loadable<{ items: ProfileComment[]; hiddenIds?: string[] }>;
}

export function Comments({ profileId, ownerName, isOwn, query }: Props) {
  const t = useProfilesText();
  const createComment = useCreateComment();
  return (
    <Section title={t("comments.title")}>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Body tone="muted" className="pl-1">
              {t(isOwn ? "comments.noneOnOwn" : "comments.none")}
            </Body>
          ) : (
            items.map((comment) => (
              <CommentCard key={comment.id} comment={comment} isOnOwn={isOwn} />
            ))
          )
        }
      </QueryView>
      <HiddenComments ids={query.data?.hiddenIds ?? []} />
      {!isOwn && (
        <View className="gap-2 pt-2">
          <CommentForm
            label={t("comments.write", { name: ownerName })}
            action={t("comments.post")}
            onSave={(body) => createComment.mutateAsync({ params: { id: profileId }, body })}
          />
        </View>
      )}
    </Section>
  );
}
