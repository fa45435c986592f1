import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useColours } from "../../theme/theme";
import { useKitText } from "../../translations/kit";

export function Spinner() {
  const t = useKitText();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator size="large" color={useColours().fill} aria-label={t("loading")} />
    </View>
  );
}
