import { mdiBullhornOutline, mdiTrashCanOutline } from "@mdi/js";
import type { Broadcast } from "@yearbook/common/schemas/broadcasts";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { WriteNotices } from "../../components/feedback/WriteNotices";
import { ListScreen } from "../../components/screen/ListScreen";
import { confirm } from "../../hooks/prompts/confirm";
import {
  useBroadcasts,
  useDeleteBroadcast,
  useUnsettledBroadcasts,
} from "../../hooks/messages/useBroadcasts";
import { useClassTime } from "../../hooks/account/useClassTime";
import { useCurrentClass } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useBroadcastsText } from "../../translations/broadcasts";
import { useForumAction } from "../forum/useForumAction";
import { BroadcastCard } from "./BroadcastCard";
import { MailProgress } from "./MailProgress";
import { PushOffer } from "./PushOffer";

export default function BroadcastsScreen({ navigation }: ScreenProps<"Broadcasts">) {
  const t = useBroadcastsText();
  const timeOf = useClassTime();
  const { isOrganiser } = useCurrentClass();
  const query = useBroadcasts();
  const unsettled = useUnsettledBroadcasts();
  const deletion = useDeleteBroadcast();
  const items = query.data?.pages.flatMap((page) => page.items);
  const askInForum = useForumAction();
  const write = () => navigation.navigate("NewBroadcast");

  async function remove({ id }: Broadcast) {
    const question = t("delete", { returnObjects: true });
    if (await confirm({ ...question, destructive: true })) await deletion.run({ params: { id } });
  }

  return (
    <ListScreen
      query={query}
      items={items}
      keyOf={({ id }) => id}
      header={
        <>
          <WriteNotices writes={unsettled} />
          <PushOffer />
        </>
      }
      renderItem={(broadcast) => (
        <BroadcastCard
          subject={broadcast.subject}
          body={broadcast.body}
          byline={`${broadcast.senderName ?? t("organisers")} · ${timeOf(broadcast.sentAt)}`}
          action={
            isOrganiser && (
              <IconButton
                icon={mdiTrashCanOutline}
                tone="muted"
                label={t("deleteThis", { subject: broadcast.subject })}
                onPress={() => remove(broadcast)}
              />
            )
          }
        >
          {broadcast.mails && <MailProgress {...broadcast.mails} />}
        </BroadcastCard>
      )}
      empty={
        <EmptyState
          icon={mdiBullhornOutline}
          title={t("empty.title")}
          text={t(isOrganiser ? "empty.organiser" : "empty.member")}
          action={isOrganiser ? { label: t("empty.action"), onPress: write } : askInForum}
        />
      }
      footer={
        isOrganiser &&
        !!items?.length && <Button icon={mdiBullhornOutline} label={t("write")} onPress={write} />
      }
    />
  );
}
