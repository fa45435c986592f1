import { mdiAccountPlusOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Tile, TileGrid } from "../../components/cards/Tile";
import { Badge } from "../../components/feedback/Badge";
import { Notice } from "../../components/feedback/Notice";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Screen } from "../../components/layout/Screen";
import { useErrorText } from "../../hooks/useErrorText";
import { refreshShown, useYearbookProgress } from "../../hooks/useYearbook";
import { useKitText } from "../../translations/kit";
import { useYearbookText } from "../../translations/yearbook";
import { PushOffer } from "../broadcasts/PushOffer";
import { OrderNudge } from "../clothing/OrderNudge";
import { MottoBanner } from "../ideas/MottoBanner";
import { ClassHeading } from "./ClassHeading";
import { useTiles } from "./useTiles";

export default function YearbookScreen() {
  const t = useYearbookText();
  const kit = useKitText();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const { data, error, refetch } = useYearbookProgress();
  const tiles = useTiles(data);

  return (
    <Screen onRefresh={refreshShown}>
      <ClassHeading members={data?.members} />
      {data?.members === 1 && (
        <Notice icon={mdiAccountPlusOutline} title={t("invite.title")} text={t("invite.text")}>
          <Button
            compact
            className="mt-1"
            label={t("invite.action")}
            onPress={() => navigation.navigate("Invitation")}
          />
        </Notice>
      )}
      <OrderNudge />
      <MottoBanner />
      <PushOffer once />
      {!data && error && (
        <Notice mood="warn" text={errorText(error)}>
          <Button compact variant="outlined" label={kit("retry")} onPress={refetch} />
        </Notice>
      )}
      <TileGrid>
        {tiles.map(({ screen, icon, title, detail, share, toDo }, index) => (
          // The space keeps the line's height while the counts load.
          <Tile
            key={screen}
            icon={icon}
            wide={index % 2 === 0 && index === tiles.length - 1}
            title={title}
            detail={detail ?? " "}
            onPress={() => navigation.navigate(screen)}
          >
            {share !== undefined && <ProgressBar progress={share} label={title} tone="success" />}
            {!!toDo && (
              <View className="absolute -top-3 right-3">
                <Badge mood="accent" label={toDo} />
              </View>
            )}
          </Tile>
        ))}
      </TileGrid>
    </Screen>
  );
}
