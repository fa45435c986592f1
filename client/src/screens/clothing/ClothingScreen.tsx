import { mdiPlus, mdiTshirtCrewOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryView } from "../../components/feedback/QueryView";
import { Screen } from "../../components/layout/Screen";
import { useCollection } from "../../hooks/collection";
import { useAnswer, useMyOrders } from "../../hooks/orders";
import { useOrdering } from "../../hooks/round";
import { useCurrentClass } from "../../hooks/useSession";
import { useClothingText } from "../../translations/clothing";
import { MottoBanner } from "../ideas/MottoBanner";
import { RoundCard } from "./round/RoundCard";
import { ItemGrid } from "./tab/ItemGrid";
import { MyAnswer } from "./tab/MyAnswer";
import { MyOrders } from "./tab/MyOrders";
import { OrganiserLinks } from "./tab/OrganiserLinks";

export default function ClothingScreen() {
  const t = useClothingText();
  const navigation = useNavigation();
  const { isOrganiser } = useCurrentClass();
  const collection = useCollection();
  const ordering = useOrdering();
  const orders = useMyOrders();
  const answer = useAnswer();
  const queries = [collection, ordering.query, orders, answer];
  const addItem = () => navigation.navigate("NewItem");

  const empty = (
    <EmptyState
      icon={mdiTshirtCrewOutline}
      title={t("tab.empty")}
      text={t(isOrganiser ? "tab.emptyOrganiser" : "tab.emptyStudent")}
      action={isOrganiser && { label: t("tab.addFirst"), onPress: addItem }}
    />
  );

  return (
    <Screen
      onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
      action={
        isOrganiser && <IconButton icon={mdiPlus} label={t("collection.add")} onPress={addItem} />
      }
    >
      <MottoBanner />
      <QueryView query={collection}>
        {(items) =>
          items.length === 0 ? (
            empty
          ) : (
            <>
              <RoundCard ordering={ordering} onPress={() => navigation.navigate("Deadline")} />
              {isOrganiser && ordering.phase === "closed" && (
                <Button
                  label={t("tab.toExport")}
                  onPress={() => navigation.navigate("OrderOverview")}
                />
              )}
              <MyOrders query={orders} items={items} canChange={ordering.phase === "open"} />
              <ItemGrid items={items.filter(({ withdrawn }) => !withdrawn)} />
              {answer.data && ordering.deadline !== null && (
                <MyAnswer answer={answer.data} canChange={ordering.phase === "open"} />
              )}
            </>
          )
        }
      </QueryView>
      {isOrganiser && collection.data && <OrganiserLinks hasItems={collection.data.length > 0} />}
    </Screen>
  );
}
