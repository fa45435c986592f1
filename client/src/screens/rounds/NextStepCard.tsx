import { mdiTable } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { Overview } from "@yearbook/common/schemas/printer";
import type { Round } from "@yearbook/common/schemas/rounds";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Notice } from "../../components/feedback/Notice";
import type { Loadable } from "../../components/feedback/QueryView";
import { Body, Caption, Title } from "../../components/text/Typography";
import { useMoney } from "../../hooks/account/useMoney";
import { useErrorText } from "../../hooks/api/useErrorText";
import { useKitText } from "../../translations/kit";
import { usePrinterText } from "../../translations/printer";
import { useRoundsText } from "../../translations/rounds";
import { STAGES, useNextStep, type Step } from "./useNextStep";

function Stages({ stage }: Pick<Step, "stage">) {
  const t = useRoundsText();
  const reached = stage ? STAGES.indexOf(stage) : STAGES.length;
  const passed = stage ? "bg-chosen" : "bg-success";
  return (
    <>
      <View aria-hidden className="flex-row gap-1">
        {STAGES.map((name, at) => (
          <View
            key={name}
            className={`h-1.5 flex-1 rounded-full ${at < reached ? passed : at === reached ? "bg-fill" : "bg-canvas"}`}
          />
        ))}
      </View>
      {stage && (
        <Caption>
          {t("stage", { number: reached + 1, count: STAGES.length, name: t(`stages.${stage}`) })}
        </Caption>
      )}
    </>
  );
}

function StepCard({ round, overview }: { round: Round; overview: Overview }) {
  const printer = usePrinterText();
  const money = useMoney();
  const navigation = useNavigation();
  const step = useNextStep(round, overview);
  if (!step) return null;
  const { roundId, pieces, people, valueCents } = overview;
  return (
    <RowGroup>
      <View className="gap-2 p-4">
        <Stages stage={step.stage} />
        <View>
          <Title role="heading" aria-level={2}>
            {step.title}
          </Title>
          {!!step.text && <Body>{step.text}</Body>}
        </View>
        {step.actions.length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-2">
            {step.actions.map((action, at) => (
              <Button
                key={action.label}
                compact
                className="max-w-full grow"
                variant={at === 0 ? "filled" : "outlined"}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
      {pieces > 0 && (
        <Row
          icon={mdiTable}
          label={printer("pieces", { count: pieces })}
          detail={`${printer("people", { count: people })} · ${money(valueCents)}`}
          onPress={() => navigation.navigate("OrderOverview", { roundId })}
        />
      )}
    </RowGroup>
  );
}

/** Where the round stands, and what the committee does next. */
export function NextStepCard({ round, query }: { round: Round; query: Loadable<Overview> }) {
  const t = useRoundsText();
  const kit = useKitText();
  const errorText = useErrorText();
  if (query.data) return <StepCard round={round} overview={query.data} />;
  // Holding the space keeps the tab from jumping when the reply comes.
  if (!query.error) return <View className="h-48 rounded-2xl bg-card" />;
  return (
    <Notice mood="warn" title={t("step.notLoaded")} text={errorText(query.error)}>
      <Button compact variant="outlined" label={kit("retry")} onPress={() => query.refetch()} />
    </Notice>
  );
}
