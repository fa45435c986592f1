import type { ItemOption, SizeTable } from "@yearbook/common/schemas/clothing";
import { View } from "react-native";
import { Card } from "../../../components/cards/Card";
import { Body, Caption, Label } from "../../../components/text/Typography";
import { useClothingText } from "../../../translations/clothing";
import { MEASURES, rowFor } from "../measurements";
import { useFormats } from "../useFormats";

interface Props {
  table: SizeTable;
  sizes: ItemOption[];
  chosenId: string;
}

const ROW = "flex-row items-center gap-2 rounded-xl px-3 py-1.5";

/** The measurements of the sizes on offer, with the chosen one marked. */
export function SizeTableView({ table, sizes, chosenId }: Props) {
  const t = useClothingText();
  const { measurement } = useFormats();
  const measures = MEASURES.filter((measure) => table.rows.some((row) => row[measure]));
  return (
    <Card flush surface="raised" className="p-1.5">
      <View role="table" aria-label={t("sizeTable.title")}>
        <View role="row" className={ROW}>
          <Caption role="columnheader" className="flex-1">
            {t("size")}
          </Caption>
          {measures.map((measure) => (
            <Caption key={measure} role="columnheader" className="flex-1 text-right">
              {t(`sizeTable.${measure}`)} ({t(`sizeTable.units.${table.unit}`)})
            </Caption>
          ))}
        </View>
        {sizes.map(({ id, name }) => {
          const row = rowFor(table, name);
          if (!row) return null;
          const tone = id === chosenId ? "on-chosen" : "ink";
          return (
            <View
              key={id}
              role="row"
              className={`${ROW} ${id === chosenId ? "bg-chosen" : "bg-transparent"}`}
            >
              <Label role="cell" tone={tone} className="flex-1">
                {name}
              </Label>
              {measures.map((measure) => (
                <Body key={measure} role="cell" tone={tone} className="flex-1 text-right">
                  {measurement(row[measure]) || "–"}
                </Body>
              ))}
            </View>
          );
        })}
      </View>
    </Card>
  );
}
