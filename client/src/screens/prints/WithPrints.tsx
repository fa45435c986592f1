import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { Print } from "@yearbook/common/schemas/prints";
import type { ReactNode } from "react";
import { QueryView } from "../../components/feedback/QueryView";
import { useItemPrints } from "../../hooks/prints/usePrints";
import { WithItem } from "../clothing/WithItem";

export interface Printed {
  item: ClothingItem;
  prints: Print[];
}

type Children = { children: (printed: Printed) => ReactNode };

function Loaded({ item, children }: Children & { item: ClothingItem }) {
  return (
    <QueryView query={useItemPrints(item)}>{(prints) => children({ item, prints })}</QueryView>
  );
}

/** For a screen about one item's prints. */
export function WithPrints({
  itemId,
  roundId,
  children,
}: Children & { itemId: string; roundId?: string }) {
  return (
    <WithItem itemId={itemId} roundId={roundId}>
      {(item) => <Loaded item={item}>{children}</Loaded>}
    </WithItem>
  );
}
