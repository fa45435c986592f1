import { tagKey, tagLabel } from "@yearbook/common/rules/mottos/themes";
import { View } from "react-native";
import { Chip } from "../../components/inputs/Chip";
import { ThemeTile } from "../../components/mottos/ThemeTile";
import { useLanguage } from "../../translations/i18n";

interface Props {
  tags: readonly string[];
  centred?: boolean;
  onOpen: (key: string) => void;
}

export function ThemeButtons({ tags, centred, onOpen }: Props) {
  const language = useLanguage();
  return (
    <View className={`flex-row flex-wrap gap-2 ${centred ? "justify-center" : ""}`}>
      {tags.map((tag) => (
        <Chip
          key={tag}
          role="button"
          label={tagLabel(tag, language)}
          leading={<ThemeTile tags={[tag]} size={24} />}
          onPress={() => onOpen(tagKey(tag))}
        />
      ))}
    </View>
  );
}
