import { mdiForumOutline, mdiPlus } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListScreen } from "../../components/screen/ListScreen";
import { usePendingThreads, useThreads } from "../../hooks/messages/useForum";
import { useMe } from "../../hooks/account/useSession";
import { useForumText } from "../../translations/forum";
import { ThreadCard } from "./ThreadCard";
import { unlisted } from "./unlisted";
import { useUnsentCards } from "./useUnsentCards";

export default function ForumScreen() {
  const t = useForumText();
  const navigation = useNavigation();
  const me = useMe();
  const query = useThreads();
  const pending = usePendingThreads(query);
  const threads = query.data?.pages.flatMap((page) => page.items);
  const start = () => navigation.navigate("NewThread");

  const own = (threads ?? [])
    .filter(({ authorId }) => authorId === me.id)
    .map(({ title, createdAt }) => ({ text: title, createdAt }));
  const unsent = unlisted(pending, ({ args }) => args.body.title, own);
  const { cards, sheet } = useUnsentCards(unsent);

  return (
    <>
      <ListScreen
        query={query}
        items={threads}
        keyOf={({ id }) => id}
        action={
          <View className="pr-2">
            <IconButton filled icon={mdiPlus} label={t("newThread")} onPress={start} />
          </View>
        }
        header={unsent.length > 0 && cards}
        renderItem={(thread) => (
          <ThreadCard
            thread={thread}
            onPress={() => navigation.navigate("Thread", { id: thread.id })}
          />
        )}
        empty={
          unsent.length === 0 && (
            <EmptyState
              icon={mdiForumOutline}
              title={t("empty.title")}
              text={t("empty.text")}
              action={{ label: t("empty.action"), onPress: start }}
            />
          )
        }
      />
      {sheet}
    </>
  );
}
