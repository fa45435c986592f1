import { mdiLightbulbOn, mdiLightbulbOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { addsSecondLine, mottoWords } from "@yearbook/common/rules/ideas";
import type { Motto } from "@yearbook/common/schemas/mottos";
import { useErrorText } from "../../hooks/api/useErrorText";
import { confirm } from "../../hooks/prompts/confirm";
import { Touchable } from "../../components/buttons/Touchable";
import { showToast } from "../../hooks/prompts/toast";
import { Icon } from "../../components/icons/Icon";
import { Label } from "../../components/text/Typography";
import { useAddIdea, useSavedIdea } from "../../hooks/mottos/useIdeas";
import { useSession } from "../../hooks/account/useSession";
import { useIdeasText } from "../../translations/ideas";
import { addedText } from "./addedText";

interface Props {
  /** With the class's year filled in. */
  motto: Pick<Motto, "id" | "title" | "description">;
  /** The icon alone, for a row of a list. */
  compact?: boolean;
}

function ClassSaveButton({ motto, compact }: Props) {
  const { id: mottoId, title } = motto;
  const words = mottoWords(motto);
  const t = useIdeasText();
  const navigation = useNavigation();
  const idea = useSavedIdea(mottoId, words);
  const add = useAddIdea();
  const errorText = useErrorText();
  // A recycled row may still be waiting for another motto.
  const isSaving = add.isPending && add.variables?.body?.mottoId === mottoId;
  const isSaved = idea !== undefined || isSaving;

  const wantsSecondLine = () =>
    confirm({
      title: t("save.likedTitle"),
      message: t("save.secondLine", words),
      action: t("save.addSecondLine"),
      cancel: t("save.onlyLike"),
    });

  async function save() {
    let saved = await add.mutateAsync({ body: { mottoId } });
    if (addsSecondLine(words, saved)) {
      if (!(await wantsSecondLine())) return;
      saved = await add.mutateAsync({ body: words });
    }
    showToast(t(addedText(saved)), "idea");
  }

  function onPress() {
    if (idea) navigation.navigate("Idea", { id: idea.id });
    else if (!isSaving) save().catch((failure) => showToast(errorText(failure), "warn"));
  }

  const shape = compact ? "h-11 w-11 rounded-full" : "min-h-12 rounded-xl px-4 py-2";
  return (
    <Touchable
      aria-label={t(isSaved ? "save.savedFor" : "save.actionFor", { text: title })}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 border-2 border-idea ${shape} ${isSaved ? "bg-idea" : "bg-idea-soft"}`}
    >
      <Icon
        path={isSaved ? mdiLightbulbOn : mdiLightbulbOutline}
        tone={isSaved ? "on-chosen" : "idea"}
      />
      {!compact && (
        <Label tone={isSaved ? "on-chosen" : "idea"}>
          {t(isSaved ? "save.saved" : "save.action")}
        </Label>
      )}
    </Touchable>
  );
}

/** Saves an archive motto to the class's ideas, and then leads to that idea. Needs a class. */
export function SaveIdeaButton(props: Props) {
  return useSession().allowed.member ? <ClassSaveButton {...props} /> : null;
}
