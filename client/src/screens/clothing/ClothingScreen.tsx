import { mdiPlus, mdiTshirtCrewOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryView } from "../../components/feedback/QueryView";
import { Screen } from "../../components/screen/Screen";
import { useCollection } from "../../hooks/clothing/useCollection";
import { useAnswer, useMyOrders } from "../../hooks/clothing/useOrders";
import { useOrdering } from "../../hooks/clothing/useRound";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useClothingText } from "../../translations/clothing";
import { MottoBanner } from "../ideas/MottoBanner";
import { RoundCard } from "./round/RoundCard";
import { InviteStep } from "./tab/InviteStep";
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
  const isOpen = ordering.phase === "open";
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
              <QueryView query={ordering.query}>
                {() => (
                  <RoundCard ordering={ordering} onPress={() => navigation.navigate("Deadline")} />
                )}
              </QueryView>
              {isOrganiser && isOpen && <InviteStep />}
              {isOrganiser && ordering.phase === "closed" && (
                <Button
                  label={t("tab.toExport")}
                  onPress={() => navigation.navigate("OrderOverview")}
                />
              )}
              <MyOrders query={orders} items={items} canChange={isOpen} />
              <ItemGrid items={items.filter(({ withdrawn }) => !withdrawn)} isOpen={isOpen} />
              {isOrganiser && ordering.phase === "notOpened" && (
                <Button
                  variant="outlined"
                  icon={mdiPlus}
                  label={t("tab.addAnother")}
                  onPress={addItem}
                />
              )}
              {answer.data && ordering.deadline !== null && (
                <MyAnswer answer={answer.data} canChange={isOpen} />
              )}
            </>
          )
        }
      </QueryView>
      {isOrganiser && collection.data && <OrganiserLinks hasItems={collection.data.length > 0} />}
    </Screen>
  );
}
