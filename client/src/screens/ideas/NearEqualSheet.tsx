import { inOneLine } from "@yearbook/common/rules/ideas";
import type { Idea } from "@yearbook/common/schemas/ideas";
import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Sheet } from "../../components/overlays/Sheet";
import { Body, Label } from "../../components/text/Typography";
import { showToast } from "../../hooks/prompts/toast";
import { useIdeasText } from "../../translations/ideas";
import { MergeSheet } from "./MergeSheet";

interface Props {
  pairs: readonly [Idea, Idea][];
  onKeep: () => void;
  onClose: () => void;
}

/** Before a vote opens: the shortlisted ideas that would take votes from each other. */
export function NearEqualSheet({ pairs, onKeep, onClose }: Props) {
  const t = useIdeasText();
  const [merging, setMerging] = useState<[Idea, Idea]>();
  function onMerged() {
    onClose();
    showToast(t("merge.done"));
  }
  if (merging) {
    return <MergeSheet pair={merging} onMerged={onMerged} onClose={() => setMerging(undefined)} />;
  }
  return (
    <Sheet
      title={t("shortlist.nearEqualTitle")}
      onClose={onClose}
      footer={<Button variant="outlined" label={t("shortlist.keepAll")} onPress={onKeep} />}
    >
      <Body>{t("shortlist.nearEqualText")}</Body>
      {pairs.map((pair) => (
        <Card key={pair[0].id + pair[1].id}>
          {pair.map((idea) => (
            <Label key={idea.id}>{inOneLine(idea)}</Label>
          ))}
          <Button compact label={t("shortlist.mergePair")} onPress={() => setMerging(pair)} />
        </Card>
      ))}
    </Sheet>
  );
}
