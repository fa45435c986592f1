import { splitDescription } from "@yearbook/common/rules/mottos/description";
import { foldText } from "@yearbook/common/rules/mottos/fold";
import { markMatches } from "@yearbook/common/rules/mottos/marks";
import { tagLabel } from "@yearbook/common/rules/mottos/themes";
import type { Motto } from "@yearbook/common/schemas/mottos";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { useLanguage } from "../../translations/i18n";
import { useMottosText } from "../../translations/mottos";
import { Touchable } from "../buttons/Touchable";
import { Card } from "../cards/Card";
import { useColumns } from "../../hooks/screen/useColumns";
import { Body, Caption, Title } from "../text/Typography";
import { ThemeTile } from "./ThemeTile";

function marked(text: string, found: readonly string[]) {
  return markMatches(text, found).map((part, at) =>
    part.marked ? (
      <Text key={at} testID="match" className="bg-warn-soft text-ink underline">
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

/** The further lines that hold a match which the title and second line do not show. */
function linesThatExplain(shownText: string, further: string, found: readonly string[]) {
  const unseen = found.filter((piece) => !foldText(shownText).includes(piece));
  return further.split("\n").filter((line) => unseen.some((p) => foldText(line).includes(p)));
}

interface Props {
  motto: Motto;
  /** What a search matched. */
  found?: readonly string[];
  onOpen: () => unknown;
  /** Beside the text, such as the button that saves it. */
  trailing?: ReactNode;
  /** Ends the line of themes. */
  remark?: string;
}

export function MottoCard({ motto, found = [], onOpen, trailing, remark }: Props) {
  const t = useMottosText();
  const language = useLanguage();
  const isCramped = useColumns() === 1;
  const { tagline, designIdea } = splitDescription(motto.description);
  const explanation = linesThatExplain(`${motto.title} ${tagline}`, designIdea, found).join(" ");
  const themes = motto.tags.map((tag) => tagLabel(tag, language));
  const facts = [
    motto.classic && t("classic.short"),
    ...themes,
    motto.trademark && t("trademark.short"),
    remark,
  ].filter(Boolean);
  return (
    <Card flush className="flex-row items-start">
      <Touchable onPress={onOpen} className="flex-1 flex-row gap-3 rounded-2xl p-3">
        {!isCramped && <ThemeTile tags={motto.tags} />}
        <View className="flex-1 gap-0.5">
          <Title>{marked(motto.title, found)}</Title>
          {!!tagline && <Body>{marked(tagline, found)}</Body>}
          {!!explanation && <Caption className="italic">{marked(explanation, found)}</Caption>}
          {facts.length > 0 && <Caption>{marked(facts.join(" · "), found)}</Caption>}
        </View>
      </Touchable>
      {!!trailing && <View className="-ml-2 pr-2 pt-3">{trailing}</View>}
    </Card>
  );
}
