import { mdiTshirtCrewOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { MottoVote } from "@yearbook/common/schemas/ideas";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { Card } from "../../components/cards/Card";
import { Notice } from "../../components/feedback/Notice";
import { Toggle } from "../../components/inputs/Toggle";
import {
  useChooseMotto,
  useMottoChoice,
  useUpdateMottoVote,
} from "../../hooks/mottos/useClassMotto";
import { useIdeasText } from "../../translations/ideas";
import { OneChoiceBallot } from "../polls/OneChoiceBallot";
import { ShareButton } from "./ShareButton";
import { useDiscardVote } from "./useDiscardVote";

export function MottoBallot({ vote, onRefresh }: { vote: MottoVote; onRefresh: () => unknown }) {
  const t = useIdeasText();
  const navigation = useNavigation();
  const cast = useMottoChoice(vote.id).data?.optionId;
  const notice = vote.withdrawnCount > 0 && (
    <Notice
      title={vote.hasVoted && cast === null ? t("vote.chooseAgain") : undefined}
      text={t("vote.withdrawn", { count: vote.withdrawnCount })}
    />
  );
  return (
    <OneChoiceBallot
      {...{ vote, cast, notice, onRefresh }}
      action={vote.options.length > 0 && <ShareButton shows="vote" vote={vote} />}
      question={t(vote.isRunOff ? "vote.runOffQuestion" : "vote.question")}
      choosing={useChooseMotto()}
      update={useUpdateMottoVote()}
      cancel={useDiscardVote(vote)}
    >
      {(optionId, pick) =>
        vote.options.map(({ id, text, subline }) => (
          <Card
            key={id}
            flush
            surface={id === optionId ? "idea" : "card"}
            className="flex-row items-center py-2 pl-2"
          >
            <IconButton
              icon={mdiTshirtCrewOutline}
              tone="muted"
              label={t("hoodie.preview", { text })}
              onPress={() => navigation.navigate("HoodiePreview", { text, subline })}
            />
            <View className="-ml-2 flex-1">
              <Toggle
                inset
                kind="radio"
                label={text}
                detail={subline}
                value={id === optionId}
                onChange={() => pick(id)}
              />
            </View>
          </Card>
        ))
      }
    </OneChoiceBallot>
  );
}
