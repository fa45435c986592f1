import { Linking, View } from "react-native";
import { useErrorText } from "../../hooks/api/useErrorText";
import { canRetry, type PhotoUploads } from "../../hooks/photos/usePhotoUploads";
import { useAlbumsText } from "../../translations/albums";
import { useKitText } from "../../translations/kit";
import { Button } from "../buttons/Button";
import { Notice } from "../feedback/Notice";

/** Why photos were not picked or not sent: one notice for each reason. */
export function UploadNotices({ photos }: { photos: PhotoUploads }) {
  const t = useAlbumsText();
  const kit = useKitText();
  const errorText = useErrorText();
  const failed = photos.uploads.filter(({ status }) => status === "failed");
  const reasons = [...new Set(failed.map(({ error }) => errorText(error)))];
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
      {reasons.map((reason) => {
        const alike = failed.filter(({ error }) => errorText(error) === reason);
        const title = t("upload.failed", { count: alike.length, name: alike[0]?.file.name ?? "" });
        return (
          <Notice key={reason} mood="warn" title={title} text={reason}>
            <View className="flex-row flex-wrap gap-2">
              {alike.some(canRetry) && (
                <Button
                  compact
                  variant="outlined"
                  label={kit("retry")}
                  onPress={() => alike.forEach(({ key }) => photos.retry(key))}
                />
              )}
              <Button
                compact
                variant="outlined"
                label={t("upload.dismiss")}
                onPress={() => photos.dismiss(alike)}
              />
            </View>
          </Notice>
        );
      })}
    </>
  );
}
