import {
  mdiBookOpenPageVariantOutline,
  mdiCallMerge,
  mdiCrownOutline,
  mdiPencilOutline,
  mdiShuffleVariant,
} from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { sameWords } from "@yearbook/common/rules/ideas";
import { formatInstant } from "@yearbook/common/rules/timeZones";
import { APP_PAGES } from "@yearbook/common/rules/links";
import type { Idea } from "@yearbook/common/schemas/ideas";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Notice } from "../../components/feedback/Notice";
import { showToast } from "../../hooks/prompts/toast";
import { IdeaBadge, IdeaLike, useAuthorName } from "./IdeaCard";
import { Toggle } from "../../components/inputs/Toggle";
import { ReportButton } from "../../components/reports/ReportButton";
import { Screen } from "../../components/screen/Screen";
import { confirm } from "../../hooks/prompts/confirm";
import { Body, Caption, Display } from "../../components/text/Typography";
import { useMottoState } from "../../hooks/mottos/useClassMotto";
import { useDeleteIdea, useLikeIdea, useMarkIdea } from "../../hooks/mottos/useIdeas";
import { useCurrentClass, useMe } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useDateLocale } from "../../translations/dateLocale";
import { useIdeasText } from "../../translations/ideas";
import { Approval } from "./Approval";
import { HoodiePreview } from "./HoodiePreview";
import { IdeaLoader } from "./IdeaLoader";
import { ShareButton } from "./ShareButton";
import { SpellingNotice } from "./SpellingNotice";
import { useMottoDecision } from "./useMottoDecision";

interface ActionsProps {
  idea: Idea;
  holdsMotto: boolean;
  /** What goes with the idea if it is hidden or deleted, in sentences. */
  alsoLost: string[];
  isOnBallot: boolean;
  canDecide: boolean;
}

function OrganiserActions({ idea, holdsMotto, alsoLost, isOnBallot, canDecide }: ActionsProps) {
  const t = useIdeasText();
  const navigation = useNavigation();
  const mark = useMarkIdea();
  const { decide } = useMottoDecision();
  const params = { id: idea.id };
  const isListed = !idea.hidden && !idea.awaitsApproval;

  async function setHidden(hidden: boolean) {
    const question = {
      title: t(holdsMotto ? "idea.hideMottoTitle" : "idea.hideOnBallotTitle"),
      message: alsoLost.join(" "),
    };
    const asks = hidden && alsoLost.length > 0;
    if (asks && !(await confirm({ ...question, action: t("approval.hide"), destructive: true })))
      return;
    await mark.run({ params, body: { hidden } });
  }

  return (
    <RowGroup title={t("idea.organisers")}>
      {isListed && (
        <Toggle
          inset
          label={t("idea.shortlist")}
          value={idea.shortlisted}
          onChange={(shortlisted) => mark.run({ params, body: { shortlisted } })}
        />
      )}
      <Toggle inset label={t("idea.hide")} value={idea.hidden} onChange={setHidden} />
      {!idea.hidden && !isOnBallot && (
        <Row
          icon={mdiCallMerge}
          label={t("idea.merge")}
          onPress={() => navigation.navigate("MergeIdea", params)}
        />
      )}
      {isListed && canDecide && (
        <Row icon={mdiCrownOutline} label={t("decide.action")} onPress={() => decide(idea)} />
      )}
    </RowGroup>
  );
}

function IdeaDetails({ idea }: { idea: Idea }) {
  const { id, text, subline } = idea;
  const t = useIdeasText();
  const locale = useDateLocale();
  const navigation = useNavigation();
  const { isOrganiser, timeZone } = useCurrentClass();
  const isMine = useMe().id === idea.authorId;
  const { motto, mottoIdeaId, vote } = useMottoState().data ?? {};
  const like = useLikeIdea();
  const deleting = useDeleteIdea();
  const isMotto = !!motto && sameWords(motto, idea);
  const holdsMotto = isMotto || mottoIdeaId === id;
  const isVoting = vote?.status === "open";
  const isOnBallot = isVoting && vote.options.some((option) => option.id === id);
  const mottoId = idea.mottoId ?? idea.mergedMottoIds[0];
  const name = useAuthorName(idea);
  const alsoLost = [
    ...(holdsMotto ? [t("idea.takesMotto")] : []),
    ...(isOnBallot ? [t("idea.leavesBallot")] : []),
  ];

  async function remove() {
    const message = [t("idea.deleteText", { text }), ...alsoLost].join(" ");
    const question = { title: t("idea.deleteTitle"), message };
    if (!(await confirm({ ...question, action: t("idea.delete"), destructive: true }))) return;
    if (!(await deleting.run({ params: { id } }))) return;
    showToast(t("idea.deleted"));
    navigation.goBack();
  }

  const isShareable = !idea.hidden && !idea.awaitsApproval;
  return (
    <Screen
      action={
        isShareable && <ShareButton shows="words" words={idea} path={`${APP_PAGES.ideas}/${id}`} />
      }
    >
      <View className="gap-1 px-1">
        <IdeaBadge idea={idea} isMotto={isMotto} />
        <Display>{text}</Display>
        {!!subline && <Body>{subline}</Body>}
        <View className="flex-row items-center gap-2">
          <Caption className="flex-1">
            {t("idea.by", {
              name,
              date: formatInstant(idea.createdAt, timeZone, locale, "date"),
            })}
          </Caption>
          <ReportButton kind="idea" id={id} by={idea.authorId} about={text} tone="muted" />
          <IdeaLike idea={idea} onLike={like} />
        </View>
      </View>
      {isOrganiser && <Approval idea={idea} />}
      <SpellingNotice ideas={[idea]} />
      <HoodiePreview text={text} subline={subline} />
      {isOnBallot && (isMine || isOrganiser) && <Notice text={t("idea.inVote")} />}
      <RowGroup>
        {isMine && !isOnBallot && (
          <Row
            icon={mdiPencilOutline}
            label={t("idea.edit")}
            onPress={() => navigation.navigate("IdeaForm", { id })}
          />
        )}
        <Row
          icon={mdiShuffleVariant}
          label={t("idea.adapt")}
          onPress={() => navigation.navigate("IdeaForm", { text, subline })}
        />
        {mottoId !== undefined && (
          <Row
            icon={mdiBookOpenPageVariantOutline}
            label={t("idea.inArchive")}
            onPress={() => navigation.navigate("Motto", { id: mottoId })}
          />
        )}
      </RowGroup>
      {isOrganiser && (
        <OrganiserActions
          {...{ idea, holdsMotto, alsoLost, isOnBallot }}
          canDecide={!isVoting && !isMotto}
        />
      )}
      {(isOrganiser || (isMine && !holdsMotto && !isOnBallot)) && (
        <Button
          variant="destructive"
          label={t("idea.delete")}
          busy={deleting.isPending}
          onPress={remove}
        />
      )}
    </Screen>
  );
}

export default function IdeaScreen({ route }: ScreenProps<"Idea">) {
  return <IdeaLoader id={route.params.id}>{(idea) => <IdeaDetails idea={idea} />}</IdeaLoader>;
}
