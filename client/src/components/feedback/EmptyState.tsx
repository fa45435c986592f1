import { View } from "react-native";
import { Button, type ButtonProps } from "../buttons/Button";
import { Icon } from "../icons/Icon";
import { Body, Heading } from "../text/Typography";

interface Props {
  icon: string;
  title: string;
  text?: string;
  /** What to do next. */
  action?: ButtonProps | false;
}

export function EmptyState({ icon, title, text, action }: Props) {
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-10">
      <View className="h-20 w-20 items-center justify-center rounded-3xl bg-card">
        <Icon path={icon} size={40} tone="muted" />
      </View>
      <Heading className="text-center">{title}</Heading>
      {!!text && (
        <Body tone="muted" className="max-w-sm text-center">
          {text}
        </Body>
      )}
      {action && <Button className="mt-2" {...action} />}
    </View>
  );
}
