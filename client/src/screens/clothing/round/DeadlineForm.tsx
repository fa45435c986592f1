import { useNavigation } from "@react-navigation/native";
import { instantAt, wallClockAt } from "@yearbook/common/rules/wallClock";
import { deadlineSchema } from "@yearbook/common/schemas/rounds";
import { View } from "react-native";
import { showToast } from "../../../hooks/prompts/toast";
import { DateTimeField } from "../../../components/fields/DateFields";
import { SubmitButton } from "../../../components/fields/SubmitButton";
import { Chip } from "../../../components/inputs/Chip";
import { EVENING, today } from "../../../components/pickers/typedClock";
import { Caption } from "../../../components/text/Typography";
import { useSetDeadline, type Ordering } from "../../../hooks/clothing/useRound";
import { useEditForm } from "../../../hooks/forms/useEditForm";
import { useCurrentClass } from "../../../hooks/account/useSession";
import { useClothingText } from "../../../translations/clothing";
import { useFormats } from "../useFormats";

export function DeadlineForm({ ordering: { phase, deadline } }: { ordering: Ordering }) {
  const t = useClothingText();
  const { when } = useFormats();
  const { timeZone } = useCurrentClass();
  const setDeadline = useSetDeadline();
  const navigation = useNavigation();
  const isOpen = phase === "open";
  const round = { deadline, state: isOpen ? "open" : "closed" };
  const show = (instant: string) => (instant ? when(instant, "short") : t("round.closed"));
  const form = useEditForm(deadlineSchema, round, {
    // Starting from the deadline, a change of the time alone keeps its day.
    valuesOf: (saved) => ({ deadline: (saved.state === "open" && saved.deadline) || "" }),
    fields: { deadline: { label: t("round.deadline"), show } },
  });

  // Whole days on the wall clock, so that 20:00 stays 20:00 when the clocks change.
  function pickDaysAhead(days: number) {
    const start = isOpen ? wallClockAt(deadline, timeZone) : { ...today(timeZone), ...EVENING };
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
    await setDeadline.mutateAsync({ body });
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
      <SubmitButton
        form={form}
        label={t(`round.${verb}`)}
        disabled={isOpen && !form.formState.isDirty}
        onPress={save}
      />
      <Caption className="text-center">{t("round.told")}</Caption>
    </View>
  );
}
