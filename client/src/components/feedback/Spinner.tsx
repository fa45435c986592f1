import { View } from "react-native";
import { useColours } from "../../theme/theme";
import { useKitText } from "../../translations/kit";
import { Wheel } from "./Wheel";

export function Spinner() {
  const t = useKitText();
  return (
    <View className="grow items-center justify-center p-8">
      <Wheel size={36} colour={useColours().fill} aria-label={t("loading")} />
    </View>
  );
}
