import {
  mdiChevronLeft,
  mdiChevronRight,
  mdiTrashCanOutline,
  mdiImageOffOutline,
  mdiImageOutline,
} from "@mdi/js";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryView } from "../../components/feedback/QueryView";
import { Icon } from "../../components/icons/Icon";
import { ScreenFrame } from "../../components/screen/ScreenFrame";
import { Photo } from "../../components/photos/Photo";
import { ReportButton } from "../../components/reports/ReportButton";
import { Caption, Label } from "../../components/text/Typography";
import { useAlbum } from "../../hooks/photos/useAlbums";
import { useIsOnline } from "../../hooks/api/useIsOnline";
import { useDeletePhoto } from "../../hooks/photos/usePhotoUploads";
import { useCurrentClass, useMe } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useAlbumsText } from "../../translations/albums";
import { useKitText } from "../../translations/kit";

export default function AlbumPhotoScreen({ route, navigation }: ScreenProps<"AlbumPhoto">) {
  const t = useAlbumsText();
  const kit = useKitText();
  const { albumId, id } = route.params;
  const album = useAlbum(albumId);
  const deletePhoto = useDeletePhoto();
  const { isOrganiser } = useCurrentClass();
  const me = useMe();
  const isOnline = useIsOnline();

  const photos = album.data?.photos ?? [];
  const index = photos.findIndex((each) => each.id === id);
  const [previous, photo, next] = [photos[index - 1], photos[index], photos[index + 1]];
  const name = photo?.uploaderName ?? "";
  const label = t("photoBy", { number: index + 1, name });
  const backToAlbum = () => navigation.popTo("Album", { id: albumId });

  const action = photo && (
    <>
      <ReportButton kind="photo" id={id} by={photo.uploaderId} about={label} />
      {(isOrganiser || photo.uploaderId === me.id) && (
        <IconButton
          icon={mdiTrashCanOutline}
          label={t("deletePhoto.action")}
          onPress={async () => (await deletePhoto(id)) && backToAlbum()}
        />
      )}
    </>
  );
  const footer = photo && (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={mdiChevronLeft}
        label={t("previous")}
        disabled={!previous}
        onPress={() => navigation.setParams({ id: previous?.id })}
      />
      <View aria-live="polite" className="flex-1 items-center">
        <Label className="text-center">{name}</Label>
        <Caption>{t("position", { number: index + 1, count: photos.length })}</Caption>
      </View>
      <IconButton
        icon={mdiChevronRight}
        label={t("next")}
        disabled={!next}
        onPress={() => navigation.setParams({ id: next?.id })}
      />
    </View>
  );

  return (
    <ScreenFrame title={album.data?.name} action={action} footer={footer}>
      <QueryView query={album}>
        {() =>
          photo ? (
            <View className="flex-1 items-center justify-center">
              <View aria-hidden>
                {isOnline ? (
                  <Icon path={mdiImageOutline} size={48} tone="line" />
                ) : (
                  <Caption>{kit("errors.offline")}</Caption>
                )}
              </View>
              <Photo id={id} size="preview" fit="contain" label={label} />
            </View>
          ) : (
            <EmptyState
              icon={mdiImageOffOutline}
              title={t("photoGone")}
              action={{ label: t("toAlbum"), onPress: backToAlbum }}
            />
          )
        }
      </QueryView>
    </ScreenFrame>
  );
}
