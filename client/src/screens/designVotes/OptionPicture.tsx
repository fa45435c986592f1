import { View } from "react-native";
import { Photo } from "../../components/photos/Photo";

/** A design may be white or black on nothing, and both show on this. */
const MIDDLE_GREY = { backgroundColor: "#8d94a1" };

export const OptionPicture = ({ id, small }: { id: string; small?: boolean }) => (
  <View className="rounded-xl p-2" style={MIDDLE_GREY}>
    <View className={small ? "h-12 w-12" : "h-48 self-stretch"}>
      <Photo id={id} size="print" fit="contain" />
    </View>
  </View>
);
