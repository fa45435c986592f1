import { sameWords } from "@yearbook/common/rules/ideas";
import type { MottoOption, Words } from "@yearbook/common/schemas/ideas";
import { showToast } from "../../hooks/prompts/toast";
import { confirm } from "../../hooks/prompts/confirm";
import { useClassMotto, useClearMotto, useDecideMotto } from "../../hooks/mottos/useClassMotto";
import { useIdeasText } from "../../translations/ideas";

/** Sets or removes the class's motto, after asking. */
export function useMottoDecision() {
  const t = useIdeasText();
  const motto = useClassMotto();
  const deciding = useDecideMotto();
  const clearing = useClearMotto();

  async function decide({ id: ideaId, text, subline }: MottoOption) {
    const isChange = motto && !sameWords(motto, { text, subline });
    const replaces = isChange ? ` ${t("decide.replaces", { text: motto.text })}` : "";
    const message = t("decide.text", { text }) + replaces;
    if (!(await confirm({ title: t("decide.title"), message, action: t("decide.confirm") })))
      return;
    if (await deciding.run({ body: { text, subline, ideaId } }))
      showToast(t("decide.done"), "idea");
  }

  async function clear({ text }: Words) {
    const question = { title: t("decide.clearTitle"), message: t("decide.clearText", { text }) };
    if (await confirm({ ...question, action: t("decide.clear"), destructive: true })) {
      await clearing.run({});
    }
  }

  return { decide, clear, isPending: deciding.isPending };
}
