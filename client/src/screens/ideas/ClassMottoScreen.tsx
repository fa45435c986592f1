import { mdiDeleteOutline, mdiLightbulbOnOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { Words } from "@yearbook/common/schemas/ideas";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { StylePicker } from "../../components/clothing/StylePicker";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryView } from "../../components/feedback/QueryView";
import { Screen } from "../../components/screen/Screen";
import { Caption } from "../../components/text/Typography";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useMottoState } from "../../hooks/mottos/useClassMotto";
import { useIdeas } from "../../hooks/mottos/useIdeas";
import { useLettering, useSetLettering } from "../../hooks/prints/useLettering";
import type { ScreenProps } from "../../routes/types";
import { useIdeasText } from "../../translations/ideas";
import { HoodiePreview } from "./HoodiePreview";
import { LetteredPoster } from "./LetteredPoster";
import { ShareButton } from "./ShareButton";
import { SpellingNotice } from "./SpellingNotice";
import { useMottoDecision } from "./useMottoDecision";

function Styling({ words }: { words: Words }) {
  const t = useIdeasText();
  const ideas = useIdeas().data?.items ?? [];
  const setting = useSetLettering();
  return (
    <>
      <SpellingNotice ideas={ideas} />
      <StylePicker
        words={words}
        value={useLettering().data?.style}
        onChange={(style) => setting.run({ body: { style } })}
      />
      <Caption className="-mt-2 px-1">{t("poster.styleHint")}</Caption>
    </>
  );
}

function Decided({ text, subline }: Words) {
  const t = useIdeasText();
  const navigation = useNavigation();
  const { isOrganiser } = useCurrentClass();
  const { clear } = useMottoDecision();
  const words = { text, subline };
  return (
    <Screen footer={<ShareButton wide shows="motto" words={words} />}>
      <LetteredPoster words={words} kicker={t("banner.motto")} height={260} />
      {isOrganiser && <Styling words={words} />}
      <HoodiePreview {...words} />
      <RowGroup>
        <Row
          icon={mdiLightbulbOnOutline}
          label={t("idea.toList")}
          detail={isOrganiser ? t("decide.change") : undefined}
          onPress={() => navigation.navigate("Ideas", undefined, { pop: true })}
        />
        {isOrganiser && (
          <Row
            icon={mdiDeleteOutline}
            tone="accent"
            trailing={null}
            label={t("decide.clear")}
            onPress={() => clear(words)}
          />
        )}
      </RowGroup>
    </Screen>
  );
}

export default function ClassMottoScreen({ navigation }: ScreenProps<"ClassMotto">) {
  const t = useIdeasText();
  const toIdeas = () => navigation.navigate("Ideas", undefined, { pop: true });
  const none = (
    <EmptyState
      icon={mdiLightbulbOnOutline}
      title={t("banner.noMotto")}
      text={t("vote.noneText")}
      action={{ label: t("idea.toList"), onPress: toIdeas }}
    />
  );
  return (
    <QueryView query={useMottoState()}>
      {({ motto }) => (motto ? <Decided {...motto} /> : none)}
    </QueryView>
  );
}
