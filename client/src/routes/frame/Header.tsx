import { mdiArrowLeft } from "@mdi/js";
import { useIsFocused } from "@react-navigation/native";
import { memo } from "react";
import { Text, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKitText } from "../../translations/kit";
import { IconButton } from "../../components/buttons/IconButton";
import { ClassLine } from "./ClassLine";
import { HeaderAction } from "./HeaderAction";
import { OfflineBanner } from "./OfflineBanner";
import { allowSecondTap } from "../../hooks/screen/secondTap";
import { useScreenFocus } from "../../hooks/screen/useScreenFocus";
import { useTextScale } from "../../hooks/screen/useTextScale";
import { WritesBanner } from "./WritesBanner";

/** The width at which the longest titles just fit at the usual text size. */
const NARROW = 256;

interface Props {
  title?: string;
  onBack?: () => void;
  namesClass?: boolean;
}

export const Header = memo(function Header({ title, onBack, namesClass }: Props) {
  const t = useKitText();
  const isFocused = useIsFocused();
  const titleRef = useScreenFocus(isFocused);
  const { width } = useWindowDimensions();
  // The header never scrolls away, so its title grows only as far as the window leaves room.
  const scale = Math.min(useTextScale(), width / NARROW, 1.5);
  const fontSize = Math.round((onBack ? 20 : 30) * scale);
  function goBack() {
    allowSecondTap();
    onBack?.();
  }
  return (
    <View
      className={`bg-canvas ${isFocused ? "" : "web:invisible"}`}
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      {!!title && (
        <View className="min-h-14 w-full max-w-2xl flex-row items-center gap-1 self-center px-2 py-1">
          {onBack && <IconButton icon={mdiArrowLeft} label={t("back")} onPress={goBack} />}
          <Text
            ref={titleRef}
            role="heading"
            numberOfLines={2}
            allowFontScaling={false}
            className={`min-w-0 flex-1 py-1 font-extrabold text-ink web:outline-none ${onBack ? "" : "pl-3"}`}
            style={{ fontSize, lineHeight: fontSize * 1.2 }}
          >
            {title}
          </Text>
          <View className="flex-row items-center">
            <HeaderAction />
          </View>
        </View>
      )}
      {namesClass && <ClassLine />}
      {isFocused && <OfflineBanner />}
      {isFocused && <WritesBanner />}
    </View>
  );
});
