import { View } from "react-native";
import { RowGroup } from "../../components/cards/RowGroup";
import { Icon } from "../../components/icons/Icon";
import { Body, Label } from "../../components/text/Typography";

interface Props {
  title: string;
  topics: { icon: string; title: string; text: string }[];
}

export function Topics({ title, topics }: Props) {
  return (
    <RowGroup title={title}>
      {topics.map((topic) => (
        <View key={topic.title} className="flex-row gap-3 p-4">
          <Icon path={topic.icon} />
          <View className="flex-1 gap-1">
            <Label>{topic.title}</Label>
            <Body>{topic.text}</Body>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
