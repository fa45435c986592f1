import { useNavigation } from "@react-navigation/native";
import { sumOf } from "@yearbook/common/rules/arrays";
import type { Grid, NextStep, Overview } from "@yearbook/common/schemas/printer";
import type { Round } from "@yearbook/common/schemas/rounds";
import type { ButtonProps } from "../../components/buttons/Button";
import { useClassTime } from "../../hooks/account/useClassTime";
import { useRoster } from "../../hooks/clothing/useRound";
import { useClothingText } from "../../translations/clothing";
import { usePrinterText } from "../../translations/printer";
import { useRoundsText } from "../../translations/rounds";

export const STAGES = ["items", "orders", "printer", "delivery", "handOut"] as const;

export interface Step {
  /** None once the round is done. */
  stage?: (typeof STAGES)[number];
  title: string;
  text?: string;
  /** The main one first. */
  actions: ButtonProps[];
}

const namesOf = (grids: Grid[]) => grids.map(({ name }) => name).join(", ");

/** The committee's next step in words, with the buttons that take it. */
export function useNextStep(round: Round, overview: Overview): Step | undefined {
  const t = useRoundsText();
  const clothing = useClothingText();
  const printer = usePrinterText();
  const when = useClassTime();
  const navigation = useNavigation();
  const { nextStep, roundId, pieces, piecesHandedOut } = overview;
  const people = useRoster(nextStep === "collectOrders").data?.items;
  const silent = people?.filter(({ state }) => state === "noAnswer").length ?? 0;
  const ordered = overview.grids.filter((grid) => grid.pieces > 0);
  const awaited = ordered.filter(({ ready }) => !ready);
  const [list] = overview.lists;

  const to = (screen: "Deadline" | "Roster" | "NewRound" | "NewItem", label: string) => ({
    label,
    onPress: () => navigation.navigate(screen),
  });
  const inRound = (screen: "OrderOverview" | "Ready" | "HandOut", label: string) => ({
    label,
    onPress: () => navigation.navigate(screen, { roundId }),
  });

  const steps: Record<NextStep, () => Step> = {
    addItems: () => ({
      stage: "items",
      title: clothing("tab.empty"),
      actions: [to("NewItem", clothing("collection.add"))],
    }),
    setDeadline: () => ({
      stage: "items",
      title: clothing("round.notOpened"),
      text: clothing("round.notOpenedOrganiser"),
      actions: [to("Deadline", clothing("round.set"))],
    }),
    collectOrders: () =>
      round.quiet
        ? {
            stage: "orders",
            title: t("step.quiet"),
            text: t("step.quietText"),
            actions: [to("Deadline", t("step.sendLink"))],
          }
        : people?.length === 1
          ? {
              stage: "orders",
              title: clothing("invite.title"),
              text: clothing("invite.text"),
              actions: [
                {
                  label: clothing("invite.action"),
                  onPress: () => navigation.navigate("Invitation"),
                },
              ],
            }
          : {
              stage: "orders",
              title: people
                ? t("step.answered", { answered: people.length - silent, count: people.length })
                : t("step.collecting"),
              actions: [to("Deadline", t("step.share")), to("Roster", t("step.whoIsMissing"))],
            },
    resolveUnavailable: () => ({
      stage: "printer",
      title: printer("unavailable.title", {
        count: sumOf(ordered, (grid) => grid.unavailablePieces),
      }),
      text: t("step.unavailableText"),
      actions: [inRound("OrderOverview", t("step.review"))],
    }),
    decideOnMinimum: () => ({
      stage: "printer",
      title: t("step.belowMinimum", { names: namesOf(ordered.filter((grid) => grid.shortfall)) }),
      text: t("step.belowMinimumText"),
      actions: [inRound("OrderOverview", t("step.review"))],
    }),
    export: () => ({
      stage: "printer",
      title: t("step.export"),
      text: t("step.exportText"),
      actions: [inRound("OrderOverview", clothing("tab.toExport"))],
    }),
    exportAgain: () => ({
      stage: "printer",
      title: printer("lists.outdatedTitle", { number: list?.number ?? 1 }),
      text: t("step.outdatedText"),
      actions: [inRound("OrderOverview", t("step.seeChanges"))],
    }),
    announceReady: () => ({
      stage: "delivery",
      title: t("step.atPrinter"),
      text: list && t("step.atPrinterText", { number: list.number, when: when(list.createdAt) }),
      actions: [inRound("Ready", t("step.arrived"))],
    }),
    handOut: () => ({
      stage: "handOut",
      title: t("step.handedOut", { done: piecesHandedOut, count: pieces }),
      text: awaited.length > 0 ? t("step.stillToCome", { names: namesOf(awaited) }) : round.note,
      actions: [
        inRound("HandOut", t("step.handOut")),
        ...(awaited.length > 0 ? [inRound("Ready", t("step.moreArrived"))] : []),
      ],
    }),
    done: () => ({
      title: t(pieces > 0 ? "step.done" : "step.nothing"),
      actions: round.newest ? [to("NewRound", t("start.action"))] : [],
    }),
  };
  // A reply that an earlier release left on the device names no step.
  return steps[nextStep]?.();
}
