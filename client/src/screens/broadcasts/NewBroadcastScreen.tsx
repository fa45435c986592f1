import { mdiEmailOutline, mdiSend } from "@mdi/js";
import { BROADCAST_LIMITS } from "@yearbook/common/limits/broadcasts";
import { broadcastInputSchema } from "@yearbook/common/schemas/broadcasts";
import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import { QueryView } from "../../components/feedback/QueryView";
import { WriteNotices } from "../../components/feedback/WriteNotices";
import { showToast } from "../../hooks/prompts/toast";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { Sheet } from "../../components/overlays/Sheet";
import { Caption } from "../../components/text/Typography";
import {
  useBroadcastReach,
  useSendBroadcast,
  useUnsettledBroadcasts,
} from "../../hooks/messages/useBroadcasts";
import { useForm } from "../../hooks/forms/useForm";
import { useMe } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useBroadcastsText } from "../../translations/broadcasts";
import { BroadcastCard } from "./BroadcastCard";

export default function NewBroadcastScreen({ navigation }: ScreenProps<"NewBroadcast">) {
  const t = useBroadcastsText();
  const me = useMe();
  const reach = useBroadcastReach();
  const sending = useSendBroadcast();
  const unsettled = useUnsettledBroadcasts();
  // Until it is known whether the last one went, another could mail everyone twice.
  const isHeld = unsettled.some(({ status }) => status === "sending" || status === "unconfirmed");
  const form = useForm(broadcastInputSchema, { subject: "", body: "" });
  const [previewed, setPreviewed] = useState<{ subject: string; body: string }>();
  const leftToday = reach.data?.leftToday;

  // Not `form.submit`, after which the text would count as saved.
  const preview = form.handleSubmit((words) => {
    void reach.refetch();
    setPreviewed(words);
  });

  const send = form.submit(async (body) => {
    const { recipients } = await sending.mutateAsync({ body, about: body.subject });
    setPreviewed(undefined);
    showToast(t("sent", { count: recipients }));
    navigation.popTo("Broadcasts");
  });

  return (
    <Screen footer={<Button label={t("preview")} disabled={isHeld} onPress={preview} />}>
      {!previewed && <WriteNotices writes={unsettled} />}
      {leftToday === 0 && <Notice mood="warn" text={t("noneLeft")} />}
      <TextField form={form} name="subject" editable={!form.isSubmitting} label={t("subject")} />
      <TextField
        form={form}
        name="body"
        editable={!form.isSubmitting}
        label={t("body")}
        multiline
        lines={8}
        limit={BROADCAST_LIMITS.bodyLength}
      />
      {!!leftToday && <Caption>{t("leftToday", { count: leftToday })}</Caption>}
      {previewed && (
        <Sheet
          title={t("preview")}
          onClose={() => setPreviewed(undefined)}
          footer={
            <>
              <WriteNotices writes={unsettled.filter(({ status }) => status === "unconfirmed")} />
              <SubmitButton form={form} icon={mdiSend} label={t("send")} onPress={send} />
            </>
          }
        >
          <QueryView query={reach}>
            {({ recipients, pushRecipients }) => (
              <Notice
                icon={mdiEmailOutline}
                title={t("byMail", { count: recipients })}
                text={pushRecipients ? t("byPush", { count: pushRecipients }) : undefined}
              />
            )}
          </QueryView>
          <BroadcastCard {...previewed} byline={me.displayName} />
        </Sheet>
      )}
    </Screen>
  );
}
