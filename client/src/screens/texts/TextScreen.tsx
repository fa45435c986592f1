import { mdiDownload, mdiPencilOutline, mdiTrashCanOutline } from "@mdi/js";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Card } from "../../components/cards/Card";
import { Notice } from "../../components/feedback/Notice";
import { isShowable, QueryView } from "../../components/feedback/QueryView";
import { Labelled } from "../../components/inputs/Labelled";
import { ReportButton } from "../../components/reports/ReportButton";
import { Screen } from "../../components/screen/Screen";
import { confirm } from "../../hooks/prompts/confirm";
import { Body, Caption, Heading } from "../../components/text/Typography";
import { useCurrentClass, useMe } from "../../hooks/account/useSession";
import { useDocumentUpload } from "../../hooks/yearbook/useDocumentUpload";
import { useDeleteText, useDocumentDownload, useText } from "../../hooks/yearbook/useTexts";
import type { ScreenProps } from "../../routes/types";
import { useTextsText } from "../../translations/texts";
import { WaitingDocument } from "./WaitingDocument";

export default function TextScreen({ route, navigation }: ScreenProps<"Text">) {
  const t = useTextsText();
  const { id } = route.params;
  const text = useText(id);
  const deleteText = useDeleteText();
  const download = useDocumentDownload();
  const { isOrganiser } = useCurrentClass();
  const isAuthor = useMe().id === text.data?.authorId;
  const { upload } = useDocumentUpload(id, text.data && [text.data]);
  const edit = () => navigation.navigate("EditText", { id });

  async function remove() {
    const isSure = await confirm({ ...t("delete", { returnObjects: true }), destructive: true });
    if (isSure && (await deleteText.run({ params: { id } }))) navigation.popTo("Texts");
  }

  const action = isShowable(text) && (
    <>
      {text.data && (
        <ReportButton kind="text" id={id} by={text.data.authorId} about={text.data.title} />
      )}
      {isAuthor && <IconButton icon={mdiPencilOutline} label={t("edit")} onPress={edit} />}
      {(isAuthor || isOrganiser) && (
        <IconButton icon={mdiTrashCanOutline} label={t("delete.action")} onPress={remove} />
      )}
    </>
  );

  return (
    <Screen
      title={text.data && t(`kinds.${text.data.kind}`)}
      action={action}
      onRefresh={text.refetch}
    >
      {upload && <WaitingDocument upload={upload} onOpen={edit} />}
      <QueryView query={text}>
        {({ title, authorName, body, fileId, fileName }) => (
          <>
            <View className="gap-1 px-1">
              <Heading>{title}</Heading>
              <Caption>{authorName ?? t("formerMember")}</Caption>
            </View>
            {!!body && (
              <Card surface="raised">
                <Body selectable>{body}</Body>
              </Card>
            )}
            {fileId && (
              <Labelled label={t("document")}>
                <Button
                  variant="outlined"
                  icon={mdiDownload}
                  label={fileName ?? ""}
                  aria-label={t("download", { name: fileName ?? "" })}
                  busy={download.isPending}
                  onPress={() => download.run({ params: { id: fileId } })}
                />
              </Labelled>
            )}
            {!body && !fileId && <Notice text={t("documentGone")} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
