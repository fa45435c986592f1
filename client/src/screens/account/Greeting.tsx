import { View } from "react-native";
import { Logo } from "./Logo";
import { Body, Display } from "../../components/text/Typography";

/** The logo and a very large heading, above each step of getting in. */
export function Greeting({ title, text }: { title: string; text: string }) {
  return (
    <View className="items-center gap-3 pb-2">
      <Logo />
      <Display className="max-w-full text-center">{title}</Display>
      <Body tone="muted" className="max-w-full text-center">
        {text}
      </Body>
    </View>
  );
}
