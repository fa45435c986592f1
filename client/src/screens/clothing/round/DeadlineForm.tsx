import { useNavigation } from "@react-navigation/native";
import { instantAt, wallClockAt } from "@yearbook/common/rules/wallClock";
import { deadlineSchema, type Round } from "@yearbook/common/schemas/rounds";
import { useState } from "react";
import { View } from "react-native";
import { showToast } from "../../../hooks/prompts/toast";
import { DateTimeField } from "../../../components/fields/DateFields";
import { SubmitButton } from "../../../components/fields/SubmitButton";
import { Chip } from "../../../components/inputs/Chip";
import { Toggle } from "../../../components/inputs/Toggle";
import { EVENING, today } from "../../../components/pickers/typedClock";
import { Caption } from "../../../components/text/Typography";
import { useSetDeadline, type Ordering } from "../../../hooks/clothing/useRound";
import { useEditForm } from "../../../hooks/forms/useEditForm";
import { useCurrentClass } from "../../../hooks/account/useSession";
import { useClothingText } from "../../../translations/clothing";
import { useRoundsText } from "../../../translations/rounds";
import { useFormats } from "../useFormats";

export function DeadlineForm({ ordering, round }: { ordering: Ordering; round: Round }) {
  const { phase, deadline } = ordering;
  const rounds = useRoundsText();
  const t = useClothingText();
  const { when } = useFormats();
  const { timeZone } = useCurrentClass();
  const setDeadline = useSetDeadline();
  const navigation = useNavigation();
  const isOpen = phase === "open";
  const isQuiet = isOpen && round.quiet;
  const [choice, setChoice] = useState<boolean>();
  // A class that knows of a deadline always hears when it moves.
  const mayKeepQuiet = isQuiet || phase === "closed";
  const notify = !mayKeepQuiet || (choice ?? !isQuiet);
  const record = { deadline, state: isOpen ? "open" : "closed" };
  const show = (instant: string) => (instant ? when(instant, "short") : t("round.closed"));
  const form = useEditForm(deadlineSchema, record, {
    // Starting from the deadline, a change of the time alone keeps its day.
    valuesOf: (saved) => ({ deadline: (saved.state === "open" && saved.deadline) || "" }),
    fields: { deadline: { label: t("round.deadline"), show } },
  });

  // Whole days on the wall clock, so that 20:00 stays 20:00 when the clocks change.
  function pickDaysAhead(days: number) {
    const from = isOpen && (form.getValues("deadline") || deadline);
    const start = from ? wallClockAt(from, timeZone) : { ...today(timeZone), ...EVENING };
    const later = { ...start, day: start.day + days };
    const instant = instantAt(later, timeZone) ?? instantAt({ ...later, ...EVENING }, timeZone);
    form.setValue("deadline", instant ?? "", { shouldDirty: true, shouldValidate: true });
  }
  const shortcuts = isOpen
    ? [
        { days: 1, label: t("round.plusDay") },
        { days: 7, label: t("round.plusWeek") },
      ]
    : [3, 7, 14].map((days) => ({ days, label: t("round.inDays", { count: days }) }));

  const save = form.submit(async (_, { whole: body }) => {
    await setDeadline.mutateAsync({ body: { ...body, notify, roundId: round.id } });
    setChoice(undefined);
    showToast(t("round.saved", { when: when(body.deadline, "short") }));
    // The tab shows what comes after opening.
    if (deadline === null) navigation.goBack();
  });
  const verb = isOpen ? "move" : phase === "closed" ? "reopen" : "open";

  return (
    <View className="gap-3">
      <DateTimeField
        form={form}
        name="deadline"
        label={t(deadline === null ? "round.deadline" : "round.newDeadline")}
        timeZone={timeZone}
      />
      <View className="flex-row flex-wrap gap-2">
        {shortcuts.map(({ days, label }) => (
          <Chip key={days} role="button" label={label} onPress={() => pickDaysAhead(days)} />
        ))}
      </View>
      {mayKeepQuiet && (
        <Toggle
          label={rounds("deadline.notify")}
          detail={rounds(notify ? "deadline.notifyOn" : "deadline.notifyOff")}
          value={notify}
          onChange={setChoice}
        />
      )}
      <SubmitButton
        variant={deadline === null || form.formState.isDirty ? "filled" : "outlined"}
        form={form}
        label={t(`round.${verb}`)}
        disabled={isOpen && !form.formState.isDirty && !(isQuiet && notify)}
        onPress={save}
      />
      {!mayKeepQuiet && <Caption className="text-center">{t("round.told")}</Caption>}
    </View>
  );
}
