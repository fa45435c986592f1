import { mdiCheck } from "@mdi/js";
import { LETTERING_STYLES, type LetteringStyle } from "@yearbook/common/schemas/artwork";
import { View } from "react-native";
import { useLettered, type Words } from "../../hooks/prints/useLettering";
import { useColumns } from "../../hooks/screen/useColumns";
import { useColours } from "../../theme/theme";
import { usePrintsText } from "../../translations/prints";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../icons/Icon";
import { Labelled } from "../inputs/Labelled";
import { Caption } from "../text/Typography";
import { ArtworkView } from "./ArtworkView";

function Tile(props: { words: Words; name: string; isChosen: boolean; onPress: () => unknown }) {
  const { words, name, isChosen, onPress } = props;
  const { artwork } = useLettered(words);
  const tone = isChosen ? "on-chosen" : "ink";
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      className={`grow gap-1 rounded-xl border p-1.5 ${isChosen ? "border-chosen bg-chosen" : "border-line bg-raised"}`}
    >
      <ArtworkView artwork={artwork} colour={useColours()[tone]} height={60} />
      <View className="flex-row flex-wrap items-center justify-center">
        {isChosen && <Icon path={mdiCheck} size={14} tone={tone} />}
        <Caption tone={tone}>{name}</Caption>
      </View>
    </Touchable>
  );
}

interface Props {
  words: Omit<Words, "style">;
  value: LetteringStyle | undefined;
  onChange: (style: LetteringStyle) => unknown;
}

/** The words in every style, to choose one by seeing it. */
export function StylePicker({ words, value, onChange }: Props) {
  const t = usePrintsText();
  const isCramped = useColumns() === 1;
  return (
    <Labelled label={t("style")}>
      <View role="radiogroup" aria-label={t("style")} className="-m-1 flex-row flex-wrap">
        {LETTERING_STYLES.map((style) => (
          <View key={style} className={`p-1 ${isCramped ? "w-1/2" : "w-1/4"}`}>
            <Tile
              words={{ ...words, style }}
              name={t(`styles.${style}`)}
              isChosen={style === value}
              onPress={() => onChange(style)}
            />
          </View>
        ))}
      </View>
    </Labelled>
  );
}
