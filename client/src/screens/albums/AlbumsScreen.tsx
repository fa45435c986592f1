import { mdiImageMultipleOutline, mdiPlus } from "@mdi/js";
import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListScreen } from "../../components/screen/ListScreen";
import { useColumns } from "../../hooks/screen/useColumns";
import { Photo } from "../../components/photos/Photo";
import { PhotoCard } from "../../components/photos/PhotoCard";
import { useAlbums, useCreateAlbum } from "../../hooks/photos/useAlbums";
import type { ScreenProps } from "../../routes/types";
import { useAlbumsText } from "../../translations/albums";
import { AlbumNameSheet } from "./AlbumNameSheet";

export default function AlbumsScreen({ navigation }: ScreenProps<"Albums">) {
  const t = useAlbumsText();
  const albums = useAlbums();
  const createAlbum = useCreateAlbum();
  const columns = useColumns();
  const [isCreating, setCreating] = useState(false);
  const create = { label: t("newAlbum"), icon: mdiPlus, onPress: () => setCreating(true) };
  const open = ({ id }: { id: string }) => navigation.navigate("Album", { id });

  return (
    <>
      <ListScreen
        query={albums}
        items={albums.data?.items}
        keyOf={({ id }) => id}
        columns={columns}
        renderItem={(album) => (
          <PhotoCard
            title={album.name}
            detail={t("photos", { count: album.photoCount })}
            onPress={() => open(album)}
          >
            {album.coverPhotoId && <Photo id={album.coverPhotoId} />}
          </PhotoCard>
        )}
        empty={
          <EmptyState
            icon={mdiImageMultipleOutline}
            title={t("noAlbums")}
            text={t("noAlbumsHint")}
            action={create}
          />
        }
        footer={!!albums.data?.items.length && <Button {...create} />}
      />
      {isCreating && (
        <AlbumNameSheet
          title={t("newAlbum")}
          onSave={(body) => createAlbum.mutateAsync({ body }).then(open)}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
}
