import { mdiDownload, mdiImageOutline, mdiShareVariant } from "@mdi/js";
import { inOneLine } from "@yearbook/common/rules/ideas";
import { APP_PAGES } from "@yearbook/common/rules/links";
import type { MottoPictureQuery, MottoVote, Words } from "@yearbook/common/schemas/ideas";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Notice } from "../../components/feedback/Notice";
import { Spinner } from "../../components/feedback/Spinner";
import { Sheet } from "../../components/overlays/Sheet";
import { Picture } from "../../components/photos/Picture";
import { Caption } from "../../components/text/Typography";
import { useErrorText } from "../../hooks/api/useErrorText";
import { CAN_SHARE, useShareLink } from "../../hooks/device/useShareLink";
import {
  CAN_SHARE_PICTURES,
  useClassLink,
  useMottoPicture,
} from "../../hooks/mottos/useMottoSharing";
import { showToast } from "../../hooks/prompts/toast";
import { useIdeasText } from "../../translations/ideas";
import { useKitText } from "../../translations/kit";

type Subject =
  | { shows: "words"; words: Words; path: string }
  | { shows: "motto" | "winner"; words: Words }
  | { shows: "vote"; vote: MottoVote };

function contentOf(subject: Subject): { query: MottoPictureQuery; text: string; path: string } {
  const { shows } = subject;
  if (shows === "vote") {
    const text = subject.vote.options.map((option) => `• ${inOneLine(option)}`).join("\n");
    return { query: { shows }, text, path: APP_PAGES.mottoVote };
  }
  const text = inOneLine(subject.words);
  if (shows === "words") {
    const { words, path } = subject;
    return { query: { shows, text: words.text, subline: words.subline }, text, path };
  }
  return {
    query: { shows },
    text,
    path: APP_PAGES[shows === "motto" ? "classMotto" : "mottoVote"],
  };
}

function ShareSheet({ subject, onClose }: { subject: Subject; onClose: () => void }) {
  const t = useIdeasText();
  const kit = useKitText();
  const errorText = useErrorText();
  const { query, text, path } = contentOf(subject);
  const url = useClassLink(path);
  const message = `${t(`share.messages.${subject.shows}`, { text })}\n${url}`;
  const { share, copy } = useShareLink(message);
  const { data: picture, error, isFetching, refetch } = useMottoPicture(query);
  const asText = CAN_SHARE ? share : copy;

  // The sheet closes, since it would cover the toast that tells how it went.
  const sharePicture = async () => {
    await picture?.share().catch((failure) => showToast(errorText(failure), "warn"));
    onClose();
  };
  const shareText = () => asText.onPress().then(onClose);

  const footer = (
    <>
      <Button
        icon={CAN_SHARE_PICTURES ? mdiImageOutline : mdiDownload}
        label={t(CAN_SHARE_PICTURES ? "share.picture" : "share.savePicture")}
        disabled={!picture}
        onPress={sharePicture}
      />
      <Button
        variant="outlined"
        icon={asText.icon}
        label={t(CAN_SHARE ? "share.text" : "share.copyText")}
        onPress={shareText}
      />
    </>
  );
  return (
    <Sheet title={t("share.title")} onClose={onClose} footer={footer}>
      {error && !isFetching ? (
        <Notice mood="warn" text={errorText(error)}>
          <Button compact variant="outlined" label={kit("retry")} onPress={refetch} />
        </Notice>
      ) : (
        <View className="h-[260px] justify-center">
          {picture ? (
            <Picture
              source={{ uri: picture.uri }}
              fit="contain"
              label={t("share.preview", { text })}
            />
          ) : (
            <Spinner />
          )}
        </View>
      )}
      <Caption className="text-center">{t("share.members")}</Caption>
    </Sheet>
  );
}

/** Offers a motto, the vote or its winner to the class chat. `wide` is a screen's main action. */
export function ShareButton({ wide, ...subject }: Subject & { wide?: boolean }) {
  const t = useIdeasText();
  const [isOpen, setOpen] = useState(false);
  const button = { icon: mdiShareVariant, label: t("share.action"), onPress: () => setOpen(true) };
  return (
    <>
      {wide ? <Button {...button} /> : <IconButton {...button} />}
      {isOpen && <ShareSheet subject={subject} onClose={() => setOpen(false)} />}
    </>
  );
}
