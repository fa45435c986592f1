import { ActivityIndicator, View } from "react-native";
import { useColours } from "../../theme/theme";
import { useKitText } from "../../translations/kit";

/** Not Paper's, which a browser animates on the thread that is busy drawing what is awaited. */
export function Spinner() {
  const t = useKitText();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator size="large" color={useColours().fill} aria-label={t("loading")} />
    </View>
  );
}
