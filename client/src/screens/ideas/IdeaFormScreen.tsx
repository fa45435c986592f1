import { useNavigation } from "@react-navigation/native";
import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { repeatedIdea, sameWords } from "@yearbook/common/rules/ideas";
import { lookAlikeFinder } from "@yearbook/common/rules/mottos/likeness";
import { typedWordsSchema, type Idea, type Words } from "@yearbook/common/schemas/ideas";
import { useDeferredValue, useMemo } from "react";
import { Section } from "../../components/cards/Section";
import { Notice } from "../../components/feedback/Notice";
import { showToast } from "../../hooks/prompts/toast";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { IdeaCard } from "./IdeaCard";
import { Screen } from "../../components/screen/Screen";
import { confirm } from "../../hooks/prompts/confirm";
import {
  useAddIdea,
  useIdeas,
  useLikeIdea,
  useNeedsApproval,
  useRewordIdea,
} from "../../hooks/mottos/useIdeas";
import { useEditForm } from "../../hooks/forms/useEditForm";
import type { ScreenProps } from "../../routes/types";
import { useIdeasText } from "../../translations/ideas";
import { useKitText } from "../../translations/kit";
import { useCurrentClass } from "../../hooks/account/useSession";
import { addedText } from "./addedText";
import { HoodiePreview } from "./HoodiePreview";
import { IdeaLoader } from "./IdeaLoader";

function useLookAlikes(words: Words, exceptId?: string) {
  const ideas = useIdeas().data?.items;
  const find = useMemo(() => {
    const others = ideas?.filter(({ id, hidden }) => id !== exceptId && !hidden) ?? [];
    return lookAlikeFinder(others, (idea) => idea.text);
  }, [ideas, exceptId]);
  const text = useDeferredValue(words.text);
  const lookAlikes = useMemo(() => find(text), [find, text]);
  return { lookAlikes, repeated: repeatedIdea(lookAlikes, words) };
}

function IdeaForm({ start, edited }: { start: Words; edited?: Idea }) {
  const t = useIdeasText();
  const kit = useKitText();
  const navigation = useNavigation();
  const add = useAddIdea();
  const reword = useRewordIdea();
  const like = useLikeIdea();
  const form = useEditForm(typedWordsSchema, start, {
    fields: { text: t("form.text"), subline: t("form.subline") },
  });
  const [text, subline = ""] = form.watch(["text", "subline"]);
  const words = { text, subline };
  const { lookAlikes, repeated } = useLookAlikes(words, edited?.id);
  const isRepeat = !edited && repeated !== undefined && !form.isSubmitting;
  const { isOrganiser } = useCurrentClass();
  const willWait = useNeedsApproval() && !isOrganiser;
  const reworded = edited && text.trim() && !sameWords(edited, words) ? edited : undefined;
  const warning = [
    reworded?.likeCount && t("form.clears", { count: reworded.likeCount }),
    reworded?.shortlisted && t("form.leavesShortlist"),
    reworded && willWait && !reworded.awaitsApproval && t("form.awaitsAgain"),
  ]
    .filter(Boolean)
    .join(" ");

  const save = form.submit(async (body, { changes }) => {
    if (edited) {
      await reword.mutateAsync({ params: { id: edited.id }, body: changes });
    } else {
      showToast(t(addedText(await add.mutateAsync({ body }))), "idea");
    }
    navigation.goBack();
  });
  const mayReword = () =>
    confirm({
      title: t("form.clearsTitle"),
      message: warning,
      action: t("form.clearsAction"),
      destructive: true,
    });
  const submit = async () => (!warning || (await mayReword())) && save();
  const label = edited ? kit("save") : t(isRepeat ? "form.likeInstead" : "form.add");

  return (
    <Screen
      title={edited && t("form.editTitle")}
      footer={<SubmitButton form={form} label={label} onPress={submit} />}
    >
      <TextField
        form={form}
        name="text"
        label={t("form.text")}
        hint={t(willWait ? "form.namedOnceApproved" : "form.named")}
        limit={IDEA_LIMITS.textLength}
        autoFocus={!start.text}
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("subline")}
      />
      <TextField
        optional
        form={form}
        name="subline"
        label={t("form.subline")}
        limit={IDEA_LIMITS.sublineLength}
      />
      {!!warning && <Notice mood="warn" text={warning} />}
      {isRepeat && <Notice mood="idea" text={t("form.repeated")} />}
      {lookAlikes.length > 0 && (
        <Section title={t("form.lookAlikes")}>
          {lookAlikes.map((idea) => (
            <IdeaCard
              key={idea.id}
              idea={idea}
              onLike={like}
              onOpen={() => navigation.navigate("Idea", { id: idea.id })}
            />
          ))}
        </Section>
      )}
      <HoodiePreview {...words} />
    </Screen>
  );
}

export default function IdeaFormScreen({ route }: ScreenProps<"IdeaForm">) {
  const { id, text = "", subline = "" } = route.params ?? {};
  if (!id) return <IdeaForm start={{ text, subline }} />;
  return <IdeaLoader id={id}>{(idea) => <IdeaForm start={idea} edited={idea} />}</IdeaLoader>;
}
