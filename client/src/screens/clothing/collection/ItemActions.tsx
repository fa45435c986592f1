import {
  mdiCancel,
  mdiDelete,
  mdiEye,
  mdiEyeOff,
  mdiPackageVariantRemove,
  mdiPaletteOutline,
  mdiPencil,
  mdiUndo,
} from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { Row } from "../../../components/cards/Row";
import { RowGroup } from "../../../components/cards/RowGroup";
import { Sheet } from "../../../components/overlays/Sheet";
import { Caption } from "../../../components/text/Typography";
import { confirm } from "../../../hooks/prompts/confirm";
import { useDeleteItem, useUpdateItem } from "../../../hooks/clothing/useCollection";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";
import { usePrintsText } from "../../../translations/prints";
import { useNotMade } from "./useNotMade";

interface Props {
  item: ClothingItem;
  roundId?: string;
  /** A newer round has begun, so the item takes no orders any more. */
  isOver?: boolean;
  onClose: () => void;
}

export function ItemActions({ item, roundId, isOver, onClose }: Props) {
  const t = useClothingText();
  const prints = usePrintsText();
  const kit = useKitText();
  const navigation = useNavigation();
  const updateItem = useUpdateItem();
  const deleteItem = useDeleteItem();
  const toggleNotMade = useNotMade();
  const { id, name, withdrawn, notMade } = item;
  const isOnOffer = !isOver && !notMade;

  const closeAnd = (action: () => unknown) => () => {
    onClose();
    return action();
  };

  async function remove() {
    const isSure = await confirm({
      title: t("collection.deleteTitle", { name }),
      message: t("collection.deleteMessage"),
      action: t("collection.delete"),
      destructive: true,
    });
    if (isSure) await deleteItem.run({ params: { id } });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <RowGroup>
        <Row
          icon={mdiPencil}
          label={kit("edit")}
          onPress={closeAnd(() => navigation.navigate("EditItem", { itemId: id, roundId }))}
        />
        <Row
          icon={mdiPaletteOutline}
          label={prints("editPrints")}
          onPress={closeAnd(() => navigation.navigate("Prints", { itemId: id, roundId }))}
        />
        {isOnOffer && (
          <Row
            icon={mdiPackageVariantRemove}
            label={t("collection.availability")}
            onPress={closeAnd(() => navigation.navigate("Availability", { itemId: id, roundId }))}
          />
        )}
        {isOnOffer && (
          <Row
            icon={withdrawn ? mdiEye : mdiEyeOff}
            label={t(withdrawn ? "collection.offerAgain" : "collection.withdraw")}
            detail={withdrawn ? undefined : t("collection.withdrawDetail")}
            trailing={null}
            onPress={closeAnd(() =>
              updateItem.run({ params: { id }, body: { withdrawn: !withdrawn } }),
            )}
          />
        )}
        <Row
          icon={notMade ? mdiUndo : mdiCancel}
          label={t(notMade ? "notMade.undo.action" : "hindrances.notMade")}
          detail={notMade ? undefined : t("notMade.detail")}
          trailing={null}
          onPress={closeAnd(() => toggleNotMade(item))}
        />
        {!item.everOrdered && (
          <Row
            icon={mdiDelete}
            tone="accent"
            label={t("collection.delete")}
            trailing={null}
            onPress={closeAnd(remove)}
          />
        )}
      </RowGroup>
      {item.everOrdered && <Caption className="px-1">{t("collection.notDeletable")}</Caption>}
    </Sheet>
  );
}
