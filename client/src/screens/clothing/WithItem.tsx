import { mdiTshirtCrewOutline } from "@mdi/js";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { ReactNode } from "react";
import { useCollection } from "../../hooks/clothing/useCollection";
import { useClothingText } from "../../translations/clothing";
import { Missing } from "../../components/screen/Missing";

interface Props {
  itemId: string;
  roundId?: string;
  children: (item: ClothingItem) => ReactNode;
}

/** For a screen about one item: shows why there is none, or else the screen. */
export function WithItem({ itemId, roundId, children }: Props) {
  const t = useClothingText();
  const collection = useCollection(roundId);
  const item = collection.data?.find(({ id }) => id === itemId);
  if (item) return children(item);
  return <Missing query={collection} icon={mdiTshirtCrewOutline} title={t("itemGone")} />;
}
