import { mdiAlert, mdiRefresh } from "@mdi/js";
import { View } from "react-native";
import { canRetry, retryWrite, useUploadProgress, type Upload } from "../../hooks/api/useWrites";
import { useAlbumsText } from "../../translations/albums";
import { Touchable } from "../buttons/Touchable";
import { ProgressBar } from "../feedback/ProgressBar";
import { Icon } from "../icons/Icon";
import { Caption } from "../text/Typography";
import { PhotoFrame } from "./Photo";
import { Picture } from "./Picture";

/** Lies along the foot of a photo's frame. */
export function UploadProgress({ upload: { id, file, status } }: { upload: Upload }) {
  const t = useAlbumsText();
  const progress = useUploadProgress(id);
  return (
    <View className="pointer-events-none absolute inset-x-2 bottom-2 rounded-full bg-raised p-0.5">
      <ProgressBar
        label={t("upload.progress", { name: file.name })}
        // The server still has work to do after the last byte.
        progress={status === "saved" ? 1 : progress * 0.95}
        tone={status === "saved" ? "success" : "fill"}
        track="card"
      />
    </View>
  );
}

/** A picked photo on its way, or one that failed, with its own retry. */
export function UploadTile({ upload }: { upload: Upload }) {
  const t = useAlbumsText();
  const { id, file, status } = upload;
  if (status !== "failed") {
    return (
      <View>
        <PhotoFrame className="rounded-xl opacity-60">
          <Picture source={{ uri: file.uri }} />
        </PhotoFrame>
        <UploadProgress upload={upload} />
      </View>
    );
  }
  const box =
    "aspect-square items-center justify-center gap-1 overflow-hidden rounded-xl border-2 border-warn bg-warn-soft p-1";
  const content = (
    <>
      <Icon path={canRetry(upload) ? mdiRefresh : mdiAlert} size={32} tone="warn" />
      <Caption tone="warn" numberOfLines={2} className="max-w-full text-center">
        {file.name}
      </Caption>
    </>
  );
  return canRetry(upload) ? (
    <Touchable
      aria-label={t("upload.retry", { name: file.name })}
      onPress={() => retryWrite(id)}
      className={box}
    >
      {content}
    </Touchable>
  ) : (
    <View className={box}>{content}</View>
  );
}
