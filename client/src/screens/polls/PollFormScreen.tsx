import { mdiClose, mdiPlus } from "@mdi/js";
import { POLL_LIMITS } from "@yearbook/common/limits/polls";
import { newPollSchema, type Poll } from "@yearbook/common/schemas/polls";
import { useFieldArray } from "react-hook-form";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Notice } from "../../components/feedback/Notice";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { useCreatePoll, useUpdatePoll } from "../../hooks/yearbook/usePolls";
import { useEditForm } from "../../hooks/forms/useEditForm";
import type { ScreenProps } from "../../routes/types";
import { useKitText } from "../../translations/kit";
import { usePollsText } from "../../translations/polls";
import { PollLoader } from "./PollLoader";

type Props = { poll?: Poll } & Pick<ScreenProps<"PollForm">, "navigation">;

function PollForm({ poll, navigation }: Props) {
  const t = usePollsText();
  const kit = useKitText();
  const create = useCreatePoll();
  const update = useUpdatePoll();
  const saved = poll ?? { title: "", questions: [{ text: "" }] };
  const form = useEditForm(newPollSchema, saved, {
    valuesOf: ({ title, questions }) => ({
      title,
      questions: questions.map(({ text }) => ({ text })),
    }),
    fields: { title: t("form.title"), questions: t("form.questions") },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "questions" });
  const isFrozen = poll !== undefined && (poll.voterCount > 0 || poll.status === "closed");

  const save = form.submit(async ({ title, questions }, { changes }) => {
    if (poll) {
      const body = isFrozen ? { ...changes, questions: undefined } : changes;
      await update.mutateAsync({ params: { id: poll.id }, body });
      navigation.goBack();
    } else {
      const { id } = await create.mutateAsync({ body: { title, questions } });
      navigation.replace("Poll", { id });
    }
  });

  const questionFields = fields.map(({ id }, index) => (
    <TextField
      key={id}
      form={form}
      name={`questions.${index}.text`}
      label={t("form.question", { number: index + 1 })}
      placeholder={t("form.placeholder")}
      trailing={
        fields.length > 1 && (
          <IconButton
            icon={mdiClose}
            label={t("form.remove", { number: index + 1 })}
            onPress={() => remove(index)}
          />
        )
      }
    />
  ));
  const limit = POLL_LIMITS.questions;

  return (
    <Screen
      title={poll && t("poll.edit")}
      footer={<SubmitButton form={form} label={kit("save")} onPress={save} />}
    >
      <TextField form={form} name="title" label={t("form.title")} autoFocus={!poll} />
      {isFrozen ? (
        <Notice text={t("form.frozen")} />
      ) : (
        <>
          {questionFields}
          {fields.length < limit ? (
            <Button
              variant="outlined"
              icon={mdiPlus}
              label={t("form.add")}
              onPress={() => append({ text: "" })}
            />
          ) : (
            <Notice text={t("form.full", { limit })} />
          )}
        </>
      )}
    </Screen>
  );
}

export default function PollFormScreen({ route, navigation }: ScreenProps<"PollForm">) {
  const id = route.params?.id;
  if (!id) return <PollForm navigation={navigation} />;
  return (
    <PollLoader id={id}>{(poll) => <PollForm poll={poll} navigation={navigation} />}</PollLoader>
  );
}
