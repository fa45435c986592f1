import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Tile, TileGrid } from "./Tile";
import { Badge } from "../../components/feedback/Badge";
import { Notice } from "../../components/feedback/Notice";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Screen } from "../../components/screen/Screen";
import { useColumns } from "../../hooks/screen/useColumns";
import { useErrorText } from "../../hooks/api/useErrorText";
import { useCurrentClass } from "../../hooks/account/useSession";
import { refreshShown, useYearbookProgress } from "../../hooks/yearbook/useYearbook";
import { useKitText } from "../../translations/kit";
import { PushOffer } from "../broadcasts/PushOffer";
import { OrderNudge } from "../clothing/OrderNudge";
import { MottoBanner } from "../ideas/MottoBanner";
import { ClassHeading } from "./ClassHeading";
import { FirstSteps } from "./FirstSteps";
import { useTiles } from "./useTiles";

export default function YearbookScreen() {
  const kit = useKitText();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const { isOrganiser } = useCurrentClass();
  const { data, error, refetch } = useYearbookProgress();
  const isCramped = useColumns() === 1;
  const tiles = useTiles(data);

  return (
    <Screen onRefresh={refreshShown}>
      <ClassHeading members={data?.members} />
      {isOrganiser && data && <FirstSteps progress={data} />}
      <OrderNudge />
      <MottoBanner home />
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
              // A phone clips whatever reaches over a tile's edge, along with the ripple.
              <View className={isCramped ? "" : "absolute right-3 top-3 web:-top-3.5"}>
                <Badge mood="accent" label={toDo} />
              </View>
            )}
          </Tile>
        ))}
      </TileGrid>
    </Screen>
  );
}
