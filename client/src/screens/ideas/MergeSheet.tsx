import { inOneLine } from "@yearbook/common/rules/ideas";
import type { Idea } from "@yearbook/common/schemas/ideas";
import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { RowGroup } from "../../components/cards/RowGroup";
import { Notice } from "../../components/feedback/Notice";
import { Toggle } from "../../components/inputs/Toggle";
import { Sheet } from "../../components/overlays/Sheet";
import { Body } from "../../components/text/Typography";
import { useErrorText } from "../../hooks/api/useErrorText";
import { useMergeIdea } from "../../hooks/mottos/useIdeas";
import { useIdeasText } from "../../translations/ideas";

interface SheetProps {
  pair: [Idea, Idea];
  onMerged: () => void;
  onClose: () => void;
}

export function MergeSheet({ pair, onMerged, onClose }: SheetProps) {
  const t = useIdeasText();
  const errorText = useErrorText();
  const merging = useMergeIdea();
  const [one, other] = pair;
  const [keepsFirst, setKeepsFirst] = useState(
    !one.awaitsApproval && one.likeCount > other.likeCount,
  );
  const [kept, merged] = keepsFirst ? [one, other] : [other, one];
  // A failure shows in the sheet, which would cover a toast.
  const merge = () =>
    merging
      .mutateAsync({ params: { id: merged.id }, body: { intoId: kept.id } })
      .then(onMerged, () => {});
  return (
    <Sheet
      title={t("merge.keepTitle")}
      onClose={onClose}
      footer={<Button label={t("merge.action")} busy={merging.isPending} onPress={merge} />}
    >
      <Body>{t("merge.keepText")}</Body>
      <RowGroup>
        {pair.map((idea) => (
          <Toggle
            key={idea.id}
            inset
            kind="radio"
            label={inOneLine(idea)}
            detail={t("shortlist.likes", { count: idea.likeCount })}
            value={idea === kept}
            onChange={() => setKeepsFirst(idea === one)}
          />
        ))}
      </RowGroup>
      {merging.error && <Notice mood="warn" text={errorText(merging.error)} />}
    </Sheet>
  );
}
