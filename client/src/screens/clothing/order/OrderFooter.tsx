import { mdiCalendarClock, mdiLock } from "@mdi/js";
import { useState } from "react";
import { Button } from "../../../components/buttons/Button";
import { Notice } from "../../../components/feedback/Notice";
import { WriteNotices } from "../../../components/feedback/WriteNotices";
import { ClashNotice } from "../../../components/fields/ClashNotice";
import type { Clash } from "../../../hooks/forms/useEditForm";
import { useOrdering } from "../../../hooks/clothing/useRound";
import { useErrorText } from "../../../hooks/api/useErrorText";
import type { Write } from "../../../hooks/api/useWrites";
import { useClothingText } from "../../../translations/clothing";

interface Props {
  /** Those about this form's item or order, also from an earlier visit. */
  writes: Write[];
  isBusy: boolean;
  error: unknown;
  label: string;
  onPress: () => unknown;
  /** The choice that is still to be made. */
  missing?: string;
  clash?: Clash;
  /** Why nothing can be ordered or saved, though ordering is open. */
  hindrance?: string;
}

/** The order's button, or what stands in its way. */
export function OrderFooter(props: Props) {
  const { writes, isBusy, error, label, onPress, missing, clash, hindrance } = props;
  const t = useClothingText();
  const errorText = useErrorText();
  const { phase } = useOrdering();
  // A refusal from before a reopening no longer applies.
  const [outdatedError, setOutdatedError] = useState<unknown>(null);
  if (phase === "closed" && error !== outdatedError) setOutdatedError(error);

  // It may have beaten the deadline, so this outlasts the closing.
  const unconfirmed = writes.filter(({ status }) => status === "unconfirmed");
  if (unconfirmed.length > 0) return <WriteNotices writes={unconfirmed} />;
  const failed = <WriteNotices writes={writes.filter(({ status }) => status === "failed")} />;
  const obstacle = phase === "closed" ? t("round.closed") : hindrance;
  if (obstacle && !isBusy) {
    return (
      <>
        {failed}
        <Notice mood="warn" icon={mdiLock} title={obstacle} />
      </>
    );
  }
  if (phase === "notOpened") return <Notice icon={mdiCalendarClock} title={t("round.notOpened")} />;

  if (clash) return <ClashNotice clash={clash} />;

  const showsError = !!error && error !== outdatedError;
  return (
    <>
      {failed}
      {!!missing && <Notice mood="warn" text={missing} />}
      {showsError && <Notice mood="warn" text={errorText(error)} />}
      <Button label={label} busy={isBusy} onPress={onPress} />
    </>
  );
}
