import { albumInputSchema } from "@yearbook/common/schemas/media";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Sheet } from "../../components/overlays/Sheet";
import { useEditForm } from "../../hooks/forms/useEditForm";
import { useWhileShown } from "../../hooks/screen/useWhileShown";
import { useAlbumsText } from "../../translations/albums";
import { useKitText } from "../../translations/kit";

interface Props {
  title: string;
  name?: string;
  onSave: (body: { name: string }) => Promise<unknown>;
  onClose: () => void;
}

export function AlbumNameSheet({ title, name = "", onSave, onClose }: Props) {
  const t = useAlbumsText();
  const kit = useKitText();
  const close = useWhileShown(onClose);
  const form = useEditForm(
    albumInputSchema,
    { name },
    { guard: false, fields: { name: t("name") } },
  );
  const save = form.submit(async (body, { whole }) => {
    await onSave(name ? whole : body);
    close();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form} label={kit("save")} onPress={save} />}
    >
      <TextField
        form={form}
        name="name"
        label={t("name")}
        placeholder={t("nameExample")}
        autoFocus
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
