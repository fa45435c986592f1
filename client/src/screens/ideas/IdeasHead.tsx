import { mdiChartBar, mdiStarOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { pendingVote } from "@yearbook/common/rules/ideas";
import type { Idea } from "@yearbook/common/schemas/ideas";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Toggle } from "../../components/inputs/Toggle";
import { useMottoState } from "../../hooks/mottos/useClassMotto";
import { useNeedsApproval, useSetIdeaRules } from "../../hooks/mottos/useIdeas";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useIdeasText } from "../../translations/ideas";
import { OurMotto, VoteLink } from "./MottoBanner";
import { SpellingNotice } from "./SpellingNotice";

function ApprovalToggle() {
  const t = useIdeasText();
  const setting = useSetIdeaRules();
  return (
    <Toggle
      inset
      label={t("approval.choice")}
      value={useNeedsApproval()}
      onChange={(needsApproval) => setting.run({ body: { needsApproval } })}
    />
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
      {state.motto && <OurMotto motto={state.motto} height={130} />}
      <SpellingNotice ideas={ideas} />
      {pending && <VoteLink vote={pending} />}
      {(isOrganiser || offersResult) && (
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
          {isOrganiser && <ApprovalToggle />}
        </RowGroup>
      )}
    </>
  );
}
