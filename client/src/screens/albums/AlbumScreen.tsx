import { mdiImageOutline, mdiImagePlus } from "@mdi/js";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { sizeInWords } from "@yearbook/common/rules/fileSizes";
import type { AlbumPhoto } from "@yearbook/common/schemas/media";
import { useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Touchable } from "../../components/buttons/Touchable";
import { EmptyState } from "../../components/feedback/EmptyState";
import { isShowable } from "../../components/feedback/QueryView";
import { ListScreen } from "../../components/screen/ListScreen";
import { Photo, PhotoFrame } from "../../components/photos/Photo";
import { UploadNotices } from "../../components/photos/UploadNotices";
import { UploadProgress, UploadTile } from "../../components/photos/UploadTile";
import { Caption } from "../../components/text/Typography";
import { useAlbum, useAlbumUploads } from "../../hooks/photos/useAlbums";
import type { Upload } from "../../hooks/api/useWrites";
import { useCurrentClass, useMe } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useAlbumsText } from "../../translations/albums";
import { AlbumActions } from "./AlbumActions";

const { photosPerBatch, photoBytes } = MEDIA_LIMITS;

export default function AlbumScreen({ route, navigation }: ScreenProps<"Album">) {
  const t = useAlbumsText();
  const albumId = route.params.id;
  const query = useAlbum(albumId);
  const picked = useAlbumUploads(albumId, query);
  const columns = useWindowDimensions().width < 600 ? 3 : 4;
  const { isOrganiser } = useCurrentClass();
  const myId = useMe().id;
  const isCreator = myId === query.data?.createdBy;

  const { name, photos = [] } = query.data ?? {};
  const { uploads } = picked;
  const unfinished = [...picked.unlisted].reverse();
  const cells: (Upload | AlbumPhoto)[] = [...unfinished, ...photos];
  const add = {
    label: t("addPhotos"),
    icon: mdiImagePlus,
    onPress: () => picked.pick(photosPerBatch),
  };

  const photoCount = photos.length;
  const mayDelete = isOrganiser || photos.every(({ uploaderId }) => uploaderId === myId);
  const action = useMemo(
    () =>
      name !== undefined &&
      (isOrganiser || isCreator) && (
        <AlbumActions
          id={albumId}
          {...{ name, photoCount, mayDelete }}
          onDeleted={() => navigation.popTo("Albums")}
        />
      ),
    [albumId, name, photoCount, mayDelete, isOrganiser, isCreator, navigation],
  );

  function renderCell(cell: Upload | AlbumPhoto, index: number) {
    if ("file" in cell) return <UploadTile upload={cell} />;
    const upload = uploads.find(({ savedId }) => savedId === cell.id);
    const number = index - unfinished.length + 1;
    return (
      <View>
        <Touchable
          aria-label={t("photoBy", { number, name: cell.uploaderName ?? "" })}
          onPress={() => navigation.navigate("AlbumPhoto", { albumId, id: cell.id })}
        >
          <PhotoFrame>
            <Photo id={cell.id} />
          </PhotoFrame>
        </Touchable>
        {upload && <UploadProgress upload={upload} />}
      </View>
    );
  }

  const limits = t("limits", { count: photosPerBatch, size: sizeInWords(photoBytes) });
  const done = uploads.filter(({ status }) => status === "saved").length;
  return (
    <ListScreen
      title={name}
      action={action}
      query={query}
      items={cells}
      keyOf={(cell) => cell.id}
      columns={columns}
      renderItem={renderCell}
      header={
        <>
          {isCreator && !mayDelete && <Caption>{t("deleteAlbum.othersPhotos")}</Caption>}
          <UploadNotices photos={picked} />
        </>
      }
      empty={<EmptyState icon={mdiImageOutline} title={t("noPhotos")} text={limits} action={add} />}
      footer={
        isShowable(query) &&
        cells.length > 0 && (
          <>
            <Caption aria-live="polite" className="text-center">
              {uploads.length > 0 ? t("upload.done", { done, count: uploads.length }) : limits}
            </Caption>
            <Button {...add} />
          </>
        )
      }
    />
  );
}
