import { mdiChartBar, mdiDotsHorizontal, mdiStarOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { pendingVote } from "@yearbook/common/rules/ideas";
import type { Idea, Words } from "@yearbook/common/schemas/ideas";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Touchable } from "../../components/buttons/Touchable";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { MottoHeadline } from "./MottoHeadline";
import { Sheet } from "../../components/overlays/Sheet";
import { Body } from "../../components/text/Typography";
import { useMottoState } from "../../hooks/mottos/useClassMotto";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useIdeasText } from "../../translations/ideas";
import { VoteLink } from "./MottoBanner";
import { useMottoDecision } from "./useMottoDecision";

function DecidedMotto({ motto: { text, subline } }: { motto: Words }) {
  const t = useIdeasText();
  const navigation = useNavigation();
  const { isOrganiser } = useCurrentClass();
  const { clear } = useMottoDecision();
  const [isChanging, setChanging] = useState(false);
  function remove() {
    setChanging(false);
    return clear({ text, subline });
  }
  return (
    <Card flush surface="idea" className="flex-row">
      <Touchable
        className="flex-1 rounded-2xl p-4"
        onPress={() => navigation.navigate("HoodiePreview", { text, subline })}
      >
        <MottoHeadline words={{ text, subline }} kicker={t("banner.motto")} />
      </Touchable>
      {isOrganiser && (
        <View className="p-1">
          <IconButton
            icon={mdiDotsHorizontal}
            label={t("decide.changeTitle")}
            onPress={() => setChanging(true)}
          />
        </View>
      )}
      {isChanging && (
        <Sheet
          title={t("decide.changeTitle")}
          onClose={() => setChanging(false)}
          footer={<Button variant="destructive" label={t("decide.clear")} onPress={remove} />}
        >
          <Body>{t("decide.change")}</Body>
        </Sheet>
      )}
    </Card>
  );
}

/** Above the list: how far the class is with deciding, and the organisers' next step. */
export function IdeasHead({ ideas }: { ideas: readonly Idea[] }) {
  const t = useIdeasText();
  const navigation = useNavigation();
  const { isOrganiser } = useCurrentClass();
  const state = useMottoState().data;
  if (!state) return null;
  const pending = pendingVote(state);
  const offersShortlist = isOrganiser && ideas.length > 1 && pending?.status !== "open";
  const offersResult = state.vote !== null && !pending;
  const count = ideas.filter((idea) => idea.shortlisted).length;
  return (
    <>
      {state.motto && <DecidedMotto motto={state.motto} />}
      {pending && <VoteLink vote={pending} />}
      {(offersShortlist || offersResult) && (
        <RowGroup>
          {offersShortlist && (
            <Row
              icon={mdiStarOutline}
              label={t("list.shortlist")}
              detail={t("list.shortlistDetail", { count })}
              onPress={() => navigation.navigate("Shortlist")}
            />
          )}
          {offersResult && (
            <Row
              icon={mdiChartBar}
              label={t("list.lastVote")}
              onPress={() => navigation.navigate("MottoVote")}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
