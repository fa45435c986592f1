import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Body, Caption, Title } from "../../components/text/Typography";

interface Props extends PropsWithChildren {
  subject: string;
  body: string;
  byline: string;
  action?: ReactNode;
}

export function BroadcastCard({ subject, body, byline, action, children }: Props) {
  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Title>{subject}</Title>
          <Caption>{byline}</Caption>
        </View>
        {!!action && <View className="-mr-2 -mt-2">{action}</View>}
      </View>
      <Body selectable>{body}</Body>
      {children}
    </Card>
  );
}
