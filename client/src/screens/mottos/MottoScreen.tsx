import {
  mdiArchiveRemoveOutline,
  mdiDiceMultiple,
  mdiMedalOutline,
  mdiPencilOutline,
  mdiTrademark,
} from "@mdi/js";
import { mottoWords } from "@yearbook/common/rules/ideas";
import { splitDescription } from "@yearbook/common/rules/mottos/description";
import { surprise } from "@yearbook/common/rules/mottos/order";
import type { Motto } from "@yearbook/common/schemas/mottos";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Card } from "../../components/cards/Card";
import { Section } from "../../components/cards/Section";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Notice } from "../../components/feedback/Notice";
import { QueryView } from "../../components/feedback/QueryView";
import { Screen } from "../../components/screen/Screen";
import { MottoPoster } from "./MottoPoster";
import { Body } from "../../components/text/Typography";
import { useSession } from "../../hooks/account/useSession";
import { useClassArchive } from "../../hooks/mottos/useMottos";
import type { ScreenProps } from "../../routes/types";
import { useMottosText } from "../../translations/mottos";
import { HoodiePreview } from "../ideas/HoodiePreview";
import { SaveIdeaButton } from "../ideas/SaveIdeaButton";
import { ShareButton } from "../ideas/ShareButton";
import { SimilarMottos } from "./SimilarMottos";
import { ThemeButtons } from "./ThemeButtons";

interface PageProps extends Pick<ScreenProps<"Motto">, "navigation"> {
  motto: Motto;
  mottos: readonly Motto[];
}

function MottoPage({ motto, mottos, navigation }: PageProps) {
  const t = useMottosText();
  const { designIdea } = splitDescription(motto.description);
  const words = mottoWords(motto);
  const isMember = useSession().allowed.member;
  const showAnother = () =>
    navigation.setParams({ id: (surprise(mottos, motto, Math.random()) ?? motto).id });

  return (
    <Screen
      action={
        <View className="flex-row">
          {isMember && <ShareButton shows="words" words={words} path={`/app/mottos/${motto.id}`} />}
          <IconButton icon={mdiDiceMultiple} label={t("surprise")} onPress={showAnother} />
        </View>
      }
      footer={<SaveIdeaButton motto={motto} />}
    >
      <MottoPoster motto={motto} />
      <ThemeButtons tags={motto.tags} onOpen={(tag) => navigation.push("Mottos", { tag })} />
      {!!designIdea && (
        <Section title={t("designIdea")}>
          <Card>
            <Body>{designIdea}</Body>
          </Card>
        </Section>
      )}
      {motto.classic && (
        <Notice icon={mdiMedalOutline} title={t("classic.title")} text={t("classic.text")} />
      )}
      {motto.trademark && (
        <Notice icon={mdiTrademark} title={t("trademark.title")} text={t("trademark.text")} />
      )}
      <Section title={t("onHoodie")}>
        <HoodiePreview {...words} maxSize={240} />
      </Section>
      <Button
        variant="outlined"
        icon={mdiPencilOutline}
        label={t("adapt")}
        onPress={() => navigation.navigate("IdeaForm", words)}
      />
      <SimilarMottos motto={motto} archive={mottos} />
    </Screen>
  );
}

export function MottoScreen({ navigation, route }: ScreenProps<"Motto">) {
  const t = useMottosText();
  const archive = useClassArchive();
  const motto = archive.data?.mottos.find(({ id }) => id === route.params.id);
  if (archive.data && motto) {
    return (
      <MottoPage
        key={motto.id}
        motto={motto}
        mottos={archive.data.mottos}
        navigation={navigation}
      />
    );
  }
  const action = { label: t("gone.action"), onPress: () => navigation.popTo("Mottos") };
  return (
    <Screen>
      <QueryView query={archive}>
        {() => (
          <EmptyState
            icon={mdiArchiveRemoveOutline}
            title={t("gone.title")}
            text={t("gone.text")}
            action={action}
          />
        )}
      </QueryView>
    </Screen>
  );
}
