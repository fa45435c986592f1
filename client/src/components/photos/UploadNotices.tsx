import { Linking } from "react-native";
import type { PhotoUploads } from "../../hooks/photos/usePhotoUploads";
import { useAlbumsText } from "../../translations/albums";
import { Button } from "../buttons/Button";
import { Notice } from "../feedback/Notice";
import { WriteNotices } from "../feedback/WriteNotices";

/** Why photos were not picked or not sent: one notice for each reason. */
export function UploadNotices({ photos }: { photos: PhotoUploads }) {
  const t = useAlbumsText();
  return (
    <>
      {photos.isDenied && (
        <Notice mood="warn" title={t("denied.title")} text={t("denied.text")}>
          <Button
            compact
            variant="outlined"
            label={t("denied.settings")}
            onPress={() => Linking.openSettings()}
          />
        </Notice>
      )}
      {photos.leftOut && <Notice mood="warn" text={t("upload.leftOut", photos.leftOut)} />}
      <WriteNotices
        writes={photos.uploads.filter(
          ({ status }) => status === "failed" || status === "unconfirmed",
        )}
      />
    </>
  );
}
