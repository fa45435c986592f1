import { mdiFileDocumentOutline, mdiPlus, mdiTextLong } from "@mdi/js";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListScreen } from "../../components/screen/ListScreen";
import { useDocumentUpload } from "../../hooks/yearbook/useDocumentUpload";
import { useTexts } from "../../hooks/yearbook/useTexts";
import type { ScreenProps } from "../../routes/types";
import { useTextsText } from "../../translations/texts";
import { WaitingDocument } from "./WaitingDocument";

export default function TextsScreen({ navigation }: ScreenProps<"Texts">) {
  const t = useTextsText();
  const texts = useTexts();
  const { upload } = useDocumentUpload(undefined, texts.data?.items);
  const add = { label: t("add"), icon: mdiPlus, onPress: () => navigation.navigate("NewText") };
  return (
    <ListScreen
      query={texts}
      items={texts.data?.items}
      pinned={upload && <WaitingDocument upload={upload} onOpen={add.onPress} />}
      keyOf={({ id }) => id}
      renderItem={({ id, title, kind, authorName, fileId }) => (
        <Card flush className="py-1">
          <Row
            icon={fileId ? mdiFileDocumentOutline : mdiTextLong}
            label={title}
            detail={`${t(`kinds.${kind}`)} · ${authorName ?? t("formerMember")}`}
            onPress={() => navigation.navigate("Text", { id })}
          />
        </Card>
      )}
      empty={
        <EmptyState icon={mdiTextLong} title={t("empty")} text={t("emptyHint")} action={add} />
      }
      footer={!!texts.data?.items.length && <Button {...add} />}
    />
  );
}
