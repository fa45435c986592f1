import { View } from "react-native";
import { Photo } from "../../components/photos/Photo";

/** On a middle tone, since a design may be white or black on nothing. */
export const OptionPicture = ({ id, small }: { id: string; small?: boolean }) => (
  <View className="rounded-xl bg-line p-2">
    <View className={small ? "h-12 w-12" : "h-48 self-stretch"}>
      <Photo id={id} size="print" fit="contain" />
    </View>
  </View>
);
