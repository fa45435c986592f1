import { mdiForumOutline } from "@mdi/js";
import type { Post } from "@yearbook/common/schemas/forum";
import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ReportButton } from "../../components/reports/ReportButton";
import { ListScreen } from "../../components/screen/ListScreen";
import { confirm } from "../../hooks/prompts/confirm";
import { Caption, Heading } from "../../components/text/Typography";
import {
  useDeletePost,
  useEditPost,
  usePendingPosts,
  usePosts,
  useReply,
  useThread,
} from "../../hooks/messages/useForum";
import { useCurrentClass, useMe } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useForumText } from "../../translations/forum";
import { DeleteThreadButton } from "./DeleteThreadButton";
import { EditPostSheet } from "./EditPostSheet";
import { PostCard } from "./PostCard";
import { ReplyBox } from "./ReplyBox";
import { unlisted } from "./unlisted";
import { useListEnd } from "./useListEnd";
import { useUnsentCards } from "./useUnsentCards";

/** A longer title does not fit the header's two lines. */
const HEADER_LETTERS = 36;

export default function ThreadScreen({ navigation, route }: ScreenProps<"Thread">) {
  const { id } = route.params;
  const t = useForumText();
  const me = useMe();
  const { isOrganiser } = useCurrentClass();
  const thread = useThread(id);
  const query = usePosts(id);
  const pending = usePendingPosts(id, query);
  const enqueue = useReply();
  const editPost = useEditPost();
  const { run: deletePost } = useDeletePost();
  const [edited, setEdited] = useState<Post>();
  const pages = query.data?.pages;
  const posts = useMemo(() => pages?.flatMap((page) => page.items).reverse() ?? [], [pages]);

  const isOwn = ({ authorId }: { authorId: string | null }) => authorId === me.id;
  const unsent = unlisted(
    pending,
    ({ args }) => args.body.body,
    posts.filter(isOwn).map(({ body, createdAt }) => ({ text: body, createdAt })),
  );
  const { cards, sheet } = useUnsentCards(unsent);
  const isUnanswered = posts.every((post) => post.deleted || isOwn(post));
  const mayDelete = thread && (isOrganiser || (isOwn(thread) && isUnanswered));
  const { follow, ...end } = useListEnd<Post>(posts.length, unsent.at(-1)?.id ?? posts.at(-1)?.id);

  const reply = useCallback(
    async (body: { body: string }) => {
      follow();
      await enqueue({ params: { id }, body });
    },
    [follow, enqueue, id],
  );

  const remove = useCallback(
    async (post: Post) => {
      const question = t("deletePost", { returnObjects: true });
      if (await confirm({ ...question, destructive: true }))
        await deletePost({ params: { id: post.id } });
    },
    [t, deletePost],
  );

  return (
    <>
      <ListScreen
        title={thread?.title}
        action={
          thread && (
            <>
              <ReportButton kind="thread" id={id} by={thread.authorId} about={thread.title} />
              {mayDelete && <DeleteThreadButton thread={thread} onDeleted={navigation.goBack} />}
            </>
          )
        }
        query={query}
        items={posts}
        listRef={end.listRef}
        keyOf={(post) => post.id}
        header={
          <View className="gap-2 px-1">
            {thread && thread.title.length > HEADER_LETTERS && <Heading>{thread.title}</Heading>}
            {thread && (
              <Caption>{t("startedBy", { name: thread.authorName ?? t("formerMember") })}</Caption>
            )}
            {query.hasNextPage && (
              <Button
                variant="outlined"
                label={t("earlier")}
                busy={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </View>
        }
        renderItem={(post) => (
          <PostCard
            post={post}
            onEdit={isOwn(post) ? setEdited : undefined}
            onDelete={isOwn(post) || isOrganiser ? remove : undefined}
          />
        )}
        empty={
          unsent.length === 0 && (
            <EmptyState icon={mdiForumOutline} {...t("noPosts", { returnObjects: true })} />
          )
        }
        listProps={{
          // Older posts lie above, so the end of the list loads nothing.
          onEndReached: undefined,
          ...end.listProps,
          ListFooterComponent: <View className="gap-3 p-1.5">{cards}</View>,
        }}
        footer={<ReplyBox onSend={reply} />}
      />
      {edited && (
        <EditPostSheet
          words={{ body: edited.body }}
          onSave={({ body = "" }, { whole }) =>
            editPost.mutateAsync({ params: { id: edited.id }, body: { ...whole, body } })
          }
          onClose={() => setEdited(undefined)}
        />
      )}
      {sheet}
    </>
  );
}
