import type { MottoVote } from "@yearbook/common/schemas/ideas";
import { confirm } from "../../hooks/prompts/confirm";
import { useDeleteMottoVote } from "../../hooks/mottos/useClassMotto";
import { useIdeasText } from "../../translations/ideas";

/** Cancels an open vote or discards a result, after asking. */
export function useDiscardVote({ id, status }: MottoVote) {
  const t = useIdeasText();
  const deleting = useDeleteMottoVote();
  const kind = status === "open" ? "cancel" : "discard";
  const label = t(`vote.${kind}`);
  async function onPress() {
    const question = { title: t(`vote.${kind}Title`), message: t(`vote.${kind}Text`) };
    if (await confirm({ ...question, action: label, cancel: t("vote.keep"), destructive: true })) {
      await deleting.run({ params: { id } });
    }
  }
  return { label, onPress };
}
