import { mdiAlert, mdiClockOutline } from "@mdi/js";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Icon } from "../../components/icons/Icon";
import { confirm } from "../../hooks/prompts/confirm";
import { showToast } from "../../hooks/prompts/toast";
import { Body, Caption, Title } from "../../components/text/Typography";
import { isRefusal, useErrorText } from "../../hooks/api/useErrorText";
import { useIsOnline } from "../../hooks/api/useIsOnline";
import { canRetry, errorOf, recallWrite, retryWrite, type Write } from "../../hooks/api/useWrites";
import { useForumText } from "../../translations/forum";
import { useKitText } from "../../translations/kit";
import { useWritesText } from "../../translations/writes";

export interface Words {
  title?: string;
  body?: string;
}

export const wordsOf = ({ args, replacement }: Write) => (replacement ?? args).body as Words;

/** A thread or post that the server does not list yet: waiting, or refused with its text kept. */
export function UnsentCard({ write, onEdit }: { write: Write; onEdit: (write: Write) => void }) {
  const t = useForumText();
  const kit = useKitText();
  const writes = useWritesText();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const { id, status } = write;
  if (status === "recalled" && !write.replacement) return null;

  const { title, body } = wordsOf(write);
  const error = errorOf(write);
  const reason = isRefusal(error, "not_found") ? t("unsent.threadGone") : errorText(error);
  const tone = error ? "warn" : "muted";
  const progress =
    status === "saved" ? t("unsent.sent") : isOnline ? writes("sending") : t("unsent.waiting");

  async function discard() {
    const question = { title: writes("discardTitle"), message: writes("discardMessage") };
    if (await confirm({ ...question, action: writes("discard"), destructive: true }))
      await recallWrite(id).catch((failure: unknown) => showToast(errorText(failure), "warn"));
  }

  return (
    <Card surface={error ? "warn" : "raised"}>
      <View role="status" className="flex-row items-center gap-1.5">
        <Icon path={error ? mdiAlert : mdiClockOutline} size={16} tone={tone} />
        <Caption tone={tone} className="flex-1 font-bold">
          {error ? `${t("unsent.refused")}: ${reason}` : progress}
        </Caption>
      </View>
      {!!title && <Title selectable>{title}</Title>}
      {!!body && <Body selectable>{body}</Body>}
      {status !== "saved" && (
        <View className="flex-row flex-wrap gap-2">
          {error && canRetry(write) && (
            <Button
              compact
              variant="outlined"
              label={kit("retry")}
              onPress={() => retryWrite(id)}
            />
          )}
          {canRetry(write) && (
            <Button compact variant="outlined" label={kit("edit")} onPress={() => onEdit(write)} />
          )}
          <Button compact variant="destructive" label={writes("discard")} onPress={discard} />
        </View>
      )}
    </Card>
  );
}
