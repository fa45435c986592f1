import { spellFact, spellText } from "@yearbook/common/rules/printer/changeWords";
import { signed, variantName } from "@yearbook/common/rules/printer/lists";
import type { ListChanges } from "@yearbook/common/schemas/printer";
import { useState } from "react";
import { Text, View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Body } from "../../components/text/Typography";
import { useLanguage } from "../../translations/i18n";
import { usePrinterText } from "../../translations/printer";

const SHOWN_AT_FIRST = 8;

/** "+2 Hoodie, M, Navy", one change a line, worded as on the printer's sheet. */
export function ChangeLines({ changes }: { changes: ListChanges }) {
  const t = usePrinterText();
  const language = useLanguage();
  const [showsAll, setShowsAll] = useState(false);
  // A reply that an earlier release left on the device has no texts or facts.
  const { quantities, renamed, texts = [], facts = [] } = changes;
  const lines: { text: string; difference?: number }[] = [
    ...quantities.map((change) => ({ ...change, text: variantName(change) })),
    ...renamed.map((names) => ({ text: t("lists.renamed", names) })),
    ...facts.map((fact) => ({ text: spellFact(fact, language) })),
    ...(texts.length > 0 ? [{ text: t("lists.texts") }] : []),
    ...texts.map((change) => ({ ...change, text: spellText(change, language) })),
  ];
  const shown = showsAll ? lines : lines.slice(0, SHOWN_AT_FIRST);
  return (
    <View className="gap-1">
      {shown.map(({ text, difference }, index) => (
        <Body key={index}>
          {!!difference && (
            <Text className={`font-bold ${difference > 0 ? "text-success" : "text-accent"}`}>
              {`${signed(difference)} `}
            </Text>
          )}
          {text}
        </Body>
      ))}
      {shown.length < lines.length && (
        <Button
          compact
          variant="text"
          label={t("lists.showAll")}
          onPress={() => setShowsAll(true)}
        />
      )}
      {lines.length === 0 && <Body>{t("lists.sameQuantities")}</Body>}
    </View>
  );
}
