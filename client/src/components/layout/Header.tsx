import { mdiArrowLeft } from "@mdi/js";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKitText } from "../../translations/kit";
import { IconButton } from "../buttons/IconButton";
import { OfflineBanner } from "../feedback/OfflineBanner";

interface Props {
  title?: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function Header({ title, onBack, action }: Props) {
  const t = useKitText();
  const isFocused = useIsFocused();
  return (
    <View
      className={`bg-canvas ${isFocused ? "" : "web:invisible"}`}
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      {!!title && (
        <View className="min-h-14 w-full max-w-2xl flex-row items-center gap-1 self-center px-2 py-1">
          {onBack && <IconButton icon={mdiArrowLeft} label={t("back")} onPress={onBack} />}
          <Text
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            className={`flex-1 font-extrabold text-ink ${onBack ? "text-xl leading-6" : "pl-3 text-3xl"}`}
          >
            {title}
          </Text>
          <View className="flex-row items-center">{action}</View>
        </View>
      )}
      {isFocused && <OfflineBanner />}
    </View>
  );
}
