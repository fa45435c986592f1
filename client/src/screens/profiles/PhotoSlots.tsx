import { mdiImagePlus, mdiTrashCanOutline } from "@mdi/js";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { sizeInWords } from "@yearbook/common/rules/fileSizes";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { Touchable } from "../../components/buttons/Touchable";
import { Icon } from "../../components/icons/Icon";
import { Labelled } from "../../components/inputs/Labelled";
import { Photo, PhotoFrame } from "../../components/photos/Photo";
import { UploadNotices } from "../../components/photos/UploadNotices";
import { UploadTile } from "../../components/photos/UploadTile";
import { useProfileUploads } from "../../hooks/yearbook/useMyProfile";
import { useDeletePhoto } from "../../hooks/photos/usePhotoUploads";
import { useProfilesText } from "../../translations/profiles";

const Slot = ({ children }: PropsWithChildren) => (
  <View className="w-1/3 max-w-36 p-1">{children}</View>
);

interface Props {
  slots: number;
  photoIds: string[];
  dataUpdatedAt: number;
}

export function PhotoSlots({ slots, photoIds, dataUpdatedAt }: Props) {
  const t = useProfilesText();
  const picked = useProfileUploads({ photoIds, dataUpdatedAt });
  const deletePhoto = useDeletePhoto();
  const unfinished = picked.unlisted;
  const taken = photoIds.length + unfinished.length;
  const free = Math.max(0, slots - taken);

  return (
    <>
      <Labelled
        label={t("photos", { count: slots })}
        hint={t("photoHint", { size: sizeInWords(MEDIA_LIMITS.photoBytes) })}
      >
        <View className="-m-1 flex-row flex-wrap">
          {photoIds.map((id, index) => (
            <Slot key={id}>
              <PhotoFrame>
                <Photo id={id} label={t("photo", { number: index + 1 })} />
              </PhotoFrame>
              <View className="absolute bottom-1 right-1 rounded-br-xl rounded-tl-2xl bg-raised">
                <IconButton
                  icon={mdiTrashCanOutline}
                  label={t("deletePhoto", { number: index + 1 })}
                  onPress={() => deletePhoto(id)}
                />
              </View>
            </Slot>
          ))}
          {unfinished.map((upload) => (
            <Slot key={upload.id}>
              <UploadTile upload={upload} />
            </Slot>
          ))}
          {Array.from({ length: free }, (_, index) => (
            <Slot key={index}>
              <Touchable
                aria-label={t("addPhoto", { number: taken + index + 1 })}
                onPress={() => picked.pick(free)}
                className="aspect-square items-center justify-center rounded-xl border-2 border-dashed border-line"
              >
                <Icon path={mdiImagePlus} size={32} tone="muted" />
              </Touchable>
            </Slot>
          ))}
        </View>
      </Labelled>
      <UploadNotices photos={picked} />
    </>
  );
}
