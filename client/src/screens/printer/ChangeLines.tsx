import { signed, variantName } from "@yearbook/common/rules/printer/lists";
import type { ListChanges } from "@yearbook/common/schemas/printer";
import { useState } from "react";
import { Text, View } from "react-native";
import { usePrinterText } from "../../translations/printer";
import { Button } from "../../components/buttons/Button";
import { Body } from "../../components/text/Typography";

const SHOWN_AT_FIRST = 8;

/** "+2 Hoodie, M, Navy", one change a line. */
export function ChangeLines({ changes: { quantities, renamed } }: { changes: ListChanges }) {
  const t = usePrinterText();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? quantities : quantities.slice(0, SHOWN_AT_FIRST);
  return (
    <View className="gap-0.5">
      {shown.map((change, index) => (
        <Body key={index}>
          <Text className={`font-bold ${change.difference > 0 ? "text-success" : "text-accent"}`}>
            {signed(change.difference)}
          </Text>{" "}
          {variantName(change)}
        </Body>
      ))}
      {shown.length < quantities.length && (
        <Button
          compact
          variant="text"
          label={t("lists.showAll", { count: quantities.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {quantities.length === 0 && <Body>{t("lists.sameQuantities")}</Body>}
      {renamed.map((names, index) => (
        <Body key={index}>{t("lists.renamed", names)}</Body>
      ))}
    </View>
  );
}
