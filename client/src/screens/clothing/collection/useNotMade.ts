import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { useUpdateItem } from "../../../hooks/clothing/useCollection";
import { confirm } from "../../../hooks/prompts/confirm";
import { showToast } from "../../../hooks/prompts/toast";
import { useClothingText } from "../../../translations/clothing";

/** Gives the action that marks an item as not being made, or undoes that, after a question. */
export function useNotMade() {
  const t = useClothingText();
  const updateItem = useUpdateItem();
  return async ({ id, name, notMade, orderedQuantity: count }: ClothingItem) => {
    const step = notMade ? "undo" : "mark";
    const isSure = await confirm({
      title: t(`notMade.${step}.title`, { name }),
      message: count > 0 ? t(`notMade.${step}.message`, { count }) : t("notMade.nobodyTold"),
      action: t(`notMade.${step}.action`),
      destructive: !notMade,
    });
    const done = t(`notMade.${step}.done`, { name });
    if (isSure && (await updateItem.run({ params: { id }, body: { notMade: !notMade } }))) {
      showToast(done);
    }
  };
}
