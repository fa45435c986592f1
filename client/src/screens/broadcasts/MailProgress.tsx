import { mdiClockOutline } from "@mdi/js";
import type { Broadcast } from "@yearbook/common/schemas/broadcasts";
import { Badge } from "../../components/feedback/Badge";
import { useBroadcastsText } from "../../translations/broadcasts";

export function MailProgress({ waiting, failed }: NonNullable<Broadcast["mails"]>) {
  const t = useBroadcastsText();
  return (
    <>
      {waiting > 0 && <Badge icon={mdiClockOutline} label={t("waiting", { count: waiting })} />}
      {failed > 0 && <Badge mood="warn" label={t("failed", { count: failed })} />}
    </>
  );
}
