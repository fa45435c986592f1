import { mdiFormatQuoteOpen, mdiPlus } from "@mdi/js";
import type { FlashListRef } from "@shopify/flash-list";
import { LIKE_ORDERS, sortLiked, type LikeOrder } from "@yearbook/common/rules/likes";
import type { Quote } from "@yearbook/common/schemas/quotes";
import { useEffect, useMemo, useRef } from "react";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { ListScreen } from "../../components/screen/ListScreen";
import { confirm } from "../../hooks/prompts/confirm";
import { useDeleteQuote, useQuoteLike, useQuotes } from "../../hooks/yearbook/useQuotes";
import { useCurrentClass, useMe } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useQuotesText } from "../../translations/quotes";
import { QuoteCard } from "./QuoteCard";

export default function QuotesScreen({ navigation, route }: ScreenProps<"Quotes">) {
  const t = useQuotesText();
  const me = useMe();
  const { isOrganiser } = useCurrentClass();
  const query = useQuotes();
  const deletion = useDeleteQuote();
  const setLike = useQuoteLike();
  const order: LikeOrder = route.params?.sort === "newest" ? "newest" : "likes";
  const quotes = query.data?.items;
  const items = useMemo(() => quotes && sortLiked(quotes, order), [quotes, order]);
  const add = () => navigation.navigate("NewQuote");

  // Adding a quote and choosing an order both set the parameters.
  const list = useRef<FlashListRef<Quote>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [route.params]);

  async function remove({ id, text }: Quote) {
    const question = t("delete", { text, returnObjects: true });
    if (await confirm({ ...question, destructive: true })) await deletion.run({ params: { id } });
  }

  return (
    <ListScreen
      query={query}
      items={items}
      listRef={list}
      keyOf={({ id }) => id}
      pinned={
        !!items?.length && (
          <ChoiceChips
            hideLabel
            label={t("sort.label")}
            choices={LIKE_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
            value={order}
            onChange={(sort) => navigation.setParams({ sort })}
          />
        )
      }
      renderItem={(quote) => (
        <QuoteCard
          quote={quote}
          onLike={(liked) => setLike(quote.id, liked)}
          onDelete={isOrganiser || quote.authorId === me.id ? () => remove(quote) : undefined}
        />
      )}
      empty={
        <EmptyState
          icon={mdiFormatQuoteOpen}
          title={t("empty.title")}
          text={t("empty.text")}
          action={{ label: t("empty.action"), onPress: add }}
        />
      }
      footer={!!items?.length && <Button icon={mdiPlus} label={t("add")} onPress={add} />}
    />
  );
}
