import { mdiLightbulbOn, mdiLightbulbOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { Touchable } from "../../components/buttons/Touchable";
import { showToast } from "../../hooks/prompts/toast";
import { Icon } from "../../components/icons/Icon";
import { Label } from "../../components/text/Typography";
import { useAddIdea, useSavedIdea } from "../../hooks/mottos/useIdeas";
import { useSession } from "../../hooks/account/useSession";
import { useIdeasText } from "../../translations/ideas";

interface Props {
  mottoId: string;
  /** For screen readers, with the year filled in. */
  title: string;
  /** The icon alone, for a row of a list. */
  compact?: boolean;
}

function ClassSaveButton({ mottoId, title, compact }: Props) {
  const t = useIdeasText();
  const navigation = useNavigation();
  const idea = useSavedIdea(mottoId);
  const add = useAddIdea();
  // A recycled row may still be waiting for another motto.
  const isSaving = add.isPending && add.variables?.body?.mottoId === mottoId;
  const isSaved = idea !== undefined || isSaving;

  async function onPress() {
    if (idea) return navigation.navigate("Idea", { id: idea.id });
    if (!isSaving && (await add.run({ body: { mottoId } }))) showToast(t("save.added"), "idea");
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
