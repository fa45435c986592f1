import { mdiTrashCanOutline, mdiPencilOutline } from "@mdi/js";
import { useState } from "react";
import { IconButton } from "../../components/buttons/IconButton";
import { confirm } from "../../hooks/prompts/confirm";
import { useDeleteAlbum, useRenameAlbum } from "../../hooks/photos/useAlbums";
import { useAlbumsText } from "../../translations/albums";
import { AlbumNameSheet } from "./AlbumNameSheet";

interface Props {
  id: string;
  name: string;
  photoCount: number;
  mayDelete: boolean;
  onDeleted: () => void;
}

export function AlbumActions({ id, name, photoCount, mayDelete, onDeleted }: Props) {
  const t = useAlbumsText();
  const renameAlbum = useRenameAlbum();
  const deleteAlbum = useDeleteAlbum();
  const [isRenaming, setRenaming] = useState(false);

  async function remove() {
    const isSure = await confirm({
      title: t("deleteAlbum.title", { name }),
      message: t("deleteAlbum.message", { count: photoCount }),
      action: t("deleteAlbum.action"),
      destructive: true,
    });
    if (isSure && (await deleteAlbum.run({ params: { id } }))) onDeleted();
  }

  return (
    <>
      <IconButton icon={mdiPencilOutline} label={t("rename")} onPress={() => setRenaming(true)} />
      {mayDelete && (
        <IconButton icon={mdiTrashCanOutline} label={t("deleteAlbum.action")} onPress={remove} />
      )}
      {isRenaming && (
        <AlbumNameSheet
          title={t("rename")}
          name={name}
          onSave={(body) => renameAlbum.mutateAsync({ params: { id }, body })}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
