import { mdiCheck, mdiClockOutline, mdiHistory, mdiLockOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { Overview } from "@yearbook/common/schemas/printer";
import { View } from "react-native";
import { useMoney } from "../../hooks/account/useMoney";
import { Button } from "../../components/buttons/Button";
import { Badge } from "../../components/feedback/Badge";
import { Notice } from "../../components/feedback/Notice";
import { ChangeLines } from "./ChangeLines";
import { Body, Caption, Display, Label } from "../../components/text/Typography";
import type { Ordering } from "../../hooks/clothing/useRound";
import { useRoundName } from "../../hooks/clothing/useRounds";
import { usePrinterText } from "../../translations/printer";
import { unavailablePieces } from "./usePrinterActions";

interface Props {
  overview: Overview;
  phase: Ordering["phase"];
}

/** The totals, and whatever an organiser must know before sending anything to the printer. */
export function OverviewSummary({ overview, phase }: Props) {
  const t = usePrinterText();
  const value = useMoney()(overview.valueCents);
  const [newest] = overview.lists;
  const changes = overview.changesSinceLastList;
  const lacking = unavailablePieces(overview);
  const { roundId } = overview;
  const roundName = useRoundName(roundId);
  const navigation = useNavigation();
  return (
    <>
      <View className="gap-1 px-1">
        {!!roundName && <Label tone="muted">{roundName}</Label>}
        <Display>{t("pieces", { count: overview.pieces })}</Display>
        <Body tone="muted">{`${t("people", { count: overview.people })} · ${value}`}</Body>
        <View className="mt-1 flex-row flex-wrap gap-2">
          {phase !== "loading" && (
            <Badge
              icon={phase === "closed" ? mdiLockOutline : mdiClockOutline}
              label={t(`overview.${phase}`)}
            />
          )}
          {newest && !changes && (
            <Badge
              mood="success"
              icon={mdiCheck}
              label={t("lists.currentTitle", { number: newest.number })}
            />
          )}
        </View>
      </View>
      {lacking > 0 && (
        <Notice
          mood="warn"
          title={t("unavailable.title", { count: lacking })}
          text={t("unavailable.text")}
        >
          {overview.grids
            .filter((grid) => grid.unavailablePieces > 0)
            .map(({ itemId, name }) => (
              <Button
                key={itemId}
                compact
                variant="outlined"
                label={t("unavailable.review", { name })}
                onPress={() => navigation.navigate("Availability", { itemId, roundId })}
              />
            ))}
        </Notice>
      )}
      {newest && changes && (
        <Notice icon={mdiHistory} title={t("lists.outdatedTitle", { number: newest.number })}>
          <ChangeLines changes={changes} />
          <Caption>{t("lists.next", { number: newest.number + 1 })}</Caption>
        </Notice>
      )}
    </>
  );
}
