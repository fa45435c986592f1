import { inOneLine, pendingVote, sameSpelling, sameWords } from "@yearbook/common/rules/ideas";
import type { Idea } from "@yearbook/common/schemas/ideas";
import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useDecideMotto, useMottoState } from "../../hooks/mottos/useClassMotto";
import { showToast } from "../../hooks/prompts/toast";
import { useIdeasText } from "../../translations/ideas";

/** Offers organisers the spelling that the chosen idea has by now, if it is among these. */
export function SpellingNotice({ ideas }: { ideas: readonly Idea[] }) {
  const t = useIdeasText();
  const { isOrganiser } = useCurrentClass();
  const state = useMottoState().data;
  const deciding = useDecideMotto();
  const motto = state?.motto;
  if (!isOrganiser || !motto || pendingVote(state)) return null;
  const idea = ideas.find((each) => sameWords(each, motto));
  if (!idea || idea.hidden || sameSpelling(idea, motto)) return null;

  const body = { text: idea.text, subline: idea.subline, ideaId: idea.id };
  const apply = async () => (await deciding.run({ body })) && showToast(t("spelling.done"), "idea");
  return (
    <Notice
      mood="idea"
      text={t("spelling.text", { now: inOneLine(idea), before: inOneLine(motto) })}
    >
      <Button
        compact
        variant="outlined"
        label={t("spelling.apply")}
        busy={deciding.isPending}
        onPress={apply}
      />
    </Notice>
  );
}
