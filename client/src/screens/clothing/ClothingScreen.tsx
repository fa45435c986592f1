import { mdiPlus, mdiTshirtCrewOutline } from "@mdi/js";
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from "@react-navigation/native";
import { useCallback } from "react";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryView } from "../../components/feedback/QueryView";
import { Screen } from "../../components/screen/Screen";
import { Heading } from "../../components/text/Typography";
import { useCollection } from "../../hooks/clothing/useCollection";
import { useParticipation, useMyOrders } from "../../hooks/clothing/useOrders";
import { useOrdering } from "../../hooks/clothing/useRound";
import { useRoundName, useRounds } from "../../hooks/clothing/useRounds";
import { useOverview } from "../../hooks/clothing/usePrinter";
import type { RootParams, TabParams } from "../../routes/types";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useClothingText } from "../../translations/clothing";
import { AwaitedVotes, DesignVotesLink } from "../designVotes/DesignVoteLinks";
import { MottoBanner } from "../ideas/MottoBanner";
import { NameQuestion } from "../names/NameQuestion";
import { NextStepCard } from "../rounds/NextStepCard";
import { RoundActions } from "../rounds/RoundActions";
import { RoundSwitch } from "../rounds/RoundSwitch";
import { PrintsNudge } from "../prints/PrintsNudge";
import { RoundCard } from "./round/RoundCard";
import { EarlierOrders } from "./tab/EarlierOrders";
import { ItemGrid } from "./tab/ItemGrid";
import { MyParticipation } from "./tab/MyParticipation";
import { MyOrders } from "./tab/MyOrders";
import { OrganiserLinks } from "./tab/OrganiserLinks";

export default function ClothingScreen() {
  const t = useClothingText();
  const navigation = useNavigation<NavigationProp<RootParams & TabParams, "Clothing">>();
  const { params } = useRoute<RouteProp<TabParams, "Clothing">>();
  const { isOrganiser } = useCurrentClass();
  const rounds = useRounds();
  // The newest is asked for without its id, as on the order form, so that both share their replies.
  const earlierId = rounds.data
    ?.slice(1)
    .find(({ id }) => isOrganiser && id === params?.roundId)?.id;
  const collection = useCollection(earlierId);
  const ordering = useOrdering(earlierId);
  const orders = useMyOrders(earlierId);
  const participation = useParticipation();
  const round = ordering.query.data;
  const roundName = useRoundName(round?.id);
  const hasOverview = isOrganiser && !!round;
  const overview = useOverview(round?.id, hasOverview);
  const queries = [
    rounds,
    collection,
    ordering.query,
    orders,
    participation,
    ...(hasOverview ? [overview] : []),
  ];
  const isOpen = ordering.phase === "open";
  const isClosed = ordering.phase === "closed";
  const canAdd = isOrganiser && !earlierId;
  const addItem = () => navigation.navigate("NewItem");
  const openDeadline = useCallback(() => navigation.navigate("Deadline"), [navigation]);

  const empty = (
    <EmptyState
      icon={mdiTshirtCrewOutline}
      title={t("tab.empty")}
      text={t(isOrganiser ? "tab.emptyOrganiser" : "tab.emptyStudent")}
      action={canAdd && { label: t("tab.addFirst"), onPress: addItem }}
    />
  );

  return (
    <Screen
      onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
      action={canAdd && <IconButton icon={mdiPlus} label={t("collection.add")} onPress={addItem} />}
    >
      <MottoBanner />
      <AwaitedVotes />
      {isOrganiser && (
        <RoundSwitch
          rounds={rounds.data ?? []}
          earlierId={earlierId}
          onChange={(roundId) => navigation.setParams({ roundId })}
        />
      )}
      {!isOrganiser && !!roundName && <Heading className="pl-1">{roundName}</Heading>}
      <QueryView query={collection}>
        {(items) =>
          items.length === 0 ? (
            <>
              {empty}
              {!earlierId && <EarlierOrders />}
            </>
          ) : (
            <>
              <QueryView query={ordering.query}>
                {(round) => (
                  <>
                    {isOrganiser && <NextStepCard round={round} query={overview} />}
                    {!earlierId && !(isOrganiser && ordering.phase === "notOpened") && (
                      <RoundCard ordering={ordering} onPress={openDeadline} />
                    )}
                  </>
                )}
              </QueryView>
              {isOrganiser && !earlierId && items[0] && <PrintsNudge item={items[0]} />}
              {!earlierId && <NameQuestion />}
              <MyOrders query={orders} items={items} canChange={isOpen} />
              {!earlierId && <EarlierOrders />}
              {!earlierId && (
                <ItemGrid items={items.filter(({ withdrawn }) => !withdrawn)} isOpen={isOpen} />
              )}
              {isOrganiser && ordering.phase === "notOpened" && (
                <Button
                  variant="outlined"
                  icon={mdiPlus}
                  label={t("tab.addAnother")}
                  onPress={addItem}
                />
              )}
              {participation.data && !earlierId && ordering.deadline !== null && (
                <MyParticipation participation={participation.data} canChange={isOpen} />
              )}
            </>
          )
        }
      </QueryView>
      <DesignVotesLink />
      {isOrganiser && collection.data && (
        <>
          <OrganiserLinks
            roundId={round?.id}
            hasItems={collection.data.length > 0}
            isNewest={!earlierId}
            isClosed={isClosed}
          />
          {round && <RoundActions round={round} items={collection.data} isClosed={isClosed} />}
        </>
      )}
    </Screen>
  );
}
