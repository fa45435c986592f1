import { mdiDeleteOutline, mdiVoteOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { paletteSwatch } from "@yearbook/common/rules/clothing/options";
import { leaders } from "@yearbook/common/rules/polls";
import type { DesignOption, DesignVote } from "@yearbook/common/schemas/designVotes";
import { Pressable, View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Section } from "../../components/cards/Section";
import { Swatch } from "../../components/clothing/Swatch";
import { Notice } from "../../components/feedback/Notice";
import { Toggle } from "../../components/inputs/Toggle";
import { ResultChart } from "../../components/polls/ResultChart";
import { Turnout } from "../../components/polls/Turnout";
import { Screen } from "../../components/screen/Screen";
import { Caption, Heading, Title } from "../../components/text/Typography";
import { useCurrentClass } from "../../hooks/account/useSession";
import {
  useChooseDesign,
  useDeleteDesignVote,
  useDesignChoice,
  useDesignVotes,
  useUpdateDesignVote,
} from "../../hooks/prints/useDesignVotes";
import { confirm } from "../../hooks/prompts/confirm";
import type { ScreenProps } from "../../routes/types";
import { useDesignVotesText } from "../../translations/designVotes";
import { Missing } from "../../components/screen/Missing";
import { OneChoiceBallot } from "../polls/OneChoiceBallot";
import { OptionPicture } from "./OptionPicture";

function useDeletion({ id }: DesignVote) {
  const t = useDesignVotesText();
  const navigation = useNavigation();
  const deleting = useDeleteDesignVote();
  async function onPress() {
    const question = { title: t("deleteTitle"), message: t("deleteText"), action: t("delete") };
    if (!(await confirm({ ...question, destructive: true }))) return;
    if (await deleting.run({ params: { id } })) navigation.goBack();
  }
  return { label: t("delete"), onPress };
}

function Option(props: { option: DesignOption; isPicked: boolean; onPick: () => void }) {
  const { option, isPicked, onPick } = props;
  const swatch = paletteSwatch(option.text);
  return (
    <Card flush surface={isPicked ? "idea" : "card"}>
      {option.pictureId && (
        <Pressable accessible={false} tabIndex={-1} onPress={onPick} className="px-2 pt-2">
          <OptionPicture id={option.pictureId} />
        </Pressable>
      )}
      <View className="flex-row items-center">
        {swatch && (
          <View className="pl-4">
            <Swatch swatch={swatch} size={32} />
          </View>
        )}
        <View className="flex-1">
          <Toggle inset kind="radio" label={option.text} value={isPicked} onChange={onPick} />
        </View>
      </View>
    </Card>
  );
}

function Ballot({ vote, onRefresh }: { vote: DesignVote; onRefresh: () => unknown }) {
  return (
    <OneChoiceBallot
      {...{ vote, onRefresh }}
      question={vote.title}
      cast={useDesignChoice(vote.id).data?.optionId}
      choosing={useChooseDesign()}
      update={useUpdateDesignVote()}
      cancel={useDeletion(vote)}
    >
      {(optionId, pick) =>
        vote.options.map((option) => (
          <Option
            key={option.id}
            option={option}
            isPicked={option.id === optionId}
            onPick={() => pick(option.id)}
          />
        ))
      }
    </OneChoiceBallot>
  );
}

function Result({ vote, result }: { vote: DesignVote; result: NonNullable<DesignVote["result"]> }) {
  const t = useDesignVotesText();
  const { isOrganiser, timeZone } = useCurrentClass();
  const deletion = useDeletion(vote);
  const first = leaders(result);
  return (
    <Screen>
      <Heading className="pl-1">{vote.title}</Heading>
      {first.map(({ id, text, pictureId }) => (
        <Card key={id} surface="idea">
          <Caption tone="idea">{t(first.length > 1 ? "tie" : "winner")}</Caption>
          <Title>{text}</Title>
          {pictureId && <OptionPicture id={pictureId} />}
        </Card>
      ))}
      {first.length === 0 ? (
        <Notice title={t("nobody")} />
      ) : (
        <Section title={t("result")}>
          <Card>
            <ResultChart places={result.map((option) => ({ ...option, label: option.text }))} />
          </Card>
        </Section>
      )}
      <Turnout ballot={vote} timeZone={timeZone} />
      {isOrganiser && (
        <RowGroup>
          <Row icon={mdiDeleteOutline} tone="accent" trailing={null} {...deletion} />
        </RowGroup>
      )}
    </Screen>
  );
}

export default function DesignVoteScreen({ route }: ScreenProps<"DesignVote">) {
  const t = useDesignVotesText();
  const query = useDesignVotes();
  const vote = query.data?.find(({ id }) => id === route.params.id);
  if (!vote) return <Missing query={query} icon={mdiVoteOutline} title={t("gone")} />;
  if (vote.result) return <Result vote={vote} result={vote.result} />;
  return <Ballot key={vote.id} vote={vote} onRefresh={query.refetch} />;
}
