import { mdiFormatQuoteOpen, mdiTrashCanOutline } from "@mdi/js";
import type { Quote } from "@yearbook/common/schemas/quotes";
import { memo } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { LikeToggle } from "../../components/buttons/LikeToggle";
import { Card } from "../../components/cards/Card";
import { Icon } from "../../components/icons/Icon";
import { ReportButton } from "../../components/reports/ReportButton";
import { Caption, Title } from "../../components/text/Typography";
import { useQuotesText } from "../../translations/quotes";

interface Props {
  quote: Quote;
  onLike: (liked: boolean) => unknown;
  onDelete?: () => unknown;
}

function Content({ quote, onLike, onDelete }: Props) {
  const t = useQuotesText();
  const { text, speaker, subject, liked, likeCount } = quote;
  return (
    <Card flush className="flex-row gap-2 pb-1 pl-3 pr-2 pt-4" testID="quote">
      <Icon path={mdiFormatQuoteOpen} tone="accent" />
      <View className="flex-1">
        <Title className="pr-2">{text}</Title>
        <View className="flex-row flex-wrap items-center justify-end">
          <Caption className="grow basis-[7rem] py-2">
            {subject ? `${speaker} · ${subject}` : speaker}
          </Caption>
          <View className="flex-row items-center">
            <ReportButton
              kind="quote"
              id={quote.id}
              by={quote.authorId}
              about={text}
              tone="muted"
            />
            {onDelete && (
              <IconButton
                icon={mdiTrashCanOutline}
                tone="muted"
                label={t("deleteThis", { text })}
                onPress={onDelete}
              />
            )}
            <LikeToggle
              label={t("like", { text })}
              liked={liked}
              count={likeCount}
              onToggle={onLike}
            />
          </View>
        </View>
      </View>
    </Card>
  );
}

/** A like redraws its own card only. The handlers depend on nothing but the quote. */
export const QuoteCard = memo(
  Content,
  (before, after) => before.quote === after.quote && !before.onDelete === !after.onDelete,
);
