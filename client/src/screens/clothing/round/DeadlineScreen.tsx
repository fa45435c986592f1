import { mdiLock, mdiLockOpenVariant } from "@mdi/js";
import { Button } from "../../../components/buttons/Button";
import { Row } from "../../../components/cards/Row";
import { RowGroup } from "../../../components/cards/RowGroup";
import { QueryView } from "../../../components/feedback/QueryView";
import { Screen } from "../../../components/screen/Screen";
import { confirm } from "../../../hooks/prompts/confirm";
import {
  useCloseRound,
  useOrdering,
  useReopenRound,
  useRoundChanges,
} from "../../../hooks/clothing/useRound";
import { useCurrentClass } from "../../../hooks/account/useSession";
import { useClothingText } from "../../../translations/clothing";
import { useFormats } from "../useFormats";
import { DeadlineForm } from "./DeadlineForm";
import { RoundCard } from "./RoundCard";

function CloseOrReopen({ isOpen }: { isOpen: boolean }) {
  const t = useClothingText();
  const close = useCloseRound();
  const reopen = useReopenRound();
  const [verb, mutation] = isOpen ? (["close", close] as const) : (["reopen", reopen] as const);
  const action = t(isOpen ? "round.closeNow" : "round.reopenHour");

  async function ask() {
    const question = { title: t(`round.${verb}Title`), message: t(`round.${verb}Message`) };
    if (await confirm({ ...question, action, destructive: isOpen })) await mutation.run({});
  }
  return (
    <Button
      variant={isOpen ? "destructive" : "outlined"}
      icon={isOpen ? mdiLock : mdiLockOpenVariant}
      label={action}
      busy={mutation.isPending}
      onPress={ask}
    />
  );
}

function History() {
  const t = useClothingText();
  const { when } = useFormats();
  return (
    <QueryView query={useRoundChanges()}>
      {({ items }) =>
        items.length > 0 && (
          <RowGroup title={t("round.history")}>
            {items.map(({ id, kind, deadline, byName, createdAt }) => (
              <Row
                key={id}
                label={t(`round.kinds.${kind}`, { deadline: when(deadline, "short") })}
                detail={t("round.by", {
                  name: byName ?? t("round.formerMember"),
                  when: when(createdAt, "short"),
                })}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}

export default function DeadlineScreen() {
  const { isOrganiser } = useCurrentClass();
  const ordering = useOrdering();
  const { query, phase, deadline } = ordering;
  return (
    <Screen onRefresh={() => query.refetch()}>
      <QueryView query={query}>
        {() => (
          <>
            <RoundCard ordering={ordering} />
            {isOrganiser && <DeadlineForm ordering={ordering} />}
            {isOrganiser && deadline !== null && <CloseOrReopen isOpen={phase === "open"} />}
            <History />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
