import { mdiAlert, mdiClockOutline } from "@mdi/js";
import { useState } from "react";
import { View } from "react-native";
import { Touchable } from "../../components/buttons/Touchable";
import { WriteNotices } from "../../components/feedback/WriteNotices";
import { Icon } from "../../components/icons/Icon";
import { Dialog } from "../../components/overlays/Dialog";
import { Caption, Label } from "../../components/text/Typography";
import { useWritesElsewhere, type Write } from "../../hooks/api/useWrites";
import { useLasts } from "../../hooks/screen/useLasts";
import { useWritesText } from "../../translations/writes";

/** Tells of writes that failed or are unconfirmed, wherever the person has gone since. */
export function WritesBanner() {
  const t = useWritesText();
  const { failed, unconfirmed } = useWritesElsewhere();
  const isChecking = useLasts(unconfirmed.length > 0);
  const [isOpen, setOpen] = useState(false);
  if (isOpen && failed.length === 0) setOpen(false);

  function summary(state: "failed" | "checking", writes: Write[]) {
    const count = writes.length;
    const about = count === 1 && (writes[0]?.form ? writes[0].file?.name : writes[0]?.about);
    if (state === "failed" && writes.every(({ file, form }) => file && !form))
      return t("failedPhotos", { count });
    return about ? t(`${state}This`, { about }) : t(`${state}Some`, { count });
  }

  return (
    <>
      {isChecking && (
        <View
          role="status"
          className="flex-row items-center justify-center gap-2 bg-raised px-4 py-1.5"
        >
          <Icon path={mdiClockOutline} size={16} tone="muted" />
          <Caption className="shrink" numberOfLines={2}>
            {summary("checking", unconfirmed)}
          </Caption>
        </View>
      )}
      {failed.length > 0 && (
        <View role="alert" className="bg-warn-soft">
          <Touchable
            onPress={() => setOpen(true)}
            className="min-h-11 w-full max-w-2xl flex-row items-center gap-2 self-center px-4 py-1.5"
          >
            <Icon path={mdiAlert} size={20} tone="warn" />
            <Caption tone="ink" className="flex-1" numberOfLines={2}>
              {summary("failed", failed)}
            </Caption>
            <Label tone="warn">{t("review")}</Label>
          </Touchable>
        </View>
      )}
      {isOpen && (
        <Dialog title={t("failed")} onClose={() => setOpen(false)}>
          <WriteNotices writes={failed} />
        </Dialog>
      )}
    </>
  );
}
