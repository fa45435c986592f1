import { mdiLock, mdiLockOpenVariant, mdiPlusBoxMultipleOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { Round } from "@yearbook/common/schemas/rounds";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { Row } from "../../../components/cards/Row";
import { RowGroup } from "../../../components/cards/RowGroup";
import { Section } from "../../../components/cards/Section";
import { QueryView } from "../../../components/feedback/QueryView";
import { Screen } from "../../../components/screen/Screen";
import { Body, Title } from "../../../components/text/Typography";
import { confirm } from "../../../hooks/prompts/confirm";
import {
  useCloseRound,
  useOrdering,
  useReopenRound,
  useRoundChanges,
} from "../../../hooks/clothing/useRound";
import { useCurrentClass } from "../../../hooks/account/useSession";
import { useClothingText } from "../../../translations/clothing";
import { useRoundsText } from "../../../translations/rounds";
import { useFormats } from "../useFormats";
import { DeadlineForm } from "./DeadlineForm";
import { RoundCard } from "./RoundCard";
import { ShareDeadline } from "./ShareDeadline";

function CloseNow({ round }: { round: Round }) {
  const t = useClothingText();
  const rounds = useRoundsText();
  const close = useCloseRound();
  const action = t("round.closeNow");

  async function ask() {
    const message = round.quiet ? rounds("deadline.closeQuietMessage") : t("round.closeMessage");
    if (await confirm({ title: t("round.closeTitle"), message, action, destructive: true }))
      await close.run({ body: { roundId: round.id } });
  }
  return (
    <Button
      variant="destructive"
      icon={mdiLock}
      label={action}
      busy={close.isPending}
      onPress={ask}
    />
  );
}

function Latecomer({ round }: { round: Round }) {
  const t = useClothingText();
  const rounds = useRoundsText();
  const navigation = useNavigation();
  const reopen = useReopenRound();
  const action = t("round.reopenHour");

  async function ask() {
    const message = rounds("deadline.latecomerMessage");
    if (await confirm({ title: t("round.reopenTitle"), message, action }))
      await reopen.run({ body: { roundId: round.id, notify: false } });
  }
  return (
    <RowGroup>
      <View className="gap-3 p-4">
        <View>
          <Title>{rounds("deadline.latecomer")}</Title>
          <Body>{rounds("deadline.latecomerText")}</Body>
        </View>
        <Button icon={mdiLockOpenVariant} label={action} busy={reopen.isPending} onPress={ask} />
      </View>
      {!!round.listedAt && (
        <Row
          icon={mdiPlusBoxMultipleOutline}
          label={rounds("start.action")}
          detail={rounds("start.instead")}
          onPress={() => navigation.navigate("NewRound")}
        />
      )}
    </RowGroup>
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
  const t = useRoundsText();
  const { isOrganiser } = useCurrentClass();
  const ordering = useOrdering();
  const { query, phase, deadline } = ordering;
  return (
    <Screen onRefresh={() => query.refetch()}>
      <QueryView query={query}>
        {(round) => (
          <>
            <RoundCard ordering={ordering} />
            {phase === "open" && <ShareDeadline round={round} deadline={deadline} />}
            {isOrganiser && (
              <>
                {phase === "closed" && <Latecomer round={round} />}
                <Section
                  title={
                    deadline
                      ? t(phase === "open" ? "deadline.change" : "deadline.longer")
                      : undefined
                  }
                >
                  <DeadlineForm ordering={ordering} round={round} />
                </Section>
                {phase === "open" && <CloseNow round={round} />}
              </>
            )}
            <History />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
