import { mdiClockOutline } from "@mdi/js";
import { View } from "react-native";
import { useErrorText } from "../../hooks/api/useErrorText";
import { canRetry, discardWrite, errorOf, retryWrite, type Write } from "../../hooks/api/useWrites";
import { confirm } from "../../hooks/prompts/confirm";
import { useKitText } from "../../translations/kit";
import { useWritesText } from "../../translations/writes";
import { Button } from "../buttons/Button";
import { Body } from "../text/Typography";
import { Notice } from "./Notice";

const TYPED_FIELDS = ["subject", "title", "name", "text", "body", "note", "address"];

/** What was typed into it, which may exist nowhere else by now. */
function wordsOf({ args }: Write) {
  const body = (args.body ?? {}) as Record<string, unknown> & { answers?: object };
  const values: unknown[] = [
    ...TYPED_FIELDS.map((field) => body[field]),
    ...Object.values<unknown>({ ...body.answers }),
  ];
  return values.filter((value) => typeof value === "string" && value).join("\n");
}

interface Props {
  write: Write;
  /** All that share the notice, and that its buttons act on. */
  alike: Write[];
}

/** A write that is under way, unconfirmed or failed, with what can be done about it. */
function WriteNotice({ write, alike }: Props) {
  const t = useWritesText();
  const kit = useKitText();
  const errorText = useErrorText();
  const { status, file } = write;
  const about = file ? alike.map((each) => each.file?.name).join(", ") : write.about;
  if (status !== "failed") {
    const isUnconfirmed = status === "unconfirmed";
    return (
      <Notice
        icon={mdiClockOutline}
        title={t(isUnconfirmed ? "unconfirmed" : "sending")}
        text={about}
      >
        {isUnconfirmed && <Body tone="muted">{t("checking")}</Body>}
      </Notice>
    );
  }

  const words = file ? "" : wordsOf(write);
  const failure = file
    ? t("failedFile", { count: alike.length, name: file.name })
    : about
      ? t("failedThis", { about })
      : t("failed");
  async function discard() {
    const question = { title: t("discardTitle"), message: t("discardMessage") };
    if (words && !(await confirm({ ...question, action: t("discard"), destructive: true }))) return;
    alike.forEach(({ id }) => void discardWrite(id));
  }
  return (
    <Notice mood="warn" title={failure} text={errorText(errorOf(write))}>
      {!!words && (
        <Body selectable className="rounded-xl bg-raised p-3">
          {words}
        </Body>
      )}
      <View className="flex-row flex-wrap gap-2 pt-1">
        {canRetry(write) && (
          <Button
            compact
            variant="outlined"
            label={kit("retry")}
            onPress={() => alike.forEach(({ id }) => void retryWrite(id))}
          />
        )}
        <Button compact variant="outlined" label={t("discard")} onPress={discard} />
      </View>
    </Notice>
  );
}

/** One notice for each write, except that files in one place and state share theirs. */
export function WriteNotices({ writes }: { writes: Write[] }) {
  const groups = new Map<string, [Write, ...Write[]]>();
  for (const write of writes.filter(({ status }) => status !== "saved")) {
    const group = write.file ? JSON.stringify([write.args, write.status, write.failure]) : write.id;
    groups.set(group, [write, ...(groups.get(group) ?? [])]);
  }
  return [...groups].map(([group, alike]) => (
    <WriteNotice key={group} write={alike[0]} alike={alike} />
  ));
}
