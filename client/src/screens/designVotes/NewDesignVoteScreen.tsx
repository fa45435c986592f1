import { mdiClose, mdiImagePlusOutline, mdiPlus } from "@mdi/js";
import { POLL_LIMITS } from "@yearbook/common/limits/polls";
import { newDesignVoteSchema } from "@yearbook/common/schemas/designVotes";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Notice } from "../../components/feedback/Notice";
import { DateTimeField } from "../../components/fields/DateFields";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { Caption } from "../../components/text/Typography";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useForm } from "../../hooks/forms/useForm";
import { useOpenDesignVote } from "../../hooks/prints/useDesignVotes";
import { usePrintFile } from "../../hooks/prints/usePrintFile";
import type { ScreenProps } from "../../routes/types";
import { useDesignVotesText } from "../../translations/designVotes";
import { OptionPicture } from "./OptionPicture";

const BLANK = { text: "", pictureId: null };

export default function NewDesignVoteScreen({ navigation }: ScreenProps<"NewDesignVote">) {
  const t = useDesignVotesText();
  const { timeZone } = useCurrentClass();
  const opening = useOpenDesignVote();
  const form = useForm(
    newDesignVoteSchema,
    { title: "", options: [BLANK, BLANK], closesAt: null },
    {
      explain: (issue) =>
        issue.code === "custom" && issue.params?.isRepeat ? t("form.repeated") : undefined,
    },
  );
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "options" });
  const upload = usePrintFile("picture");
  const [uploadingAt, setUploadingAt] = useState<number>();
  const options = form.watch("options");

  const setPicture = (index: number, id: string | null) =>
    form.setValue(`options.${index}.pictureId`, id, { shouldDirty: true });

  async function addPicture(index: number) {
    setUploadingAt(index);
    const file = await upload.choose();
    if (file) setPicture(index, file.id);
  }

  const save = form.submit(async (body) => {
    const { id } = await opening.mutateAsync({ body });
    navigation.replace("DesignVote", { id });
  });

  function optionAt(key: string, index: number) {
    const number = index + 1;
    const pictureId = options[index]?.pictureId;
    return (
      <View key={key} className="gap-1">
        <TextField
          form={form}
          name={`options.${index}.text`}
          label={t("form.option", { number })}
          trailing={
            fields.length > POLL_LIMITS.leastDesigns && (
              // A picture on its way knows its option only by its place.
              <IconButton
                icon={mdiClose}
                label={t("form.remove", { number })}
                disabled={upload.isBusy}
                onPress={() => remove(index)}
              />
            )
          }
        />
        <View className="flex-row items-center gap-1">
          {!!pictureId && <OptionPicture small id={pictureId} />}
          <Button
            compact
            variant="text"
            className="shrink"
            icon={pictureId ? undefined : mdiImagePlusOutline}
            label={t(pictureId ? "form.noPicture" : "form.picture")}
            aria-label={t(pictureId ? "form.noPictureFor" : "form.pictureFor", { number })}
            busy={upload.isBusy && uploadingAt === index}
            disabled={upload.isBusy && uploadingAt !== index}
            onPress={() => (pictureId ? setPicture(index, null) : addPicture(index))}
          />
        </View>
        {uploadingAt === index && !!upload.error && <Notice mood="warn" text={upload.error} />}
      </View>
    );
  }

  return (
    <Screen
      footer={
        <SubmitButton
          form={form}
          label={t("form.submit")}
          disabled={upload.isBusy}
          onPress={save}
        />
      }
    >
      <TextField
        form={form}
        name="title"
        label={t("form.question")}
        placeholder={t("form.placeholder")}
      />
      {fields.map(({ id }, index) => optionAt(id, index))}
      {fields.length < POLL_LIMITS.mostDesigns && (
        <Button
          variant="outlined"
          icon={mdiPlus}
          label={t("form.add")}
          onPress={() => append(BLANK)}
        />
      )}
      <DateTimeField
        optional
        form={form}
        name="closesAt"
        label={t("form.closesAt")}
        timeZone={timeZone}
      />
      <Caption className="px-1">{t("form.final")}</Caption>
    </Screen>
  );
}
