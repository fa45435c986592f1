import { mdiAlert, mdiClockOutline } from "@mdi/js";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Icon } from "../../components/icons/Icon";
import { confirm } from "../../hooks/prompts/confirm";
import { Body, Caption, Title } from "../../components/text/Typography";
import { isRefusal, useErrorText } from "../../hooks/api/useErrorText";
import { useIsOnline } from "../../hooks/api/useIsOnline";
import { useForumText } from "../../translations/forum";
import { useKitText } from "../../translations/kit";

interface Props {
  write: { id: string; error?: unknown; args: { body: { title?: string; body?: string } } };
  queue: Record<"retry" | "discard", (id: string) => unknown>;
}

/** A thread or post in the offline queue: waiting, or refused with its text kept. */
export function UnsentCard({ write: { id, error, args }, queue }: Props) {
  const t = useForumText();
  const kit = useKitText();
  const errorText = useErrorText();
  const waiting = useIsOnline() ? t("unsent.sending") : t("unsent.waiting");
  const { title, body } = args.body;
  const isThreadGone = isRefusal(error, "not_found");
  const reason = isThreadGone ? t("unsent.threadGone") : errorText(error);
  const tone = error ? "warn" : "muted";

  async function discard() {
    const question = { title: t("unsent.title"), message: t("unsent.message") };
    if (await confirm({ ...question, action: t("unsent.discard"), destructive: true }))
      queue.discard(id);
  }

  return (
    <Card surface={error ? "warn" : "raised"}>
      <View role="status" className="flex-row items-center gap-1.5">
        <Icon path={error ? mdiAlert : mdiClockOutline} size={16} tone={tone} />
        <Caption tone={tone} className="flex-1 font-bold">
          {error ? `${t("unsent.refused")}: ${reason}` : waiting}
        </Caption>
      </View>
      {!!title && <Title selectable>{title}</Title>}
      {!!body && <Body selectable>{body}</Body>}
      {!!error && (
        <View className="flex-row flex-wrap gap-2">
          {!isThreadGone && (
            <Button
              compact
              variant="outlined"
              label={kit("retry")}
              onPress={() => queue.retry(id)}
            />
          )}
          <Button compact variant="destructive" label={t("unsent.discard")} onPress={discard} />
        </View>
      )}
    </Card>
  );
}
