import type { ComponentProps } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";

// In rem, so that the line grows with a browser's font size.
const BESIDE = {
  body: { line: "h-[1.5rem]", size: 24 },
  caption: { line: "h-[1.25rem]", size: 18 },
};

type Props = Pick<ComponentProps<typeof Icon>, "path" | "tone"> & { beside: keyof typeof BESIDE };

/** An icon level with the first line of the text beside it. */
export function LineIcon({ beside, ...icon }: Props) {
  const { line, size } = BESIDE[beside];
  return (
    <View className={`justify-center ${line}`}>
      <Icon size={size} {...icon} />
    </View>
  );
}
