import { mdiFormatText, mdiRuler, mdiTagPlusOutline } from "@mdi/js";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Row } from "../../../components/cards/Row";
import { RowGroup } from "../../../components/cards/RowGroup";
import { useClothingText } from "../../../translations/clothing";
import { PersonalTextSheet } from "./PersonalTextSheet";
import { SizeTableSheet } from "./SizeTableSheet";
import { SurchargeSheet } from "./SurchargeSheet";
import type { ItemForm } from "./useItemForm";
import { useQuoteWording } from "./useQuoteWording";

/** What only some of a printer's quotes have. Each takes one row until it is opened. */
export function QuoteFields({ form: { control } }: { form: ItemForm }) {
  const t = useClothingText();
  const wording = useQuoteWording();
  const [opened, open] = useState<"surcharges" | "sizeTable" | "personalText">();
  const sizes = useController({ control, name: "sizes" }).field;
  const table = useController({ control, name: "sizeTable" }).field;
  const text = useController({ control, name: "personalText" }).field;
  const onClose = () => open(undefined);
  return (
    <>
      <RowGroup>
        {sizes.value.length > 0 && [
          <Row
            key="surcharges"
            icon={mdiTagPlusOutline}
            label={t("surcharges.title")}
            detail={wording.surcharges(sizes.value)}
            onPress={() => open("surcharges")}
          />,
          <Row
            key="sizeTable"
            icon={mdiRuler}
            label={t("sizeTable.title")}
            detail={wording.sizeTable(table.value)}
            onPress={() => open("sizeTable")}
          />,
        ]}
        <Row
          icon={mdiFormatText}
          label={t("personalText.title")}
          detail={wording.personalText(text.value)}
          onPress={() => open("personalText")}
        />
      </RowGroup>
      {opened === "surcharges" && (
        <SurchargeSheet sizes={sizes.value} onSave={sizes.onChange} onClose={onClose} />
      )}
      {opened === "sizeTable" && (
        <SizeTableSheet
          table={table.value}
          sizes={sizes.value}
          onSave={table.onChange}
          onClose={onClose}
        />
      )}
      {opened === "personalText" && (
        <PersonalTextSheet offer={text.value} onSave={text.onChange} onClose={onClose} />
      )}
    </>
  );
}
