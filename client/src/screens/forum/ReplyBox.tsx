import { mdiSend } from "@mdi/js";
import { postInputSchema } from "@yearbook/common/schemas/forum";
import { useWatch } from "react-hook-form";
import { memo } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { TextField } from "../../components/fields/TextField";
import { useForm } from "../../hooks/forms/useForm";
import { useOnRemoval } from "../../hooks/messages/useOnRemoval";
import { useForumText } from "../../translations/forum";

const MOST_LINES = 4;
const LETTERS_PER_LINE = 32;

/** Not every browser grows a text area by itself. */
const linesFor = (text: string) =>
  Math.min(
    MOST_LINES,
    Math.max(text.split("\n").length, Math.ceil(text.length / LETTERS_PER_LINE)),
  );

export const ReplyBox = memo(function ReplyBox({
  onSend,
}: {
  onSend: (post: { body: string }) => Promise<unknown>;
}) {
  const t = useForumText();
  const form = useForm(postInputSchema, { body: "" });
  const text = useWatch({ control: form.control, name: "body" });
  const send = form.submit(async (post) => {
    await onSend(post);
    form.reset({ body: "" });
  });
  // It will be refused, and the notice of that keeps the text.
  useOnRemoval(() => text.trim() && onSend({ body: text }));
  const lines = linesFor(text);

  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <TextField
          form={form}
          name="body"
          label={t("reply")}
          hideLabel
          placeholder={t("replyHint")}
          multiline
          lines={lines}
          numberOfLines={lines}
          {...(form.errorText && { error: form.errorText })}
        />
      </View>
      <View className="pt-0.5">
        <IconButton
          filled
          icon={mdiSend}
          label={t("send")}
          disabled={!text.trim()}
          onPress={send}
        />
      </View>
    </View>
  );
});
