import { mdiCalendarClock, mdiLock, mdiRefresh } from "@mdi/js";
import { useState, type ReactNode } from "react";
import { Button } from "../../../components/buttons/Button";
import { Notice } from "../../../components/feedback/Notice";
import { useOrdering } from "../../../hooks/clothing/useRound";
import { isRefusal, useErrorText } from "../../../hooks/api/useErrorText";
import type { SureWrite } from "../../../hooks/api/useSureWrite";
import { useClothingText } from "../../../translations/clothing";

interface Props {
  write: SureWrite;
  label: string;
  onPress: () => unknown;
  /** The choice that is still to be made. */
  missing?: string;
  /** Something to read before pressing the button. */
  warning?: ReactNode;
}

/** The order's button, or what stands in its way. */
export function OrderFooter({ write, label, onPress, missing, warning }: Props) {
  const t = useClothingText();
  const errorText = useErrorText();
  const { phase } = useOrdering();
  const { isBusy, isUncertain, error } = write;
  // A refusal from before a reopening no longer applies.
  const [outdatedError, setOutdatedError] = useState<unknown>();
  if (phase === "closed" && error !== outdatedError) setOutdatedError(error);

  // The first attempt may have beaten the deadline, so this outlasts the closing.
  if (isUncertain) {
    const text = isBusy ? t("order.checking") : `${errorText(error)}\n${t("order.checkHint")}`;
    return (
      <>
        <Notice mood="warn" title={t("order.unconfirmed")} text={text} />
        <Button icon={mdiRefresh} label={t("order.check")} busy={isBusy} onPress={write.check} />
      </>
    );
  }
  if (phase === "closed" && !isBusy) {
    return <Notice mood="warn" icon={mdiLock} title={t("round.closed")} />;
  }
  if (phase === "notOpened") return <Notice icon={mdiCalendarClock} title={t("round.notOpened")} />;

  const isExplained = !!warning && isRefusal(error, "order_changed");
  const showsError = !!error && error !== outdatedError && !isExplained;
  return (
    <>
      {!isBusy && warning}
      {!!missing && <Notice mood="warn" text={missing} />}
      {showsError && <Notice mood="warn" text={errorText(error)} />}
      <Button label={label} busy={isBusy} onPress={onPress} />
    </>
  );
}
