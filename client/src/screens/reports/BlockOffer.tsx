import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Caption } from "../../components/text/Typography";
import { showToast } from "../../hooks/prompts/toast";
import { useBlock, useBlocks, useUnblock } from "../../hooks/reports/useBlocks";
import { useReportsText } from "../../translations/reports";

export function BlockOffer({ userId, name }: { userId: string; name: string }) {
  const t = useReportsText();
  const block = useBlock();
  const unblock = useUnblock();
  const isBlocked = useBlocks().data?.items.some((each) => each.userId === userId);
  const args = { params: { userId } };
  return (
    <Card className="gap-3">
      <Caption>{t("block.effect")}</Caption>
      {isBlocked ? (
        <Button
          variant="outlined"
          label={t("block.liftFor", { name })}
          onPress={() => unblock.run(args)}
        />
      ) : (
        <Button
          variant="outlined"
          label={t("block.action", { name })}
          busy={block.isPending}
          onPress={async () => (await block.run(args)) && showToast(t("block.done", { name }))}
        />
      )}
    </Card>
  );
}
