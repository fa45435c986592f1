import { mdiClose, mdiPlus } from "@mdi/js";
import { tidyOptions, type OptionKind } from "@yearbook/common/rules/clothing/options";
import type { OptionDraft } from "@yearbook/common/schemas/clothing";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { Touchable } from "../../../components/buttons/Touchable";
import { Swatch } from "../../../components/clothing/Swatch";
import { Icon } from "../../../components/icons/Icon";
import { Label } from "../../../components/text/Typography";
import { useClothingText } from "../../../translations/clothing";
import { OptionSheet } from "./OptionSheet";

interface Props {
  kind: OptionKind;
  options: OptionDraft[];
  onChange: (options: OptionDraft[]) => void;
  onRename?: (from: string, to: string) => void;
}

/** The sizes or colours chosen so far. Each can be renamed or removed, and one's own added. */
export function OptionList({ kind, options, onChange, onRename }: Props) {
  const t = useClothingText();
  // One past the last means a new one.
  const [editedIndex, setEditedIndex] = useState<number>();

  const replaced = (index: number, drafts: OptionDraft[]) => [
    ...options.slice(0, index),
    ...drafts,
    ...options.slice(index + 1),
  ];

  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map(({ name, swatch }, index) => (
        <View key={name} className="max-w-full flex-row rounded-xl bg-card">
          <Touchable
            aria-label={t("item.editOption", { name })}
            onPress={() => setEditedIndex(index)}
            className="min-h-11 min-w-11 shrink flex-row items-center justify-center gap-1.5 pl-3"
          >
            {kind === "colour" && <Swatch swatch={swatch} />}
            <Label className="min-w-0 shrink">{name}</Label>
          </Touchable>
          <Touchable
            aria-label={t("item.removeOption", { name })}
            onPress={() => onChange(replaced(index, []))}
            className="w-11 items-center justify-center"
          >
            <Icon path={mdiClose} size={18} tone="muted" />
          </Touchable>
        </View>
      ))}
      <Button
        compact
        variant="text"
        icon={mdiPlus}
        label={t(`item.own.${kind}`)}
        onPress={() => setEditedIndex(options.length)}
      />
      {editedIndex !== undefined && (
        <OptionSheet
          kind={kind}
          option={options[editedIndex]}
          onSave={(drafts) => {
            const [before, after] = [options[editedIndex], drafts[0]];
            onChange(tidyOptions(kind, replaced(editedIndex, drafts)));
            if (before && after && before.name !== after.name) onRename?.(before.name, after.name);
          }}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </View>
  );
}
