import { mdiAccountCancelOutline } from "@mdi/js";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListScreen } from "../../components/screen/ListScreen";
import { Label } from "../../components/text/Typography";
import { useBlocks, useUnblock } from "../../hooks/reports/useBlocks";
import { useReportsText } from "../../translations/reports";

export default function BlockedScreen() {
  const t = useReportsText();
  const blocks = useBlocks();
  const unblock = useUnblock();
  return (
    <ListScreen
      query={blocks}
      items={blocks.data?.items}
      keyOf={({ userId }) => userId}
      renderItem={({ userId, name }) => (
        <Card className="flex-row flex-wrap items-center gap-2">
          <Label className="grow basis-[7rem]">{name}</Label>
          <Button
            compact
            variant="outlined"
            label={t("block.lift")}
            aria-label={t("block.liftFor", { name })}
            onPress={() => unblock.run({ params: { userId } })}
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon={mdiAccountCancelOutline}
          title={t("block.empty")}
          text={t("block.emptyText")}
        />
      }
    />
  );
}
